import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  createSelectionSchema,
  nameInputSchema,
  noteInputSchema,
  optionalSelectionSchema,
  type NumberSchemas,
} from '../forms';

/** A line without an oil is dropped, so that one empty picker can stand for no fragrance. */
export function createOilsSchema(numbers: NumberSchemas) {
  return z.pipe(
    z.array(z.object({ materialId: z.string(), parts: numbers.parts })),
    z.transform((oils) => oils.filter(({ materialId }) => materialId !== '')),
  );
}

export const EMPTY_OIL = { materialId: '', parts: '1' };

export function createFormulaSchema(numbers: NumberSchemas) {
  return z.object({
    vesselMaterialId: optionalSelectionSchema,
    fillWeightG: numbers.positiveQuantity,
    waxes: z.array(
      z.object({ materialId: createSelectionSchema('Choose a wax.'), percent: numbers.waxPercent }),
    ),
    fragrances: createOilsSchema(numbers),
    fragranceLoadPct: numbers.fragranceLoad,
    extras: z.array(
      z.object({
        materialId: createSelectionSchema('Choose a material.'),
        qtyPerUnit: numbers.quantityPerCandle,
      }),
    ),
  });
}

export function createRecipeSchema(numbers: NumberSchemas) {
  return z
    .object({
      name: nameInputSchema,
      ...createFormulaSchema(numbers).shape,
      defaultPrice: numbers.optionalAmount,
      notes: noteInputSchema,
    })
    .check(
      z.refine(
        ({ fragrances, fragranceLoadPct }) => fragrances.length === 0 || fragranceLoadPct > 0,
        {
          path: ['fragranceLoadPct'],
          message: 'Enter the load, or set the fragrance to None.',
        },
      ),
    );
}

type RecipeSchema = ReturnType<typeof createRecipeSchema>;
export type RecipeFormApi = UseFormReturn<z.input<RecipeSchema>, unknown, z.output<RecipeSchema>>;
