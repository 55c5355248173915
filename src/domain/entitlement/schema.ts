import * as z from 'zod/mini';

export const entitlementSchema = z.object({
  isPro: z.boolean(),
  productId: z.optional(z.string()),
  lastCheckedAt: z.optional(z.iso.datetime()),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
