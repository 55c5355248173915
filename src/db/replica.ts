import * as z from 'zod/mini';

import {
  createEmptyTables,
  RECORD_TABLE_NAMES,
  TABLE_NAMES,
  type DeviceTables,
  type TableName,
  type Tables,
} from '@/domain';
import { parseJson } from '@/lib/json';
import type { KeyValueStore } from '@/services/types';

import { decodeTables } from './decode-tables';
import { FormatError } from './format-error';
import { FORMAT_VERSION } from './migrations/steps';
import { getTableSchema } from './validation';

/** The JSON text of each table. */
export type TableTexts = Record<TableName, string>;

/** Holds `<format version>:<revision>`, and is absent while a write is in progress. */
const REVISION_KEY = 'revision';
/** MMKV's `clearAll` leaves the first memory page readable; pages are at most 16 KiB. */
const FILLER_LENGTH = 32 * 1024;

export interface ReplicaHeader {
  formatVersion: number;
  revision: number;
}

export interface ReplicaContent extends ReplicaHeader {
  tables: Tables;
  texts: TableTexts;
  /** False when decoding changed anything, as a migration does, so that `texts` must be rewritten. */
  isExact: boolean;
}

export function readReplicaHeader(
  replica: Pick<KeyValueStore, 'getString'>,
): ReplicaHeader | undefined {
  const match = /^(\d+):(\d+)$/.exec(replica.getString(REVISION_KEY) ?? '');
  return match ? { formatVersion: Number(match[1]), revision: Number(match[2]) } : undefined;
}

export function collectTableTexts(getText: (tableName: TableName) => string): TableTexts {
  return Object.fromEntries(TABLE_NAMES.map((name) => [name, getText(name)])) as TableTexts;
}

export function readTableTexts(replica: Pick<KeyValueStore, 'getString'>): TableTexts {
  return collectTableTexts((name) => replica.getString(name) ?? '');
}

/** Returns `undefined` unless the records are valid. An invalid device table is reset. */
export function decodeReplica(
  header: ReplicaHeader,
  texts: TableTexts,
): ReplicaContent | undefined {
  const raw = Object.fromEntries(TABLE_NAMES.map((name) => [name, parseJson(texts[name])]));
  const readDeviceTable = <Name extends keyof DeviceTables>(name: Name) =>
    z.validate(getTableSchema(name), raw[name])
      ? (raw[name] as Tables[Name])
      : createEmptyTables()[name];
  try {
    const { tables: businessTables, stockChanges } = decodeTables(header.formatVersion, raw);
    const installation = readDeviceTable('installation');
    const tables = {
      ...businessTables,
      entitlement: readDeviceTable('entitlement'),
      installation: stockChanges.length > 0 ? { ...installation, stockChanges } : installation,
    };
    return {
      ...header,
      tables,
      texts,
      isExact: TABLE_NAMES.every((name) => tables[name] === raw[name]),
    };
  } catch (error) {
    if (error instanceof FormatError) return undefined;
    throw error;
  }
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
