import { roundQuantity, toDecimal } from '@/lib/decimal';
import type { Grams } from '@/lib/units';

import type { Formula } from '../schemas/recipe';
import { splitFillWeight } from './needs';

/** Wax weighs about this share of the water that fills the same vessel. */
export const DEFAULT_WATER_FACTOR = 0.86;

export function convertWaterToFill(waterWeightG: Grams, factor: number): Grams {
  return roundQuantity(toDecimal(waterWeightG).times(factor));
}

/** Needs no records. `contentPercent` is the fragrance's share of the fill, where the load is of the wax. */
export function calculateWeighOut(
  formula: Pick<Formula, 'fillWeightG' | 'fragranceLoadPct'>,
  count = 1,
) {
  const { waxG, fragranceG } = splitFillWeight(formula, count);
  return {
    waxG: roundQuantity(waxG),
    fragranceG: roundQuantity(fragranceG),
    contentPercent: roundQuantity(splitFillWeight({ ...formula, fillWeightG: 100 }).fragranceG),
  };
}
