import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';
import { INPUT_UNIT_VALUES } from '@/lib/units';

import {
  amountSchema,
  computedQuantitySchema,
  createNumberSchema,
  dateSchema,
  idSchema,
} from './fields';

export const ADJUSTMENT_REASONS = ['count_correction', 'damage', 'sample'] as const;

const commonFields = { id: idSchema, materialId: idSchema, date: dateSchema };
const pricedFields = {
  quantity: createNumberSchema(RANGES.positiveQuantity),
  /** For a purchase this includes `shippingShare`. */
  totalCost: amountSchema,
  /** Absent when the quantity was typed in the unit of the settings. */
  inputUnit: z.optional(z.enum(INPUT_UNIT_VALUES)),
};

export const movementSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('purchase'),
    ...commonFields,
    ...pricedFields,
    orderId: idSchema,
    /** Orders the lines as printed, which entry order does not once a line has moved. */
    lineIndex: z.int().check(z.gte(0)),
    /** This line's part of its order's shipping and tax. */
    shippingShare: amountSchema,
  }),
  z.object({ type: z.literal('opening_stock'), ...commonFields, ...pricedFields }),
  z.object({
    type: z.literal('adjustment'),
    ...commonFields,
    /** Signed. */
    quantity: computedQuantitySchema,
    reason: z.enum(ADJUSTMENT_REASONS),
  }),
  z.object({
    type: z.literal('count'),
    ...commonFields,
    countedQuantity: createNumberSchema(RANGES.quantity),
  }),
  z.object({
    type: z.enum(['batch_use', 'batch_reversal']),
    ...commonFields,
    /** Negative for a use. */
    quantity: computedQuantitySchema,
    batchId: idSchema,
  }),
]);

/** Its lines are the purchases that name it. They have its date. */
export const supplierOrderSchema = z.object({
  id: idSchema,
  date: dateSchema,
  shippingAndTax: amountSchema,
});

export type AdjustmentReason = (typeof ADJUSTMENT_REASONS)[number];
export type StockMovement = z.infer<typeof movementSchema>;
export type Purchase = Extract<StockMovement, { type: 'purchase' }>;
export type OpeningStock = Extract<StockMovement, { type: 'opening_stock' }>;
export type StockCorrection = Extract<StockMovement, { type: 'adjustment' | 'count' }>;
export type BatchMovement = Extract<StockMovement, { batchId: string }>;
export type SupplierOrder = z.infer<typeof supplierOrderSchema>;

export function hasPrice(movement: StockMovement): movement is Purchase | OpeningStock {
  return movement.type === 'purchase' || movement.type === 'opening_stock';
}

export function isStockCorrection(movement: StockMovement): movement is StockCorrection {
  return movement.type === 'adjustment' || movement.type === 'count';
}

export function getCorrectionReason(correction: StockCorrection): AdjustmentReason {
  return correction.type === 'count' ? 'count_correction' : correction.reason;
}
