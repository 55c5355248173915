import * as z from 'zod/mini';

import { RANGES } from '@/constants/limits';

import { amountSchema, createNumberSchema, idSchema, nameSchema } from './fields';

export const SALE_CHANNELS = ['market', 'marketplace', 'own_shop', 'wholesale', 'other'] as const;

const percentSchema = z.optional(createNumberSchema(RANGES.percent));

/** The rates prefill a sale, which then stores its own amounts. */
export const outletSchema = z.object({
  id: idSchema,
  name: nameSchema,
  channel: z.enum(SALE_CHANNELS),
  pricePercent: z.optional(createNumberSchema(RANGES.pricePercent)),
  commissionPercent: percentSchema,
  feePerCandle: z.optional(amountSchema),
  cardFeePercent: percentSchema,
  cardFeeFixed: z.optional(amountSchema),
  taxPercent: percentSchema,
  isTaxIncluded: z.optional(z.boolean()),
  archived: z.boolean(),
});

export type Outlet = z.infer<typeof outletSchema>;
export type SaleChannel = Outlet['channel'];
