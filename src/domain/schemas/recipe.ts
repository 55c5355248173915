import * as z from 'zod/mini';

import { MAX_LINE_COUNT, RANGES } from '@/constants/limits';
import { sumDecimals } from '@/lib/decimal';

import { amountSchema, createNumberSchema, idSchema, nameSchema, noteSchema } from './fields';

export function calculateBlendTotal(waxes: readonly { percent: number }[]): number {
  return sumDecimals(waxes.map((wax) => wax.percent)).toNumber();
}

/** The fields of a recipe that determine its material needs. */
export const formulaSchema = z.object({
  fillWeightG: createNumberSchema(RANGES.positiveQuantity),
  fragranceLoadPct: createNumberSchema(RANGES.fragranceLoad),
  /** The oils share the fragrance weight in proportion to `parts`. */
  fragrances: z
    .array(z.object({ materialId: idSchema, parts: createNumberSchema(RANGES.parts) }))
    .check(z.maxLength(MAX_LINE_COUNT)),
  vesselMaterialId: z.optional(idSchema),
  waxes: z
    .array(z.object({ materialId: idSchema, percent: createNumberSchema(RANGES.waxPercent) }))
    .check(z.minLength(1), z.maxLength(MAX_LINE_COUNT)),
  extras: z
    .array(
      z.object({ materialId: idSchema, qtyPerUnit: createNumberSchema(RANGES.quantityPerCandle) }),
    )
    .check(z.maxLength(MAX_LINE_COUNT)),
});

export const recipeSchema = z
  .object({
    id: idSchema,
    name: nameSchema,
    ...formulaSchema.shape,
    defaultPrice: z.optional(amountSchema),
    notes: noteSchema,
    archived: z.boolean(),
  })
  .check(
    z.refine(({ waxes }) => calculateBlendTotal(waxes) === 100, 'waxes[].percent must total 100'),
  );

export type Formula = z.infer<typeof formulaSchema>;
export type Recipe = z.infer<typeof recipeSchema>;

export function listFormulaMaterialIds(formula: Formula): string[] {
  return [
    ...formula.waxes.map((wax) => wax.materialId),
    ...formula.fragrances.map((fragrance) => fragrance.materialId),
    formula.vesselMaterialId,
    ...formula.extras.map((extra) => extra.materialId),
  ].filter((materialId) => materialId !== undefined);
}
