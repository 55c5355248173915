import { groupByKey } from '@/lib/collections';
import {
  convertPercentToRatio,
  roundQuantity,
  sumDecimals,
  toDecimal,
  type Decimal,
} from '@/lib/decimal';
import type { Grams } from '@/lib/units';

import type { RecipeSnapshot } from '../schemas/batch';
import { listFormulaMaterialIds, type Formula } from '../schemas/recipe';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

export interface MaterialNeed<Quantity = number> {
  materialId: string;
  /** In the material's stock unit. */
  quantity: Quantity;
}

export type Densities = RecipeSnapshot['densities'];

/** Splits the fill of `count` candles into unrounded grams. The load is a share of the wax weight. */
export function splitFillWeight(
  { fillWeightG, fragranceLoadPct }: Pick<Formula, 'fillWeightG' | 'fragranceLoadPct'>,
  count = 1,
) {
  const load = convertPercentToRatio(fragranceLoadPct);
  const waxG = toDecimal(fillWeightG).times(count).div(load.plus(1));
  return { waxG, fragranceG: waxG.times(load) };
}

/** Returns today's density of each of `materialIds` that is stocked in ml. */
export function listDensities(tables: RecordTables, materialIds: readonly string[]): Densities {
  return [...new Set(materialIds)].flatMap((materialId) => {
    const { densityGPerMl } = getRow(tables, 'materials', materialId);
    return densityGPerMl === undefined ? [] : { materialId, densityGPerMl };
  });
}

export function findDensity(densities: Densities, materialId: string): number | undefined {
  return densities.find((density) => density.materialId === materialId)?.densityGPerMl;
}

/** Returns unrounded needs, summed per material: waxes, oils, the vessel, then the extras. */
export function calculateExactNeeds(
  formula: Formula,
  densities: Densities,
  count: number,
  wasteG: Grams = 0,
): MaterialNeed<Decimal>[] {
  const { waxG, fragranceG } = splitFillWeight(formula, count);
  const convertGrams = (materialId: string, grams: Decimal) => {
    const density = findDensity(densities, materialId);
    return { materialId, quantity: density === undefined ? grams : grams.div(density) };
  };
  const components = formula.waxes.map(({ materialId, percent }) =>
    convertGrams(materialId, waxG.plus(wasteG).times(convertPercentToRatio(percent))),
  );
  const totalParts = sumDecimals(formula.fragrances.map((fragrance) => fragrance.parts));
  for (const { materialId, parts } of formula.fragranceLoadPct > 0 ? formula.fragrances : []) {
    components.push(convertGrams(materialId, fragranceG.times(toDecimal(parts).div(totalParts))));
  }
  if (formula.vesselMaterialId) {
    components.push({ materialId: formula.vesselMaterialId, quantity: toDecimal(count) });
  }
  for (const { materialId, qtyPerUnit } of formula.extras) {
    components.push({ materialId, quantity: toDecimal(qtyPerUnit).times(count) });
  }
  return Array.from(
    groupByKey(components, (component) => component.materialId),
    ([materialId, group]) => ({
      materialId,
      quantity: sumDecimals(group.map((component) => component.quantity)),
    }),
  );
}

export function roundNeeds(needs: readonly MaterialNeed<Decimal>[]): MaterialNeed[] {
  return needs.map(({ materialId, quantity }) => ({
    materialId,
    quantity: roundQuantity(quantity),
  }));
}

/** Returns the quantities that following `recipe` would take from stock, each rounded once. */
export function calculateMaterialNeeds(
  tables: RecordTables,
  recipe: Formula,
  count: number,
  wasteG: Grams = 0,
): MaterialNeed[] {
  const densities = listDensities(tables, listFormulaMaterialIds(recipe));
  return roundNeeds(calculateExactNeeds(recipe, densities, count, wasteG));
}
