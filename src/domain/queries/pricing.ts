import { convertPercentToRatio, roundAmount, toDecimal, type MinorUnits } from '@/lib/decimal';

interface PricingInput {
  unitCost: MinorUnits;
  labor: MinorUnits;
  fixedFee: MinorUnits;
  feePercent: number;
  marginPercent: number;
}

/** Returns `undefined` when margin and fee together leave no share of the price for costs. */
export function calculateSuggestedPrice(input: PricingInput): MinorUnits | undefined {
  const costShare = convertPercentToRatio(
    toDecimal(100).minus(input.marginPercent).minus(input.feePercent),
  );
  if (costShare.lte(0)) return undefined;
  return roundAmount(toDecimal(input.unitCost + input.labor + input.fixedFee).div(costShare));
}
