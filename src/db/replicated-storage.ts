import { listChangedTableNames, TABLE_NAMES, type TableName, type Tables } from '@/domain';
import { sortByKey } from '@/lib/collections';
import { logFailure } from '@/lib/logging';
import type { KeyValueStore, Services } from '@/services/types';

import {
  eraseReplica,
  hasReplicaContent,
  readRawReplica,
  readReplicaHeader,
  readReplicaTables,
  writeReplica,
} from './replica';
import { FORMAT_VERSION } from './table-validation';

type LoadResult =
  { status: 'loaded'; tables: Tables } | { status: 'empty' | 'unreadable' | 'newer_format' };

export const REPLICA_IDS = ['records-a', 'records-b'] as const;

/**
 * Stores the tables in two MMKV instances, because one instance can reopen empty after a kill during
 * a write. Invariant: the only current replica is never written to.
 */
export function createReplicatedStorage(createKeyValueStore: Services['createKeyValueStore']) {
  let openedReplicas: KeyValueStore[] | undefined;
  let committed: { tables: Tables; revision: number } | undefined;
  let highestRevision = 0;
  /** The replicas whose tables this process has validated, compared or written. */
  const verifiedReplicas = new Set<KeyValueStore>();

  const getReplicas = () => (openedReplicas ??= REPLICA_IDS.map((id) => createKeyValueStore(id)));

  function loadTables(minRevision = 0): LoadResult {
    committed = undefined;
    verifiedReplicas.clear();
    highestRevision = Math.max(highestRevision, minRevision);
    const candidates = getReplicas().flatMap((replica) => {
      const header = readReplicaHeader(replica);
      return header ? { replica, ...header } : [];
    });
    for (const { replica, formatVersion, revision } of sortByKey(
      candidates,
      (candidate) => -candidate.revision,
    )) {
      if (formatVersion > FORMAT_VERSION) return { status: 'newer_format' };
      const tables = readReplicaTables(replica);
      if (!tables) continue;
      committed = { tables, revision };
      verifiedReplicas.add(replica);
      return { status: 'loaded', tables };
    }
    return { status: getReplicas().some(hasReplicaContent) ? 'unreadable' : 'empty' };
  }

  /** Reads each revision again, because MMKV can discard an instance's keys without notice. */
  function listReplicasStaleFirst() {
    const [reference] = verifiedReplicas;
    const states = getReplicas().map((replica) => {
      const revision = readReplicaHeader(replica)?.revision;
      highestRevision = Math.max(highestRevision, revision ?? 0);
      const isCurrent =
        reference !== undefined &&
        revision === committed?.revision &&
        (verifiedReplicas.has(replica) ||
          TABLE_NAMES.every((name) => replica.getString(name) === reference.getString(name)));
      if (isCurrent) verifiedReplicas.add(replica);
      return { replica, isCurrent };
    });
    return sortByKey(states, ({ isCurrent }) => Number(isCurrent));
  }

  /** Returns a writer that serializes each table at most once. */
  function createWriter(tables: Tables, revision: number) {
    const serialized: Partial<Record<TableName, string>> = {};
    return (replica: KeyValueStore, tableNames = TABLE_NAMES) => {
      writeReplica(
        replica,
        revision,
        tableNames.map((name) => [name, (serialized[name] ??= JSON.stringify(tables[name]))]),
      );
      verifiedReplicas.add(replica);
    };
  }

  /** Succeeds once one replica holds `tables`. After a throw, no replica holds them. */
  function commitTables(tables: Tables): void {
    const replicaStates = listReplicasStaleFirst();
    const changedTableNames = committed && listChangedTableNames(committed.tables, tables);
    const revision = highestRevision + 1;
    const writeTables = createWriter(tables, revision);
    replicaStates.forEach(({ replica, isCurrent }, index) => {
      try {
        writeTables(replica, isCurrent ? changedTableNames : TABLE_NAMES);
      } catch (error) {
        if (index === 0) throw error;
        logFailure(`Commit of revision=${revision} to the second replica`, error);
      }
    });
    committed = { tables, revision };
    highestRevision = revision;
  }

  /** Rewrites stale replicas in full. With `shouldErase`, erases and rewrites each one in turn. */
  function repairReplicas({ shouldErase = false } = {}): void {
    if (!committed) return;
    const writeTables = createWriter(committed.tables, committed.revision);
    for (const { replica, isCurrent } of listReplicasStaleFirst()) {
      if (shouldErase) eraseReplica(replica);
      if (shouldErase || !isCurrent) writeTables(replica);
    }
  }

  /** `trim` rewrites a file in place, so it runs only when both replicas are current. */
  function compactReplicas(): void {
    repairReplicas();
    for (const replica of getReplicas()) replica.trim();
  }

  return {
    loadTables,
    commitTables,
    repairReplicas,
    compactReplicas,
    getRevision: () => committed?.revision ?? 0,
    readRawData: () => getReplicas().map(readRawReplica),
  };
}
