import { RECORD_TABLE_NAMES, TABLE_NAMES, type TableName, type Tables } from '@/domain';
import { parseJson } from '@/lib/json';
import type { KeyValueStore } from '@/services/types';

import { findSchemaViolation, FORMAT_VERSION } from './table-validation';

/** The JSON text of each table. */
export type TableTexts = Record<TableName, string>;

/** Holds `<format version>:<revision>`, and is absent while a write is in progress. */
const REVISION_KEY = 'revision';
/** MMKV's `clearAll` leaves the first memory page readable; pages are at most 16 KiB. */
const FILLER_LENGTH = 32 * 1024;

export function readReplicaHeader(replica: KeyValueStore) {
  const match = /^(\d+):(\d+)$/.exec(replica.getString(REVISION_KEY) ?? '');
  return match ? { formatVersion: Number(match[1]), revision: Number(match[2]) } : undefined;
}

export function collectTableTexts(getText: (tableName: TableName) => string): TableTexts {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getText(name)])) as TableTexts;
}

/** Returns `undefined` unless every table is valid. */
export function parseTableTexts(texts: TableTexts): Tables | undefined {
  const tables: Partial<Record<TableName, unknown>> = {};
  for (const tableName of TABLE_NAMES) {
    tables[tableName] = parseJson(texts[tableName]);
    if (findSchemaViolation(tableName, tables[tableName])) return undefined;
  }
  return tables as Tables;
}

/** False for a new replica and for one left by an interrupted commit of empty tables. */
export function hasReplicaContent(replica: KeyValueStore): boolean {
  return (
    replica.getString(REVISION_KEY) !== undefined ||
    RECORD_TABLE_NAMES.some((tableName) => (replica.getString(tableName) ?? '[]') !== '[]')
  );
}

export function readRawReplica(replica: KeyValueStore): Record<string, string | undefined> {
  return Object.fromEntries(
    [REVISION_KEY, ...TABLE_NAMES].map((key) => [key, replica.getString(key)]),
  );
}

export function writeReplica(
  replica: KeyValueStore,
  { revision, texts }: { revision: number; texts: TableTexts },
  tableNames = TABLE_NAMES,
): void {
  replica.remove(REVISION_KEY);
  for (const tableName of tableNames) replica.set(tableName, texts[tableName]);
  replica.set(REVISION_KEY, `${FORMAT_VERSION}:${revision}`);
}

/** Empties the replica and overwrites the bytes that MMKV would leave in its file. */
export function eraseReplica(replica: KeyValueStore): void {
  replica.clearAll();
  replica.set('filler', '0'.repeat(FILLER_LENGTH));
  replica.clearAll();
}
