import { groupByKey } from '@/lib/collections';
import {
  convertPercentToRatio,
  roundQuantity,
  sumDecimals,
  toDecimal,
  type Decimal,
} from '@/lib/decimal';
import type { Grams } from '@/lib/units';

import type { RecipeSnapshot } from '../batches/schema';
import { getKnownUnitCost } from '../inventory/queries';
import { getRow } from '../rows';
import type { RecordTables } from '../tables';
import { listFormulaMaterialIds, type Formula } from './schema';

export interface MaterialNeed<Quantity = number> {
  materialId: string;
  /** In the material's stock unit. */
  quantity: Quantity;
}

/** Splits the fill of `count` candles into unrounded grams. The load is a share of the wax weight. */
export function splitFillWeight(
  { fillWeightG, fragranceLoadPct }: Pick<Formula, 'fillWeightG' | 'fragranceLoadPct'>,
  count = 1,
) {
  const load = convertPercentToRatio(fragranceLoadPct);
  const waxG = toDecimal(fillWeightG).times(count).div(load.plus(1));
  return { waxG, fragranceG: waxG.times(load) };
}

/** Combines `formula` with the current price and density of its materials. */
export function createRecipeSnapshot(tables: RecordTables, formula: Formula): RecipeSnapshot {
  const rates = [...new Set(listFormulaMaterialIds(formula))].map((materialId) => {
    const material = getRow(tables, 'materials', materialId);
    return {
      materialId,
      unitCost: getKnownUnitCost(tables, material),
      densityGPerMl: material.densityGPerMl,
    };
  });
  return { ...formula, rates };
}

export function findMaterialRate(snapshot: RecipeSnapshot, materialId: string) {
  return snapshot.rates.find((rate) => rate.materialId === materialId);
}

/** Returns unrounded needs, summed per material. */
export function calculateExactNeeds(
  snapshot: RecipeSnapshot,
  count: number,
  wasteG: Grams = 0,
): MaterialNeed<Decimal>[] {
  const { waxG, fragranceG } = splitFillWeight(snapshot, count);
  const convertGrams = (materialId: string, grams: Decimal) => {
    const density = findMaterialRate(snapshot, materialId)?.densityGPerMl;
    return { materialId, quantity: density === undefined ? grams : grams.div(density) };
  };
  const components = snapshot.waxes.map(({ materialId, percent }) =>
    convertGrams(materialId, waxG.plus(wasteG).times(convertPercentToRatio(percent))),
  );
  if (snapshot.fragranceMaterialId && snapshot.fragranceLoadPct > 0) {
    components.push(convertGrams(snapshot.fragranceMaterialId, fragranceG));
  }
  if (snapshot.vesselMaterialId) {
    components.push({ materialId: snapshot.vesselMaterialId, quantity: toDecimal(count) });
  }
  for (const { materialId, qtyPerUnit } of snapshot.extras) {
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

/** Returns the quantities that a pour deducts from stock, each rounded once. */
export function calculatePourNeeds(
  snapshot: RecipeSnapshot,
  count: number,
  wasteG: Grams,
): MaterialNeed[] {
  return calculateExactNeeds(snapshot, count, wasteG).map(({ materialId, quantity }) => ({
    materialId,
    quantity: roundQuantity(quantity),
  }));
}

export function calculateMaterialNeeds(
  tables: RecordTables,
  recipe: Formula,
  count: number,
  wasteG: Grams = 0,
): MaterialNeed[] {
  return calculatePourNeeds(createRecipeSnapshot(tables, recipe), count, wasteG);
}
