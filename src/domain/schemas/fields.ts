import * as z from 'zod/mini';

import {
  MAX_ID_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  RANGES,
  type NumericRange,
} from '@/constants/limits';

export function createNumberSchema({ min, max }: NumericRange) {
  return z.number().check(z.gte(min), z.lte(max));
}

export function createIntegerSchema({ min, max }: NumericRange) {
  return z.int().check(z.gte(min), z.lte(max));
}

export function createTextSchema(maxLength: number) {
  return z.string().check(z.minLength(1), z.maxLength(maxLength));
}

export const idSchema = createTextSchema(MAX_ID_LENGTH);
export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = z.optional(z.string().check(z.maxLength(MAX_NOTE_LENGTH)));
/** Calendar arithmetic compares dates as text, which holds only well inside four-digit years. */
const yearCheck = z.regex(/^(?:19|20|21)/);
export const dateSchema = z.iso.date().check(yearCheck);
export const localDateTimeSchema = z.iso
  .datetime({ local: true, precision: -1 })
  .check(z.length(16), yearCheck);
export const amountSchema = createIntegerSchema(RANGES.amount);
export const candleCountSchema = createIntegerSchema(RANGES.candleCount);
/** A computed total, which can exceed the limit for a typed amount. */
export const computedAmountSchema = z.int().check(z.gte(0));
/** Unrounded minor units per stock unit. */
export const unitCostSchema = createNumberSchema({ min: 0, max: Number.MAX_SAFE_INTEGER });
/** A signed, computed quantity. The bound keeps its hundredths a safe integer. */
export const computedQuantitySchema = createNumberSchema({ min: -1e13, max: 1e13 });
