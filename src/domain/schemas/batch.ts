import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';
import { TEMPERATURE_UNITS } from '@/lib/units';

import {
  candleCountSchema,
  computedAmountSchema,
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
  unitCostSchema,
} from './fields';
import { densitySchema } from './material';
import { formulaSchema, listFormulaMaterialIds } from './recipe';

/** The statuses of a batch whose candles exist or existed. Which of them applies is derived. */
const PRODUCED_STATUSES = ['poured', 'cured', 'sold_out'] as const;
export const BATCH_STATUSES = ['planned', ...PRODUCED_STATUSES, 'cancelled'] as const;
export const WRITE_OFF_REASONS = [
  'tester',
  'gift',
  'damaged',
  'failed_batch',
  'replacement',
  'other',
] as const;

export const writeOffSchema = z.object({
  id: idSchema,
  date: dateSchema,
  quantity: candleCountSchema,
  reason: z.enum(WRITE_OFF_REASONS),
});

const pourChangesSchema = z.object({
  /** Each substitute takes the place, and so the amount, of a material of the formula. */
  substitutions: z.array(z.object({ materialId: idSchema, substituteId: idSchema })),
  /** Amounts that the maker set, in stock units. Zero removes a line. */
  overrides: z.array(
    z.object({ materialId: idSchema, quantity: createNumberSchema(RANGES.quantity) }),
  ),
});

/** Everything besides its count and waste that determines the lines and the cost of a pour. */
const recipeSnapshotSchema = z.object({
  ...formulaSchema.shape,
  ...pourChangesSchema.shape,
  densities: z.array(z.object({ materialId: idSchema, densityGPerMl: densitySchema })),
  /** The price of each line. `unitCost` is absent when the material has no purchase. */
  rates: z.array(z.object({ materialId: idSchema, unitCost: z.optional(unitCostSchema) })),
  /** True when the formula has a load and no line is an oil. */
  isFragranceMissing: z.boolean(),
});

const temperatureSchema = z.optional(createNumberSchema(RANGES.temperature));
/** Stored as typed, so that no conversion alters a reading. */
const temperaturesSchema = z.object({
  unit: z.enum(TEMPERATURE_UNITS),
  oilAdded: temperatureSchema,
  poured: temperatureSchema,
  room: temperatureSchema,
});

const commonFields = {
  id: idSchema,
  batchNumber: z.int().check(z.gte(1)),
  recipeId: idSchema,
  plannedCount: candleCountSchema,
  pourDate: dateSchema,
  cureDays: createIntegerSchema(RANGES.cureDays),
  /** Derived. */
  unitsRemaining: z.int().check(z.gte(0)),
  writeOffs: z.array(writeOffSchema),
  rating: z.optional(createIntegerSchema(RANGES.rating)),
  resultNotes: noteSchema,
  labelCode: z.optional(nameSchema),
  temperatures: z.optional(temperaturesSchema),
};

const productionSchema = z.object({
  actualCount: candleCountSchema,
  wasteG: createNumberSchema(RANGES.quantity),
  curedDate: z.optional(dateSchema),
  totalCost: computedAmountSchema,
  unitCost: computedAmountSchema,
  /** Absent for candles that were entered without a pour. */
  recipeSnapshot: z.optional(recipeSnapshotSchema),
  isOpeningStock: z.optional(z.boolean()),
  /** Present when the batch stands in for candles that a sale took beyond the stock. */
  placeholder: z.optional(z.object({ saleId: idSchema, isCostIncomplete: z.boolean() })),
});

export const batchSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('planned'), ...commonFields }),
  z.object({ status: z.enum(PRODUCED_STATUSES), ...commonFields, ...productionSchema.shape }),
  z.object({
    status: z.literal('cancelled'),
    ...commonFields,
    ...z.partial(productionSchema).shape,
  }),
]);

export type Batch = z.infer<typeof batchSchema>;
export type BatchStatus = Batch['status'];
export type ProducedBatch = Exclude<Batch, { status: 'planned' | 'cancelled' }>;
export type Temperatures = z.infer<typeof temperaturesSchema>;
export type WriteOff = z.infer<typeof writeOffSchema>;
export type PourChanges = z.infer<typeof pourChangesSchema>;
export type RecipeSnapshot = z.infer<typeof recipeSnapshotSchema>;

export function isProduced(batch: Batch): batch is ProducedBatch {
  return batch.status !== 'planned' && batch.status !== 'cancelled';
}

export function isPlaceholder(batch: Batch): boolean {
  return batch.status !== 'planned' && batch.placeholder !== undefined;
}

/** Placeholders are numbered apart, so that they leave no gaps in the numbers of real batches. */
export function formatBatchNumber(batch: Batch): string {
  return `#${isPlaceholder(batch) ? 'P' : ''}${batch.batchNumber}`;
}

export function listSnapshotMaterialIds(snapshot: RecipeSnapshot): string[] {
  return listFormulaMaterialIds(snapshot).concat(
    snapshot.substitutions.map((substitution) => substitution.substituteId),
    snapshot.overrides.map((override) => override.materialId),
    snapshot.rates.map((rate) => rate.materialId),
  );
}
