import { randomUUID } from 'node:crypto';

import { parseBackup, serializeBackup } from '@/db/backup-format';
import { openRecordStore } from '@/db/record-store';

import { createFakeSnapshotFiles } from '../fakeSnapshotFiles';
import { createMemoryStorage } from '../memoryStorage';
import { NOW } from './ledger';

export const FAULT_MODES = ['throw', 'stop', 'stop_and_empty'];
const WRITE_METHODS = ['set', 'remove', 'clearAll', 'trim'];

/** Simulates the storage of one phone across process restarts, with an optional fault. */
export function createDevice(initialContents = {}) {
  const { contents, createKeyValueStore } = createMemoryStorage(
    JSON.parse(JSON.stringify(initialContents)),
  );
  let fault;
  const device = {
    contents,
    hasFaulted: false,
    /** A stopped process has no further effect on storage and reports nothing to the user. */
    isStopped: false,
    /** Arms a fault at the storage call with the zero-based `callIndex`, counted from now. */
    injectFault(mode, callIndex) {
      fault = { mode, remainingCalls: callIndex };
      device.hasFaulted = false;
    },
    clearFault() {
      fault = undefined;
    },
    openStore() {
      device.isStopped = false;
      return openRecordStore({
        createKeyValueStore: createInterceptedStore,
        files: createFakeSnapshotFiles(createInterceptedStore('snapshot')),
        clock: { getNow: () => new Date('2027-01-07T12:00') },
        generateId: randomUUID,
      });
    },
  };

  function interceptCall(id, method) {
    if (device.isStopped) throw new Error(`Process is stopped (id=${id}, method=${method})`);
    if (!fault || fault.remainingCalls-- > 0) return;
    const { mode } = fault;
    fault = undefined;
    device.hasFaulted = true;
    device.isStopped = mode !== 'throw';
    if (mode === 'stop_and_empty' && WRITE_METHODS.includes(method)) contents[id] = {};
    throw new Error(`Injected fault (mode=${mode}, id=${id}, method=${method})`);
  }

  function createInterceptedStore(id) {
    return Object.fromEntries(
      Object.entries(createKeyValueStore(id)).map(([method, implementation]) => [
        method,
        (...parameters) => {
          interceptCall(id, method);
          return implementation(...parameters);
        },
      ]),
    );
  }

  return device;
}

/** Returns what a backup of `tables` restores. Throws when they are invalid or inconsistent. */
export const restoreFromBackup = (tables) => parseBackup(serializeBackup(tables, NOW)).tables;
