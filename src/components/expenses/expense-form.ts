import * as z from 'zod/mini';

import { EXPENSE_CATEGORY_VALUES, REPEAT_VALUES } from '@/domain';
import { FREQUENCIES, type Frequency } from '@/lib/recurrence';

import {
  dateInputSchema,
  noteInputSchema,
  optionalSelectionSchema,
  type NumberSchemas,
} from '../forms';

function createDetailFields(numbers: NumberSchemas) {
  return {
    amount: numbers.positiveAmount,
    category: z.enum(EXPENSE_CATEGORY_VALUES),
    note: noteInputSchema,
    outletId: optionalSelectionSchema,
  };
}

export function createExpenseSchema(numbers: NumberSchemas) {
  return z.object({
    ...createDetailFields(numbers),
    date: dateInputSchema,
    repeat: z.enum(REPEAT_VALUES),
  });
}

export function createSeriesSchema(numbers: NumberSchemas) {
  return z.object({
    ...createDetailFields(numbers),
    nextDate: dateInputSchema,
    frequency: z.pipe(z.custom<Frequency | ''>(), z.enum(FREQUENCIES, 'Choose how often.')),
  });
}
