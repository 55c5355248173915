import { RANGES } from '@/constants/limits';

import { assertBelowFreeLimit } from '../queries/free-tier';
import { substituteMaterials } from '../queries/pour-lines';
import type { PourChanges } from '../schemas/batch';
import { DomainError } from '../schemas/errors';
import type { MaterialCategory } from '../schemas/material';
import { calculateBlendTotal, recipeSchema, type Formula, type Recipe } from '../schemas/recipe';
import {
  filterRows,
  findRow,
  getRow,
  parseRow,
  removeRow,
  trimOptionalText,
  updateRows,
  upsertRow,
} from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import { assertInRange, assertLineCount, assertUniqueName, assertWholeVessels } from './assertions';
import { defineCommand, type Command } from './command';
import { assertUnitAllowed } from './materials';

function assertValidFormula(tables: RecordTables, formula: Formula): void {
  assertLineCount(formula.waxes.length + formula.fragrances.length + formula.extras.length);
  for (const wax of formula.waxes) assertInRange('percent', wax.percent, RANGES.waxPercent);
  const blendTotal = calculateBlendTotal(formula.waxes);
  if (blendTotal !== 100) {
    throw new DomainError('wax_blend_total', 'waxes[].percent must total 100', { blendTotal });
  }
  assertFormulaUnits(tables, formula);
}

/** An extra's amount is in its material's unit, so its substitute must have the same one. */
export function assertValidSubstitutions(
  tables: RecordTables,
  formula: Formula,
  substitutions: PourChanges['substitutions'],
): void {
  assertFormulaUnits(tables, substituteMaterials(formula, substitutions));
  const getUnit = (id: string) => getRow(tables, 'materials', id).unit;
  for (const { materialId, substituteId } of substitutions) {
    const isExtra = formula.extras.some((extra) => extra.materialId === materialId);
    if (isExtra && getUnit(materialId) !== getUnit(substituteId))
      throw new DomainError('unit_mismatch', 'The substitute of an extra has another unit', {
        materialId,
        substituteId,
      });
  }
}

function assertFormulaUnits(tables: RecordTables, formula: Formula): void {
  const assertUsableAs = (materialId: string | undefined, category: MaterialCategory) => {
    if (materialId) assertUnitAllowed(getRow(tables, 'materials', materialId), category);
  };
  for (const wax of formula.waxes) assertUsableAs(wax.materialId, 'wax');
  for (const extra of formula.extras) assertUsableAs(extra.materialId, 'other');
  for (const fragrance of formula.fragrances) assertUsableAs(fragrance.materialId, 'fragrance');
  assertUsableAs(formula.vesselMaterialId, 'vessel');
}

export const saveRecipe = defineCommand<Omit<Recipe, 'archived'>>((tables, input) => {
  const existing = findRow(tables, 'recipes', input.id);
  if (!existing) assertBelowFreeLimit(tables, 'recipe_limit');
  assertUniqueName(tables, 'recipes', input);
  assertValidFormula(tables, input);
  for (const { materialId, qtyPerUnit } of input.extras) {
    const stored = existing?.extras.find((extra) => extra.materialId === materialId);
    assertWholeVessels(getRow(tables, 'materials', materialId), qtyPerUnit, stored?.qtyPerUnit);
  }
  return upsertRow(tables, 'recipes', {
    ...input,
    name: input.name.trim(),
    notes: trimOptionalText(input.notes),
    archived: existing?.archived ?? false,
  });
});

export const setRecipeArchived: Command<{ id: string; archived: boolean }> = (
  tables,
  { id, archived },
) => {
  const recipe = getRow(tables, 'recipes', id);
  if (recipe.archived && !archived) assertBelowFreeLimit(tables, 'recipe_limit');
  return upsertRow(tables, 'recipes', { ...recipe, archived });
};

function isRecipeReferenced(tables: RecordTables, recipeId: string): boolean {
  return tables.batches.some((batch) => batch.recipeId === recipeId);
}

export const removeRecipe: Command<{ id: string }> = (tables, { id }) => {
  if (isRecipeReferenced(tables, id)) {
    throw new DomainError('recipe_in_use', 'Recipe is referenced by a batch', { id });
  }
  return filterRows(
    removeRow(tables, 'recipes', id),
    'productMatches',
    ({ recipeId }) => recipeId !== id,
  );
};

interface ScentInput {
  fragrances: Formula['fragrances'];
  recipes: readonly { id: string; sourceId: string; name: string }[];
}

/** Copies each source recipe with other oils. Under the free limit, all fit or none is saved. */
export const saveScentRecipes: Command<ScentInput> = (tables, { fragrances, recipes }, context) => {
  assertLineCount(recipes.length);
  assertBelowFreeLimit(tables, 'recipe_limit', recipes.length);
  return recipes.reduce(
    (next, { id, sourceId, name }) =>
      saveRecipe(next, { ...getRow(tables, 'recipes', sourceId), id, name, fragrances }, context),
    tables,
  );
};

interface ReplacementInput {
  materialId: string;
  substituteId: string;
  recipeIds: readonly string[];
}

/** Poured batches keep what they used. */
export const replaceMaterialInRecipes: Command<ReplacementInput> = (
  tables,
  { recipeIds, ...substitution },
) => {
  const selectedIds = new Set(recipeIds);
  return updateRows(tables, 'recipes', (recipe) => {
    if (!selectedIds.has(recipe.id)) return recipe;
    assertValidSubstitutions(tables, recipe, [substitution]);
    return parseRow(recipeSchema, substituteMaterials(recipe, [substitution]));
  });
};
