import * as z from 'zod/mini';

import { idSchema, nameSchema } from './fields';

export const SALE_CHANNELS = ['market', 'marketplace', 'own_shop', 'wholesale', 'other'] as const;

export const outletSchema = z.object({
  id: idSchema,
  name: nameSchema,
  channel: z.enum(SALE_CHANNELS),
  archived: z.boolean(),
});

export type Outlet = z.infer<typeof outletSchema>;
export type SaleChannel = Outlet['channel'];
