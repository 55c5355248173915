import * as z from 'zod/mini';

import { MAX_LINE_COUNT } from '@/constants/limits';

import {
  amountSchema,
  candleCountSchema,
  dateSchema,
  idSchema,
  nameSchema,
  noteSchema,
} from '../field-schemas';

export const SALE_CHANNELS = ['market', 'marketplace', 'own_shop', 'wholesale', 'other'] as const;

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
  channelLabel: z.optional(nameSchema),
  fees: amountSchema,
  note: noteSchema,
  lines: z.array(saleLineSchema).check(z.minLength(1), z.maxLength(MAX_LINE_COUNT)),
});

export type Sale = z.infer<typeof saleSchema>;
export type SaleLine = z.infer<typeof saleLineSchema>;
export type SaleChannel = Sale['channel'];
