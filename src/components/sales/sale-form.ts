import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { SALE_CHANNELS } from '@/domain';

import {
  createOptionalTextSchema,
  dateInputSchema,
  noteInputSchema,
  type NumberSchemas,
} from '../forms';

export function createSaleSchema(numbers: NumberSchemas) {
  return z.object({
    lines: z
      .array(
        z.object({
          id: z.string(),
          batchId: z.string(),
          qty: numbers.candleCount,
          unitPrice: numbers.amount,
        }),
      )
      .check(z.minLength(1, 'Tap a batch to add it to the sale.')),
    channel: z.enum(SALE_CHANNELS),
    channelLabel: createOptionalTextSchema(MAX_NAME_LENGTH),
    fees: numbers.amountOrZero,
    date: dateInputSchema,
    note: noteInputSchema,
  });
}

type SaleSchema = ReturnType<typeof createSaleSchema>;
export type SaleFormApi = UseFormReturn<z.input<SaleSchema>, unknown, z.output<SaleSchema>>;
