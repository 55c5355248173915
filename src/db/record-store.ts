import { createStore } from 'zustand/vanilla';

import {
  createEmptyTables,
  DomainError,
  findChangedBusinessTable,
  hasRecords,
  settingsSchema,
  type BusinessTables,
  type Command,
  type Settings,
  type TableChange,
  type Tables,
} from '@/domain';
import { toIsoDate } from '@/lib/calendar';
import { logFailure } from '@/lib/logging';
import { createTaskQueue } from '@/lib/task-queue';
import type { Services, SnapshotFiles } from '@/services/types';

import { serializeBackup } from './backup-format';
import type { SelectionStatus } from './replica-selection';
import { createReplicatedStorage } from './replicated-storage';
import { assertValidChanges } from './validation';

export type RecoveryReason = Exclude<SelectionStatus, 'loaded'> | 'snapshot_ahead';

interface RecordState {
  tables: Tables;
  /** While this is set, only `replaceRecords` writes to storage. */
  recoveryReason?: RecoveryReason;
  /** The other copy, while `recoveryReason` is `conflict`. */
  conflictingTables?: Tables;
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
  let savedSnapshotRevision = 0;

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
    try {
      const {
        status,
        tables = createInitialTables(),
        conflictingTables,
      } = storage.loadTables(snapshotRevision);
      if (status !== 'loaded' && status !== 'empty')
        return { tables, conflictingTables, recoveryReason: status };
      if (snapshotRevision <= storage.getRevision()) return { tables, recoveryReason: undefined };
      return { tables, recoveryReason: status === 'empty' ? 'unreadable' : 'snapshot_ahead' };
    } catch (error) {
      logFailure('loadTables', error);
      return { tables: createInitialTables(), recoveryReason: 'unreadable' };
    }
  }

  const state = createStore<RecordState>(loadState);
  const getTables = () => state.getState().tables;
  const isWritable = () => state.getState().recoveryReason === undefined;

  /** Validates, commits, then publishes. A failure at any step leaves memory unchanged. */
  function commitTables(next: Tables): void {
    assertValidChanges(getTables(), next);
    storage.commitTables(next);
    state.setState({ tables: next }, true);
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

  function trackUnsavedChanges(previous: Tables, next: Tables): Tables {
    const { installation } = next;
    if (installation.unsavedSinceDate || !findChangedBusinessTable(previous, next)) return next;
    return {
      ...next,
      installation: { ...installation, unsavedSinceDate: toIsoDate(clock.getNow()) },
    };
  }

  function executeCommand<Input>(command: Command<Input>, input: NoInfer<Input>): TableChange {
    const { tables: previous, recoveryReason } = state.getState();
    if (recoveryReason)
      throw new Error(`Commands are disabled while recoveryReason=${recoveryReason}`);
    const next = previewCommand(command, input);
    if (next !== previous) commitTables(trackUnsavedChanges(previous, next));
    return { previous, next };
  }

  /** Replaces everything but the entitlement in one commit, which also ends recovery. */
  function replaceRecords(tables: BusinessTables, installation = getTables().installation): void {
    commitTables({ ...tables, entitlement: getTables().entitlement, installation });
  }

  /** Commits a new installation's empty tables, or repairs a stale replica. Runs after first render. */
  function verifyStorage(): void {
    if (!isWritable()) return;
    if (storage.getRevision() === 0) storage.commitTables(getTables());
    else storage.repairReplicas();
    // Completes an interrupted `eraseRecords`.
    if (!hasRecords(getTables())) files.deleteSnapshot();
  }

  /** MMKV does not flush ordinary writes, so a file snapshot covers power loss. */
  function saveSnapshot(): Promise<void> {
    return enqueueSnapshotTask(async () => {
      const revision = storage.getRevision();
      if (!isWritable() || revision <= savedSnapshotRevision) return;
      // A snapshot that an earlier process wrote may have been corrupted since, so it is replaced.
      if (revision === files.getSnapshotRevision()) files.deleteSnapshot();
      await files.writeSnapshot(revision, serializeBackup(getTables(), clock.getNow(), revision));
      savedSnapshotRevision = revision;
      storage.compactReplicas();
    });
  }

  /** The snapshot is kept until the records are gone, so that a failed commit leaves them protected. */
  function eraseRecords(): Promise<void> {
    return enqueueSnapshotTask(async () => {
      replaceRecords(createInitialTables(), {});
      files.deleteSnapshot();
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
