import * as z from 'zod/mini';

import type { TableName } from '@/domain';

import { assertValidTable } from '../validation';
import { format1Schema } from './format-1-schema';
import { migrateFormat1To2 } from './format-1-to-2';

/** Parsed JSON per table name, not yet validated. */
export type RawTables = Readonly<Record<string, unknown>>;

function createStep<Shape extends Record<string, z.ZodMiniType>>(
  schema: z.ZodMiniObject<Shape>,
  migrateTables: (tables: z.infer<z.ZodMiniObject<Shape>>) => RawTables,
) {
  return (raw: RawTables): RawTables => {
    for (const [tableName, tableSchema] of Object.entries(schema.shape))
      assertValidTable(tableName as TableName, tableSchema, raw[tableName]);
    return migrateTables(schema.parse(raw));
  };
}

/** Append-only. The step at index `n` reads format `n + 1` and writes the next one. */
export const MIGRATION_STEPS = [createStep(format1Schema, migrateFormat1To2)];

/** Shared by the replicas, the snapshot and backup files. */
export const FORMAT_VERSION = MIGRATION_STEPS.length + 1;
