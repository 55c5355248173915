import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';

import {
  candleCountSchema,
  computedAmountSchema,
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  idSchema,
  noteSchema,
  unitCostSchema,
} from '../field-schemas';
import { densitySchema } from '../inventory/schema';
import { formulaSchema } from '../recipes/schema';

export const BATCH_STATUSES = ['planned', 'poured', 'cured', 'sold_out', 'cancelled'] as const;
export const WRITE_OFF_REASONS = ['tester', 'gift', 'damaged', 'failed_batch', 'other'] as const;

export const writeOffSchema = z.object({
  id: idSchema,
  date: dateSchema,
  quantity: candleCountSchema,
  reason: z.enum(WRITE_OFF_REASONS),
});

const materialRateSchema = z.object({
  materialId: idSchema,
  /** Absent when the material has no purchase to take a price from. */
  unitCost: z.optional(unitCostSchema),
  densityGPerMl: densitySchema,
});

/** A formula with the price and density of each of its materials at one point in time. */
const recipeSnapshotSchema = z.object({
  ...formulaSchema.shape,
  rates: z.array(materialRateSchema),
});

export const batchSchema = z.object({
  id: idSchema,
  batchNumber: z.int().check(z.gte(1)),
  recipeId: idSchema,
  status: z.enum(BATCH_STATUSES),
  plannedCount: candleCountSchema,
  actualCount: z.optional(candleCountSchema),
  wasteG: z.optional(createNumberSchema(RANGES.quantity)),
  pourDate: dateSchema,
  cureDays: createIntegerSchema(RANGES.cureDays),
  curedDate: z.optional(dateSchema),
  totalCost: z.optional(computedAmountSchema),
  unitCost: z.optional(computedAmountSchema),
  unitsRemaining: z.int().check(z.gte(0)),
  writeOffs: z.array(writeOffSchema),
  recipeSnapshot: z.optional(recipeSnapshotSchema),
  isOpeningStock: z.optional(z.boolean()),
  rating: z.optional(createIntegerSchema(RANGES.rating)),
  resultNotes: noteSchema,
});

export type Batch = z.infer<typeof batchSchema>;
export type BatchStatus = Batch['status'];
export type WriteOff = z.infer<typeof writeOffSchema>;
export type RecipeSnapshot = z.infer<typeof recipeSnapshotSchema>;
