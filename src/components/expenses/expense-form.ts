import * as z from 'zod/mini';

import { EXPENSE_CATEGORY_VALUES, REPEAT_VALUES } from '@/domain';
import type { NumberSchemas } from '@/forms/number-schemas';
import { dateInputSchema, noteInputSchema } from '@/forms/text-schemas';
import { FREQUENCIES } from '@/lib/recurrence';

function createDetailFields(numbers: NumberSchemas) {
  return {
    amount: numbers.positiveAmount,
    category: z.enum(EXPENSE_CATEGORY_VALUES),
    note: noteInputSchema,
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
    frequency: z.enum(FREQUENCIES),
  });
}
