// Integer arithmetic on unit costs. The results equal those of big.js, which is too slow without a
// JIT to run for every movement in a replay.
import type { MinorUnits } from './decimal';

/** Matches the quotient precision of big.js. */
const DECIMAL_COUNT = 20;
/** Scales an amount to DECIMAL_COUNT decimals times the hundredths of a quantity. */
const AMOUNT_SCALE = BigInt(`1${'0'.repeat(DECIMAL_COUNT + 2)}`);

/** Half a minor unit, plus the half of the eighth decimal that `roundAmount` also rounds up. */
const ROUNDING_OFFSET = AMOUNT_SCALE / BigInt(2) + AMOUNT_SCALE / BigInt(2e8);

/** Returns the shortest decimal form of `value`, multiplied by 10 ** DECIMAL_COUNT. */
function toScaledInteger(value: number): bigint {
  const text = value.toExponential();
  const exponentIndex = text.indexOf('e');
  const length = Math.max(Number(text.slice(exponentIndex + 1)) + 1 + DECIMAL_COUNT, 0);
  return BigInt(
    (text.charAt(0) + text.slice(2, exponentIndex)).padEnd(length, '0').slice(0, length),
  );
}

/**
 * Calculates (quantity × average + addedCost) / (quantity + addedQuantity) for non-negative inputs
 * with 2-decimal quantities.
 */
export function calculateWeightedAverage(
  quantity: number,
  average: number,
  addedQuantity: number,
  addedCost: MinorUnits,
): number {
  const hundredths = Math.round(quantity * 100);
  const totalHundredths = hundredths + Math.round(addedQuantity * 100);
  const value = toScaledInteger(average) * BigInt(hundredths) + BigInt(addedCost) * AMOUNT_SCALE;
  const roundedQuotient =
    (value + BigInt(Math.floor(totalHundredths / 2))) / BigInt(totalHundredths);
  return Number(`${roundedQuotient}e-${DECIMAL_COUNT}`);
}

/** A non-negative 2-decimal quantity and its unrounded cost per stock unit. */
export interface PricedQuantity {
  quantity: number;
  unitCost: number;
}

/** Returns quantity × unitCost, multiplied by AMOUNT_SCALE. */
export function calculateScaledValue({ quantity, unitCost }: PricedQuantity): bigint {
  return toScaledInteger(unitCost) * BigInt(Math.round(quantity * 100));
}

/** Calculates Σ quantity × unitCost, rounded once. */
export function calculateTotalValue(items: readonly PricedQuantity[]): MinorUnits {
  const total = items.reduce((sum, item) => sum + calculateScaledValue(item), ROUNDING_OFFSET);
  return Number(total / AMOUNT_SCALE);
}
