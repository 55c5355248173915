import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';
import { FREQUENCIES } from '@/lib/recurrence';

import { createIntegerSchema, dateSchema, idSchema, noteSchema } from './fields';

export const EXPENSE_CATEGORY_VALUES = [
  'booth_fee',
  'shipping_supplies',
  'postage',
  'advertising',
  'insurance',
  'equipment',
  'software',
  'travel',
  'other',
] as const;

const detailFields = {
  category: z.enum(EXPENSE_CATEGORY_VALUES),
  amount: createIntegerSchema(RANGES.positiveAmount),
  note: noteSchema,
  outletId: z.optional(idSchema),
};

export const expenseSchema = z.object({
  id: idSchema,
  date: dateSchema,
  ...detailFields,
  /** Negative for a month of an imported statement whose credits exceed its charges. */
  amount: createIntegerSchema(RANGES.signedAmount),
  seriesId: z.optional(idSchema),
});

/** Has its own details, so that changing future entries does not alter a past expense. */
export const expenseSeriesSchema = z.object({
  id: idSchema,
  /** Absent while the series is stopped. */
  frequency: z.optional(z.enum(FREQUENCIES)),
  anchorDate: dateSchema,
  /** Every occurrence up to this date has been added or skipped. */
  processedThroughDate: dateSchema,
  ...detailFields,
});

export type Expense = z.infer<typeof expenseSchema>;
export type ExpenseCategory = Expense['category'];
export type ExpenseDetails = Pick<Expense, keyof typeof detailFields>;
export type ExpenseSeries = z.infer<typeof expenseSeriesSchema>;
