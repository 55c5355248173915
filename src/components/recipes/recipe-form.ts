import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createSelectionSchema,
  nameInputSchema,
  noteInputSchema,
  optionalSelectionSchema,
  type NumberSchemas,
} from '../forms';

export function createRecipeSchema(numbers: NumberSchemas) {
  return z.object({
    name: nameInputSchema,
    formula: z
      .object({
        vesselMaterialId: optionalSelectionSchema,
        fillWeightG: numbers.positiveQuantity,
        waxes: z.array(
          z.object({
            materialId: createSelectionSchema('Choose a wax.'),
            percent: numbers.waxPercent,
          }),
        ),
        fragranceMaterialId: optionalSelectionSchema,
        fragranceLoadPct: numbers.fragranceLoad,
        extras: z.array(
          z.object({
            materialId: createSelectionSchema('Choose a material.'),
            qtyPerUnit: numbers.positiveQuantity,
          }),
        ),
      })
      .check(
        z.refine(
          ({ fragranceMaterialId, fragranceLoadPct }) =>
            !fragranceMaterialId || fragranceLoadPct > 0,
          { path: ['fragranceLoadPct'], message: 'Enter the load, or set the fragrance to None.' },
        ),
      ),
    defaultPrice: numbers.optionalAmount,
    notes: noteInputSchema,
  });
}

type RecipeSchema = ReturnType<typeof createRecipeSchema>;
export type RecipeFormApi = UseFormReturn<z.input<RecipeSchema>, unknown, z.output<RecipeSchema>>;
