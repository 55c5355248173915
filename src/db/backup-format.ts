import { stringify } from 'safe-stable-stringify';
import * as z from 'zod/mini';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import type { BusinessTables } from '@/domain';
import { parseJson } from '@/lib/json';
import { yieldToEventLoop } from '@/lib/task-queue';
import type { PickedFile } from '@/services/types';

import { collectBusinessTables, decodeTables, type DecodedTables } from './decode-tables';
import { FormatError } from './format-error';
import { FORMAT_VERSION } from './migrations/steps';
import { selectReplicas } from './replica-selection';
import { REPLICA_IDS } from './replicated-storage';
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

/** What the recovery screen shares: the keys and values of each replica. */
const rawDataSchema = z.array(z.record(z.string(), z.string())).check(z.length(REPLICA_IDS.length));

type DigestFunction = (text: string) => Promise<string>;

export interface Backup extends DecodedTables {
  /** Absent for raw data. */
  createdAt?: string;
  /** True when the file's checksum does not match its tables. */
  isModified?: boolean;
}

function createBackupJson(tables: BusinessTables, createdAt: Date) {
  return {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt: createdAt.toISOString(),
    tables: collectBusinessTables((name) => tables[name]),
  };
}

/** Sorts keys, so that no reformatting of the file alters the result. */
function calculateChecksum(tables: unknown, calculateDigest: DigestFunction): Promise<string> {
  return calculateDigest(stringify(tables) ?? '');
}

/** `revision` is given for the snapshot only. */
export function serializeBackup(
  tables: BusinessTables,
  createdAt: Date,
  revision?: number,
): string {
  return JSON.stringify({ ...createBackupJson(tables, createdAt), revision });
}

/** Returns a backup with a checksum. Throws FormatError when `readBackupFile` would reject its size. */
export async function createBackupText(
  tables: BusinessTables,
  createdAt: Date,
  calculateDigest: DigestFunction,
): Promise<string> {
  const json = createBackupJson(tables, createdAt);
  const text = JSON.stringify({
    ...json,
    checksum: await calculateChecksum(json.tables, calculateDigest),
  });
  if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) throw new FormatError('oversized');
  return text;
}

function parseBackupJson(text: string): unknown {
  const trimmed = text.trim();
  if (trimmed === '') throw new FormatError('empty');
  const json = parseJson(trimmed);
  if (json === undefined && trimmed.includes(`"${FORMAT_NAME}"`))
    throw new FormatError('truncated');
  return json;
}

function decodeRawData(replicas: z.infer<typeof rawDataSchema>): Backup {
  const {
    status,
    contents: [content],
  } = selectReplicas(replicas.map((values) => ({ getString: (key: string) => values[key] })));
  if (!content) throw new FormatError(status === 'newer_format' ? status : 'unreadable_raw_data');
  return { tables: content.tables, stockChanges: content.tables.installation.stockChanges ?? [] };
}

function decodeBackup(json: unknown): Backup {
  if (z.validate(rawDataSchema, json)) return decodeRawData(json);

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

/** Decodes the whole text, or throws FormatError. */
export function parseBackup(text: string): Backup {
  return decodeBackup(parseBackupJson(text));
}

/** Rejects an oversized file before reading it. */
export async function readBackupFile(
  file: PickedFile,
  calculateDigest: DigestFunction,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTES) throw new FormatError('oversized');
  const json = parseBackupJson(await file.readText());
  await yieldToEventLoop();
  const backup = decodeBackup(json);
  await yieldToEventLoop();
  const { checksum, tables } = json as { checksum?: unknown; tables?: unknown };
  const isModified =
    checksum !== undefined && checksum !== (await calculateChecksum(tables, calculateDigest));
  return { ...backup, isModified };
}
