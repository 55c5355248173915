import { sortByKey } from '@/lib/collections';

import { isProduced, type ProducedBatch } from '../schemas/batch';
import type { Material } from '../schemas/material';
import type { Recipe } from '../schemas/recipe';
import type { RecordTables } from '../schemas/tables';
import { isListedBatch } from './batches';

/** Lists the latest active, scented recipe of each size: recipes that differ only in their oils. */
export function listRecipeSizes(tables: RecordTables): Recipe[] {
  const sizes = new Map<string, Recipe>();
  for (const recipe of tables.recipes) {
    const { vesselMaterialId, fillWeightG, fragranceLoadPct, waxes, extras, defaultPrice } = recipe;
    if (recipe.archived || fragranceLoadPct === 0) continue;
    sizes.set(
      JSON.stringify([
        vesselMaterialId,
        fillWeightG,
        fragranceLoadPct,
        waxes,
        extras,
        defaultPrice,
      ]),
      recipe,
    );
  }
  return sortByKey(sizes.values(), (recipe) => recipe.fillWeightG);
}

/** Lists a recipe's produced batches, newest first. */
export function listRecipeBatches(tables: RecordTables, recipeId: string): ProducedBatch[] {
  const batches = tables.batches
    .filter((batch) => batch.recipeId === recipeId && isListedBatch(batch))
    .filter(isProduced);
  return sortByKey(batches, (batch) => batch.pourDate).reverse();
}

/** Wax and fragrance are weighed, so one stocked in ml can stand in for one stocked in g. */
export function isWeighedMaterial({ category }: Material): boolean {
  return category === 'wax' || category === 'fragrance';
}

export function canSubstitute(material: Material, substitute: Material): boolean {
  return (
    substitute.category === material.category &&
    (substitute.unit === material.unit || isWeighedMaterial(material))
  );
}
