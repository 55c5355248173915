import { parseRow } from '../rows';
import type { Command } from '../tables';
import { settingsSchema, type Settings } from './schema';

export const saveSettings: Command<Settings> = (tables, settings) => ({
  ...tables,
  settings: parseRow(settingsSchema, settings),
});
