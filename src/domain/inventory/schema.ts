import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';
import { STOCK_UNITS, type StockUnit } from '@/lib/units';

import {
  computedAmountSchema,
  computedQuantitySchema,
  createNumberSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  unitCostSchema,
} from '../field-schemas';

export const MATERIAL_CATEGORIES = [
  'wax',
  'fragrance',
  'wick',
  'vessel',
  'dye',
  'packaging',
  'other',
] as const;
export const ADJUSTMENT_REASONS = ['count_correction', 'damage', 'sample'] as const;

export type MaterialCategory = (typeof MATERIAL_CATEGORIES)[number];
export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];

/** The stock units that each category accepts, default first. */
export const CATEGORY_UNITS: Record<MaterialCategory, readonly [StockUnit, ...StockUnit[]]> = {
  wax: ['g', 'ml'],
  fragrance: ['g', 'ml'],
  wick: ['pcs', 'g', 'ml'],
  vessel: ['pcs'],
  dye: ['g', 'ml', 'pcs'],
  packaging: ['pcs', 'g', 'ml'],
  other: ['pcs', 'g', 'ml'],
};

export const densitySchema = z.optional(createNumberSchema(RANGES.density));

export const materialSchema = z.object({
  id: idSchema,
  name: nameSchema,
  category: z.enum(MATERIAL_CATEGORIES),
  unit: z.enum(STOCK_UNITS),
  onHand: computedQuantitySchema,
  avgUnitCost: unitCostSchema,
  reorderLevel: createNumberSchema(RANGES.quantity),
  supplierNote: noteSchema,
  /** Present exactly when `unit` is ml. */
  densityGPerMl: densitySchema,
  archived: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
});

export const movementSchema = z
  .object({
    id: idSchema,
    materialId: idSchema,
    type: z.enum(['purchase', 'batch_use', 'adjustment', 'batch_reversal']),
    /** Signed. Derived by the replay when `countedQuantity` is present. */
    quantity: computedQuantitySchema,
    countedQuantity: z.optional(createNumberSchema(RANGES.quantity)),
    /** The price paid, a batch's cost line, or the replay's valuation of a negative adjustment. */
    totalCost: z.optional(computedAmountSchema),
    reason: z.optional(z.enum(ADJUSTMENT_REASONS)),
    batchId: z.optional(idSchema),
    date: dateSchema,
  })
  .check(
    z.refine(
      ({ type, quantity, totalCost }) =>
        type !== 'purchase' || (quantity >= RANGES.positiveQuantity.min && totalCost !== undefined),
      'A purchase requires a positive quantity and a totalCost',
    ),
  );

export type Material = z.infer<typeof materialSchema>;
export type StockMovement = z.infer<typeof movementSchema>;
