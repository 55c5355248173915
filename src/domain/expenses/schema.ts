import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';
import { FREQUENCIES } from '@/lib/recurrence';

import { createIntegerSchema, dateSchema, idSchema, noteSchema } from '../field-schemas';

export const EXPENSE_CATEGORY_VALUES = [
  'booth_fee',
  'shipping_supplies',
  'equipment',
  'software',
  'travel',
  'other',
] as const;

const detailFields = {
  category: z.enum(EXPENSE_CATEGORY_VALUES),
  amount: createIntegerSchema(RANGES.positiveAmount),
  note: noteSchema,
};

/** Has its own details, so that changing future occurrences does not alter a past expense. */
const recurrenceSchema = z.object({
  frequency: z.enum(FREQUENCIES),
  anchorDate: dateSchema,
  lastGeneratedDate: dateSchema,
  ...detailFields,
});

export const expenseSchema = z.object({
  id: idSchema,
  date: dateSchema,
  ...detailFields,
  /** Shared by the expenses of one series. */
  seriesId: z.optional(idSchema),
  /** Held by one expense of each active series. */
  recurrence: z.optional(recurrenceSchema),
});

export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseCategory = Expense['category'];
export type Recurrence = z.infer<typeof recurrenceSchema>;
