import { listChangedTableNames, TABLE_NAMES, type Tables } from '@/domain';
import { sortByKey } from '@/lib/collections';
import { stringifyUpdate } from '@/lib/json';
import { logFailure } from '@/lib/logging';
import type { KeyValueStore, Services } from '@/services/types';

import { FORMAT_VERSION } from './migrations/steps';
import {
  collectTableTexts,
  eraseReplica,
  hasReplicaContent,
  readRawReplica,
  readReplicaHeader,
  writeReplica,
  type ReplicaContent,
} from './replica';
import { selectReplicas, type SelectionStatus } from './replica-selection';

interface LoadResult {
  status: SelectionStatus | 'empty';
  tables?: Tables;
  conflictingTables?: Tables;
}

export const REPLICA_IDS = ['records-a', 'records-b'] as const;

/**
 * Stores the tables in two MMKV instances, because one instance can reopen empty after a kill during
 * a write. Invariant: the only current replica is never written to.
 */
export function createReplicatedStorage(createKeyValueStore: Services['createKeyValueStore']) {
  let openedReplicas: KeyValueStore[] | undefined;
  let committed: ReplicaContent | undefined;
  let highestRevision = 0;
  /** The replicas whose tables this process has validated or compared with `committed`. */
  const verifiedReplicas = new Set<KeyValueStore>();

  const getReplicas = () => (openedReplicas ??= REPLICA_IDS.map((id) => createKeyValueStore(id)));

  function loadTables(minRevision = 0): LoadResult {
    committed = undefined;
    verifiedReplicas.clear();
    highestRevision = Math.max(highestRevision, minRevision);
    const {
      status,
      contents: [content, conflicting],
    } = selectReplicas(getReplicas());
    if (content) {
      committed = content;
      verifiedReplicas.add(content.replica);
    }
    const isEmpty = status === 'unreadable' && !getReplicas().some(hasReplicaContent);
    return {
      status: isEmpty ? 'empty' : status,
      tables: content?.tables,
      conflictingTables: conflicting?.tables,
    };
  }

  /** Reads the revision again, because MMKV can discard an instance's keys without notice. */
  function isReplicaCurrent(replica: KeyValueStore): boolean {
    const revision = readReplicaHeader(replica)?.revision;
    highestRevision = Math.max(highestRevision, revision ?? 0);
    if (!committed || revision !== committed.revision) return false;
    const { texts } = committed;
    const hasEqualTables =
      verifiedReplicas.has(replica) ||
      TABLE_NAMES.every((name) => (replica.getString(name) ?? '') === texts[name]);
    if (hasEqualTables) verifiedReplicas.add(replica);
    return hasEqualTables;
  }

  function listReplicasStaleFirst() {
    const states = getReplicas().map((replica) => ({
      replica,
      isCurrent: isReplicaCurrent(replica),
    }));
    return sortByKey(states, ({ isCurrent }) => Number(isCurrent));
  }

  /** Succeeds once one replica holds `tables`. After a throw, no replica holds them. */
  function commitTables(tables: Tables): void {
    const replicaStates = listReplicasStaleFirst();
    const base = committed?.isExact ? committed : undefined;
    const changedTableNames = base && listChangedTableNames(base.tables, tables);
    const revision = highestRevision + 1;
    const texts = collectTableTexts((name) =>
      stringifyUpdate(tables[name], base?.tables[name], base?.texts[name]),
    );
    replicaStates.forEach(({ replica, isCurrent }, index) => {
      try {
        writeReplica(replica, { revision, texts }, isCurrent ? changedTableNames : TABLE_NAMES);
      } catch (error) {
        if (index === 0) throw error;
        logFailure(`Commit of revision=${revision} to the second replica`, error);
      }
    });
    committed = { tables, texts, revision, formatVersion: FORMAT_VERSION, isExact: true };
    highestRevision = revision;
  }

  /** Rewrites stale replicas in full. With `shouldErase`, erases and rewrites each one in turn. */
  function repairReplicas({ shouldErase = false } = {}): void {
    if (committed?.isExact === false) commitTables(committed.tables);
    if (!committed) return;
    for (const { replica, isCurrent } of listReplicasStaleFirst()) {
      if (shouldErase) eraseReplica(replica);
      if (shouldErase || !isCurrent) writeReplica(replica, committed);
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
