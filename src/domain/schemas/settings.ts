import * as z from 'zod/mini';

import { MAX_CURRENCY_SYMBOL_LENGTH, RANGES } from '@/constants/limits';
import { WEIGHT_DISPLAYS } from '@/lib/units';

import { amountSchema, createIntegerSchema, createNumberSchema, createTextSchema } from './fields';

/** Excludes symbols that would be read as part of a number: digits, signs, a leading separator. */
export const CURRENCY_SYMBOL_PATTERN = /^[^\d\s.,'’+\-−–][^\d,+\-−–]*$/;

const pricingSchema = z.object({
  marginPercent: createNumberSchema(RANGES.percent),
  labor: amountSchema,
  feePercent: createNumberSchema(RANGES.percent),
  fixedFee: amountSchema,
});

export const settingsSchema = z.object({
  currencySymbol: createTextSchema(MAX_CURRENCY_SYMBOL_LENGTH).check(
    z.regex(CURRENCY_SYMBOL_PATTERN),
  ),
  weightDisplay: z.enum(WEIGHT_DISPLAYS),
  defaultCureDays: createIntegerSchema(RANGES.cureDays),
  /** The last inputs of the price helper. */
  pricing: z.optional(pricingSchema),
});

export type Pricing = z.infer<typeof pricingSchema>;
export type Settings = z.infer<typeof settingsSchema>;
