import * as z from 'zod/mini';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import {
  findIntegrityViolation,
  RECORD_TABLE_NAMES,
  type BusinessTables,
  type IntegrityViolation,
} from '@/domain';
import { parseJson } from '@/lib/json';
import type { PickedFile } from '@/services/types';

import {
  findSchemaViolation,
  FORMAT_VERSION,
  getTableSchema,
  type SchemaViolation,
} from './table-validation';

const FORMAT_NAME = 'pourbook-backup';
const BACKUP_TABLE_NAMES = [...RECORD_TABLE_NAMES, 'settings'] as const;

const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.catch(z.int(), 0),
});
const bodySchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: z.iso.datetime({ offset: true }),
  tables: z.record(z.string(), z.unknown()),
});

export interface Backup {
  createdAt: string;
  tables: BusinessTables;
}

export type BackupErrorCode =
  | 'oversized'
  | 'empty'
  | 'truncated'
  | 'foreign'
  | 'newer_format'
  | 'invalid_value'
  | IntegrityViolation['code'];

export class BackupError extends Error {
  override readonly name = 'BackupError';
  readonly code: BackupErrorCode;
  readonly location: Partial<SchemaViolation>;

  constructor(code: BackupErrorCode, location: Partial<SchemaViolation> = {}) {
    super(`Backup rejected (code=${code}, location=${JSON.stringify(location)})`);
    this.code = code;
    this.location = location;
  }
}

function collectBackupTables(getTable: (name: keyof BusinessTables) => unknown) {
  return Object.fromEntries(
    BACKUP_TABLE_NAMES.map((name) => [name, getTable(name)]),
  ) as BusinessTables;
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
    tables: collectBackupTables((name) => tables[name]),
  });
}

/** Validates the whole text, including references and stored totals, or throws BackupError. */
export function parseBackup(text: string): Backup {
  const trimmed = text.trim();
  if (trimmed === '') throw new BackupError('empty');
  const json = parseJson(trimmed);
  if (json === undefined && trimmed.includes(`"${FORMAT_NAME}"`))
    throw new BackupError('truncated');

  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BackupError('foreign');
  if (header.data.formatVersion > FORMAT_VERSION) throw new BackupError('newer_format');

  const body = bodySchema.safeParse(json);
  if (!body.success)
    throw new BackupError('invalid_value', { field: body.error.issues[0]?.path.join('.') });
  // Parsing drops unknown keys, which a later format version could give a meaning.
  const tables = collectBackupTables((name) => {
    const table = body.data.tables[name];
    const result = getTableSchema(name).safeParse(table);
    if (!result.success) throw new BackupError('invalid_value', findSchemaViolation(name, table));
    return result.data;
  });
  const violation = findIntegrityViolation(tables);
  if (violation) throw new BackupError(violation.code, violation);
  return { createdAt: body.data.createdAt, tables };
}

/** Rejects an oversized file before reading it. */
export async function readBackupFile(file: PickedFile): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new BackupError('oversized');
  return parseBackup(await file.readText());
}
