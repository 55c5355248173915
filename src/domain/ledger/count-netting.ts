import { addQuantities, type MinorUnits } from '@/lib/decimal';
import { calculateTotalValue, type PricedQuantity } from '@/lib/unit-cost';

/** A stack of count corrections that no later one has cancelled: all losses, or all found stock. */
export interface OpenCorrection extends PricedQuantity {
  isLoss: boolean;
  previous: OpenCorrection | undefined;
}

function pushCorrection(
  previous: OpenCorrection | undefined,
  correction: Omit<OpenCorrection, 'previous'>,
): OpenCorrection | undefined {
  return correction.quantity > 0 ? { ...correction, previous } : previous;
}

/** Returns the part of `quantity` that lies above zero, when it is the top of `stockLevel`. */
export function clampToStock(quantity: number, stockLevel: number): number {
  return Math.min(quantity, Math.max(stockLevel, 0));
}

/**
 * Nets a count correction of the signed `quantity`, which leaves `onHand`, against the open ones in
 * the other direction, newest first. `loss` is negative when it reverses earlier losses.
 */
export function netCountCorrection(
  openCorrections: OpenCorrection | undefined,
  { quantity, onHand, avgUnitCost }: { quantity: number; onHand: number; avgUnitCost: number },
): { loss: MinorUnits; openCorrections: OpenCorrection | undefined } {
  const isLoss = quantity < 0;
  const cancelled: PricedQuantity[] = [];
  let stack = openCorrections;
  let remainder = Math.abs(quantity);
  while (remainder > 0 && stack && stack.isLoss !== isLoss) {
    const matched = Math.min(remainder, stack.quantity);
    cancelled.push({ quantity: matched, unitCost: stack.unitCost });
    remainder = addQuantities(remainder, -matched);
    stack = pushCorrection(stack.previous, {
      ...stack,
      quantity: addQuantities(stack.quantity, -matched),
    });
  }

  if (!isLoss) {
    const found = { isLoss, quantity: clampToStock(remainder, onHand), unitCost: 0 };
    return {
      loss: 0 - calculateTotalValue(cancelled),
      openCorrections: pushCorrection(stack, found),
    };
  }
  const lostQuantity = clampToStock(remainder, addQuantities(onHand, remainder));
  const lost = { isLoss, quantity: lostQuantity, unitCost: avgUnitCost };
  // The part below zero books nothing, and a later upward correction reverses it first.
  const belowZero = { isLoss, quantity: addQuantities(remainder, -lostQuantity), unitCost: 0 };
  return {
    loss: calculateTotalValue([lost]),
    openCorrections: pushCorrection(pushCorrection(stack, lost), belowZero),
  };
}
