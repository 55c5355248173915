import * as z from 'zod/mini';

import { MAX_CURRENCY_SYMBOL_LENGTH, RANGES } from '@/constants/limits';
import { WEIGHT_DISPLAYS } from '@/lib/units';

import { createIntegerSchema, createTextSchema } from './fields';

/** Excludes symbols that would be read as part of a number: digits, signs, a leading separator. */
export const CURRENCY_SYMBOL_PATTERN = /^[^\d\s.,'’+\-−–][^\d,+\-−–]*$/;

export const settingsSchema = z.object({
  currencySymbol: createTextSchema(MAX_CURRENCY_SYMBOL_LENGTH).check(
    z.regex(CURRENCY_SYMBOL_PATTERN),
  ),
  weightDisplay: z.enum(WEIGHT_DISPLAYS),
  defaultCureDays: createIntegerSchema(RANGES.cureDays),
});

export type Settings = z.infer<typeof settingsSchema>;
