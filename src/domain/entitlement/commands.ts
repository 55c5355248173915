import { parseRow } from '../rows';
import type { Command } from '../tables';
import { entitlementSchema, type Entitlement } from './schema';

export const saveEntitlement: Command<Entitlement> = (tables, entitlement) => ({
  ...tables,
  entitlement: parseRow(entitlementSchema, entitlement),
});
