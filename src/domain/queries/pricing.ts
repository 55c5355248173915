import {
  convertPercentToRatio,
  roundAmount,
  roundDecimal,
  toDecimal,
  type MinorUnits,
} from '@/lib/decimal';

import type { Pricing } from '../schemas/settings';

interface PricingInput extends Pricing {
  unitCost: MinorUnits;
}

export const DEFAULT_PRICING: Pricing = { marginPercent: 50, labor: 0, feePercent: 0, fixedFee: 0 };

/** Returns the whole percentage of `price` that is left after costs; `undefined` for a price of 0. */
export function calculatePriceMargin(
  price: MinorUnits,
  {
    unitCost,
    labor = 0,
    fixedFee = 0,
    feePercent = 0,
  }: Partial<Pricing> & { unitCost: MinorUnits },
): number | undefined {
  if (price === 0) return undefined;
  return roundDecimal(((price - unitCost - labor - fixedFee) * 100) / price - feePercent, 0);
}

/** Returns `undefined` when margin and fee together leave no share of the price for costs. */
export function calculateSuggestedPrice(input: PricingInput): MinorUnits | undefined {
  const costShare = convertPercentToRatio(
    toDecimal(100).minus(input.marginPercent).minus(input.feePercent),
  );
  if (costShare.lte(0)) return undefined;
  return roundAmount(toDecimal(input.unitCost + input.labor + input.fixedFee).div(costShare));
}
