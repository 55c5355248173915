import * as z from 'zod/mini';

import { MAX_LINE_COUNT } from '@/constants/limits';

import { amountSchema, candleCountSchema, dateSchema, idSchema, noteSchema } from './fields';
import { SALE_CHANNELS } from './outlet';

const saleLineSchema = z.object({
  id: idSchema,
  batchId: idSchema,
  qty: candleCountSchema,
  unitPrice: amountSchema,
});

export const saleSchema = z.object({
  id: idSchema,
  date: dateSchema,
  channel: z.enum(SALE_CHANNELS),
  outletId: z.optional(idSchema),
  fees: amountSchema,
  note: noteSchema,
  lines: z.array(saleLineSchema).check(z.minLength(1), z.maxLength(MAX_LINE_COUNT)),
});

export type Sale = z.infer<typeof saleSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
