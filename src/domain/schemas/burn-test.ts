import * as z from 'zod/mini';

import { MAX_LINE_COUNT, RANGES } from '@/constants/limits';

import {
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
} from './fields';

export const MELT_POOL_VALUES = ['partial', 'full', 'deep'] as const;
export const SOOT_VALUES = ['none', 'light', 'heavy'] as const;

const weightSchema = z.optional(createNumberSchema(RANGES.positiveQuantity));

const burnSchema = z.object({
  date: dateSchema,
  hours: createNumberSchema(RANGES.burnHours),
  weightAfterG: weightSchema,
  meltPool: z.optional(z.enum(MELT_POOL_VALUES)),
  soot: z.optional(z.enum(SOOT_VALUES)),
  scentThrow: z.optional(createIntegerSchema(RANGES.rating)),
  note: noteSchema,
});

/** Its candle is the write-off of its batch that has the same id. */
export const burnTestSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  date: dateSchema,
  wick: nameSchema,
  startWeightG: weightSchema,
  /** In date order. */
  burns: z.array(burnSchema).check(z.maxLength(MAX_LINE_COUNT)),
  verdict: noteSchema,
});

export type BurnTest = z.infer<typeof burnTestSchema>;
export type Burn = z.infer<typeof burnSchema>;
