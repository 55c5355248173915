import * as z from 'zod/mini';

import { MAX_NOTE_LENGTH } from '@/constants/limits';

import { candleCountSchema, createTextSchema, dateSchema, idSchema } from './fields';

export const SALES_SOURCES = ['etsy_items', 'etsy_statement', 'square', 'shopify'] as const;
export const STATEMENT_EXPENSE_KINDS = ['postage', 'advertising', 'listing', 'other'] as const;

const importedRefundSchema = z.object({
  /** The id that the source gives it, and the id of the refund on its sale. */
  id: idSchema,
  saleId: idSchema,
  date: dateSchema,
  amount: z.int(),
  feesReturned: z.int(),
});

/** What a statement says about the days that it covers in one month. */
const statementMonthSchema = z.object({
  startDate: dateSchema,
  endDate: dateSchema,
  orders: z.array(z.object({ saleId: idSchema, hasSaleRow: z.boolean(), fees: z.int() })),
  refunds: z.array(importedRefundSchema),
  expenses: z.array(z.object({ kind: z.enum(STATEMENT_EXPENSE_KINDS), amount: z.int() })),
});

/** Its sales name it. The records that it names may have been deleted since. */
export const importSchema = z.object({
  id: idSchema,
  source: z.enum([...SALES_SOURCES, 'materials']),
  date: dateSchema,
  period: z.optional(z.object({ startDate: dateSchema, endDate: dateSchema })),
  outletId: z.optional(idSchema),
  /** Whether its full refunds put their candles back in stock. */
  returnsCandles: z.optional(z.boolean()),
  refunds: z.optional(z.array(importedRefundSchema)),
  months: z.optional(z.array(statementMonthSchema)),
  /** Each is also the id of the movement that holds the material's imported amount. */
  materialIds: z.optional(z.array(idSchema)),
});

export const productMatchSchema = z.object({
  id: idSchema,
  source: z.enum(SALES_SOURCES),
  productKey: createTextSchema(MAX_NOTE_LENGTH),
  /** Absent for a product that is not a candle. */
  recipeId: z.optional(idSchema),
  candlesPerItem: candleCountSchema,
});

export type SalesSource = (typeof SALES_SOURCES)[number];
export type ImportRecord = z.infer<typeof importSchema>;
export type ImportedRefund = z.infer<typeof importedRefundSchema>;
export type StatementMonth = z.infer<typeof statementMonthSchema>;
export type StatementExpenseKind = (typeof STATEMENT_EXPENSE_KINDS)[number];
export type ProductMatch = z.infer<typeof productMatchSchema>;
