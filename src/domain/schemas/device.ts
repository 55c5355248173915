import * as z from 'zod/mini';

import { computedQuantitySchema, dateSchema, idSchema } from './fields';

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
  /** The date of the last backup that is known to have been saved. */
  lastBackupDate: z.optional(dateSchema),
  /** The date of the first change since that backup, or of the last dismissal of the notice about it. */
  unsavedSinceDate: z.optional(dateSchema),
});

export type Installation = z.infer<typeof installationSchema>;
export type StockChange = z.infer<typeof stockChangeSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
