import * as z from 'zod/mini';

import { computedQuantitySchema, idSchema } from './fields';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.optional(z.string()),
  lastCheckedAt: z.optional(z.iso.datetime()),
});

/** A material whose amount on hand differs from the one stored by an earlier format. */
const stockChangeSchema = z.object({
  materialId: idSchema,
  previousOnHand: computedQuantitySchema,
  onHand: computedQuantitySchema,
});

export const installationSchema = z.object({
  /** Kept from a migration until the maker has seen them. */
  stockChanges: z.optional(z.array(stockChangeSchema)),
});

export type Installation = z.infer<typeof installationSchema>;
export type StockChange = z.infer<typeof stockChangeSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
