import * as z from 'zod/mini';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import type { BusinessTables } from '@/domain';
import { parseJson } from '@/lib/json';
import type { PickedFile } from '@/services/types';

import { collectBusinessTables, decodeTables, type DecodedTables } from './decode-tables';
import { FormatError } from './format-error';
import { FORMAT_VERSION } from './migrations/steps';
import { getTableSchema } from './validation';

const FORMAT_NAME = 'pourbook-backup';

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.catch(z.int(), 0),
});
const bodySchema = z.object({
  createdAt: z.iso.datetime({ offset: true }),
  tables: z.record(z.string(), z.unknown()),
});

export interface Backup extends DecodedTables {
  createdAt: string;
}

/** `revision` is given for the snapshot only. */
export function serializeBackup(
  tables: BusinessTables,
  createdAt: Date,
  revision?: number,
): string {
  return JSON.stringify({
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: createdAt.toISOString(),
    revision,
    tables: collectBusinessTables((name) => tables[name]),
  });
}

/** Decodes the whole text, or throws FormatError. */
export function parseBackup(text: string): Backup {
  const trimmed = text.trim();
  if (trimmed === '') throw new FormatError('empty');
  const json = parseJson(trimmed);
  if (json === undefined && trimmed.includes(`"${FORMAT_NAME}"`))
    throw new FormatError('truncated');

  const header = headerSchema.safeParse(json).data;
  if (!header) throw new FormatError('unrecognized_format');
  if (header.formatVersion > FORMAT_VERSION) throw new FormatError('newer_format');
  const body = bodySchema.safeParse(json).data;
  if (!body) throw new FormatError('invalid_value');

  const { tables, stockChanges } = decodeTables(header.formatVersion, body.tables);
  return {
    createdAt: body.createdAt,
    // Parsing drops unknown keys, which a later format version could give a meaning.
    tables: collectBusinessTables((name) => getTableSchema(name).parse(tables[name])),
    stockChanges,
  };
}

/** Rejects an oversized file before reading it. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new FormatError('oversized');
  return parseBackup(await file.readText());
}
