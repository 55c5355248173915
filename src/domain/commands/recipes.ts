import { RANGES } from '@/constants/limits';

import { assertBelowFreeLimit } from '../queries/free-tier';
import { DomainError } from '../schemas/errors';
import type { MaterialCategory } from '../schemas/material';
import { calculateBlendTotal, type Formula, type Recipe } from '../schemas/recipe';
import { findRow, getRow, removeRow, trimOptionalText, upsertRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';
import { assertInRange, assertLineCount, assertUniqueName } from './assertions';
import type { Command } from './command';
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

export function assertFormulaUnits(tables: RecordTables, formula: Formula): void {
  const assertUsableAs = (materialId: string | undefined, category: MaterialCategory) => {
    if (materialId) assertUnitAllowed(getRow(tables, 'materials', materialId), category);
  };
  for (const wax of formula.waxes) assertUsableAs(wax.materialId, 'wax');
  for (const extra of formula.extras) assertUsableAs(extra.materialId, 'other');
  for (const fragrance of formula.fragrances) assertUsableAs(fragrance.materialId, 'fragrance');
  assertUsableAs(formula.vesselMaterialId, 'vessel');
}

export const saveRecipe: Command<Omit<Recipe, 'archived'>> = (tables, input) => {
  const existing = findRow(tables, 'recipes', input.id);
  if (!existing) assertBelowFreeLimit(tables, 'recipe_limit');
  assertUniqueName(tables, 'recipes', input);
  assertValidFormula(tables, input);
  return upsertRow(tables, 'recipes', {
    ...input,
    name: input.name.trim(),
    notes: trimOptionalText(input.notes),
    archived: existing?.archived ?? false,
  });
};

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
  return removeRow(tables, 'recipes', id);
};
