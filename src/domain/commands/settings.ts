import {
  entitlementSchema,
  installationSchema,
  type Entitlement,
  type Installation,
} from '../schemas/device';
import { parseRow } from '../schemas/rows';
import { settingsSchema, type Settings } from '../schemas/settings';
import { defineCommand, type Command } from './command';

export const saveSettings = defineCommand<Partial<Settings>>((tables, settings) => ({
  ...tables,
  settings: parseRow(settingsSchema, { ...tables.settings, ...settings }),
}));

export const saveEntitlement: Command<Entitlement> = (tables, entitlement) => ({
  ...tables,
  entitlement: parseRow(entitlementSchema, entitlement),
});

export const updateInstallation: Command<Installation> = (tables, fields) => ({
  ...tables,
  installation: parseRow(installationSchema, { ...tables.installation, ...fields }),
});
