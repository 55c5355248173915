import { createStore } from 'zustand/vanilla';

import {
  createEmptyTables,
  DomainError,
  settingsSchema,
  type BusinessTables,
  type Command,
  type Settings,
  type TableChange,
  type Tables,
} from '@/domain';
import { logFailure } from '@/lib/logging';
import { createTaskQueue } from '@/lib/task-queue';
import type { Services, SnapshotFiles } from '@/services/types';

import { serializeBackup } from './backup-format';
import { createReplicatedStorage } from './replicated-storage';
import { assertValidChanges } from './validation';

export type RecoveryReason = 'unreadable' | 'newer_format' | 'snapshot_ahead';

interface RecordState {
  tables: Tables;
  /** While this is set, only `replaceRecords` writes to storage. */
  recoveryReason?: RecoveryReason;
}

interface RecordStoreOptions extends Pick<Services, 'createKeyValueStore' | 'clock'> {
  files: SnapshotFiles;
  generateId(): string;
  /** Each is used for a new installation when it is a valid setting. */
  deviceSettings?: Partial<Pick<Settings, 'currencySymbol' | 'weightDisplay'>>;
}

/** Loads the tables synchronously and provides the only write path to them. */
export function openRecordStore({
  createKeyValueStore,
  files,
  clock,
  generateId,
  deviceSettings,
}: RecordStoreOptions) {
  const storage = createReplicatedStorage(createKeyValueStore);
  const enqueueSnapshotTask = createTaskQueue();

  function createInitialTables(): Tables {
    const tables = createEmptyTables();
    const { currencySymbol, weightDisplay = tables.settings.weightDisplay } = deviceSettings ?? {};
    const settings = { ...tables.settings, weightDisplay };
    const localized = settingsSchema.safeParse({ ...settings, currencySymbol });
    return { ...tables, settings: localized.data ?? settings };
  }

  /** An unreadable snapshot directory must not block readable replicas. */
  function findSnapshotRevision(): number | undefined {
    try {
      return files.getSnapshotRevision();
    } catch (error) {
      logFailure('getSnapshotRevision', error);
      return undefined;
    }
  }

  function loadState(): RecordState {
    const snapshotRevision = findSnapshotRevision() ?? 0;
    const tables = createInitialTables();
    try {
      const result = storage.loadTables(snapshotRevision);
      if (result.status === 'loaded') {
        return {
          tables: result.tables,
          recoveryReason: snapshotRevision > storage.getRevision() ? 'snapshot_ahead' : undefined,
        };
      }
      if (result.status !== 'empty') return { tables, recoveryReason: result.status };
      return { tables, recoveryReason: snapshotRevision > 0 ? 'unreadable' : undefined };
    } catch (error) {
      logFailure('loadTables', error);
      return { tables, recoveryReason: 'unreadable' };
    }
  }

  const state = createStore<RecordState>(loadState);
  const getTables = () => state.getState().tables;
  const isWritable = () => state.getState().recoveryReason === undefined;

  /** Validates, commits, then publishes. A failure at any step leaves memory unchanged. */
  function commitTables(next: Tables): void {
    assertValidChanges(getTables(), next);
    storage.commitTables(next);
    state.setState({ tables: next, recoveryReason: undefined });
  }

  /** Returns the result of `command` without storing it. */
  function previewCommand<Input>(command: Command<Input>, input: NoInfer<Input>): Tables {
    return command(getTables(), input, { now: clock.getNow(), generateId });
  }

  /** Like `previewCommand`, but returns `undefined` for a DomainError. */
  function tryCommand<Input>(command: Command<Input>, input: NoInfer<Input>): Tables | undefined {
    try {
      return previewCommand(command, input);
    } catch (error) {
      if (error instanceof DomainError) return undefined;
      throw error;
    }
  }

  function executeCommand<Input>(command: Command<Input>, input: NoInfer<Input>): TableChange {
    const { tables: previous, recoveryReason } = state.getState();
    if (recoveryReason)
      throw new Error(`Commands are disabled while recoveryReason=${recoveryReason}`);
    const next = previewCommand(command, input);
    if (next !== previous) commitTables(next);
    return { previous, next };
  }

  /** Replaces everything but the entitlement in one commit, which also ends recovery. */
  function replaceRecords(tables: BusinessTables): void {
    commitTables({ ...tables, entitlement: getTables().entitlement, installation: {} });
  }

  /** Commits a new installation's empty tables, or repairs a stale replica. Runs after first render. */
  function verifyStorage(): void {
    if (!isWritable()) return;
    if (storage.getRevision() === 0) storage.commitTables(getTables());
    else storage.repairReplicas();
  }

  /** MMKV does not flush ordinary writes, so a file snapshot covers power loss. */
  function saveSnapshot(): Promise<void> {
    return enqueueSnapshotTask(async () => {
      const revision = storage.getRevision();
      if (!isWritable() || revision <= (files.getSnapshotRevision() ?? 0)) return;
      await files.writeSnapshot(revision, serializeBackup(getTables(), clock.getNow(), revision));
      storage.compactReplicas();
    });
  }

  /** The snapshot goes first, so that an interruption cannot leave it to restore deleted records. */
  function eraseRecords(): Promise<void> {
    return enqueueSnapshotTask(async () => {
      files.deleteSnapshot();
      replaceRecords(createInitialTables());
      storage.repairReplicas({ shouldErase: true });
    });
  }

  return {
    state,
    getTables,
    previewCommand,
    tryCommand,
    executeCommand,
    replaceRecords,
    verifyStorage,
    saveSnapshot,
    eraseRecords,
    hasSnapshot: () => findSnapshotRevision() !== undefined,
    reloadState: () => state.setState(loadState(), true),
    readRawData: () => JSON.stringify(storage.readRawData()),
  };
}
