import * as z from 'zod/mini';

import { MAX_LINE_COUNT } from '@/constants/limits';
import { sumBy } from '@/lib/collections';

import { amountSchema, candleCountSchema, dateSchema, idSchema, noteSchema } from './fields';
import { SALES_SOURCES } from './import';
import { SALE_CHANNELS } from './outlet';

export const PAYMENT_METHODS = ['cash', 'card'] as const;

const saleLineSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  qty: candleCountSchema,
  unitPrice: amountSchema,
});

const refundSchema = z.object({
  id: idSchema,
  date: dateSchema,
  /** Includes tax. */
  amount: amountSchema,
  feesReturned: amountSchema,
  returnedLines: z
    .array(z.object({ lineId: idSchema, qty: candleCountSchema }))
    .check(z.maxLength(MAX_LINE_COUNT)),
});

const originSchema = z.object({
  importId: idSchema,
  source: z.enum(SALES_SOURCES),
  orderId: idSchema,
  paymentIds: z.optional(z.array(idSchema)),
  /** The fees that a statement replaced. */
  estimatedFees: z.optional(amountSchema),
});

/** Zero is stored as absent. */
const optionalAmountSchema = z.optional(amountSchema);

export const saleSchema = z.object({
  id: idSchema,
  date: dateSchema,
  channel: z.enum(SALE_CHANNELS),
  outletId: z.optional(idSchema),
  fees: amountSchema,
  note: noteSchema,
  lines: z.array(saleLineSchema).check(z.maxLength(MAX_LINE_COUNT)),
  discount: optionalAmountSchema,
  shippingCharged: optionalAmountSchema,
  otherAmount: optionalAmountSchema,
  tax: optionalAmountSchema,
  isTaxIncluded: z.optional(z.boolean()),
  postage: optionalAmountSchema,
  paymentMethod: z.optional(z.enum(PAYMENT_METHODS)),
  /** Present on an imported order. */
  origin: z.optional(originSchema),
  /** In date order. */
  refunds: z.optional(z.array(refundSchema)),
});

export type Sale = z.infer<typeof saleSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;

export type Refund = z.infer<typeof refundSchema>;

export function countReturnedUnits({ refunds }: Pick<Sale, 'refunds'>, lineId: string): number {
  if (!refunds) return 0;
  return sumBy(
    refunds.flatMap((refund) => refund.returnedLines),
    (line) => (line.lineId === lineId ? line.qty : 0),
  );
}
