import * as domain from '@/domain';

import { createDevice, FAULT_MODES } from '../../dev/testing/device';
import {
  createPouredLedger,
  createRecipeLedger,
  createSaleInput,
  DATE,
} from '../../dev/testing/ledger';
import datedStorageV1 from './fixtures/storage-v1-dated.json';
import storageV1 from './fixtures/storage-v1.json';
import { FORMAT_VERSION } from './migrations/steps';
import { REPLICA_IDS } from './replicated-storage';

const EXPENSE = { id: 'later', date: DATE, category: 'other', amount: 1 };
const OPERATIONS = {
  pour: (store) =>
    store.executeCommand(
      (tables, input, context) =>
        domain.pourBatch(tables, input, { ...context, generateId: () => 'use' }),
      { id: 'planned', actualCount: 5, wasteG: 0, pourDate: DATE },
    ),
  sale: (store) =>
    store.executeCommand(domain.saveSale, createSaleInput('sale', [['batch', 2, 1500]])),
  restore: (store) => store.replaceRecords(createRecipeLedger().tables),
  'delete all': (store) => store.eraseRecords(),
};

const checkedContents = new Set();

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

/** Returns storage whose replica `staleId`, if given, is complete but one revision behind. */
async function createInitialContents(staleId) {
  const device = createDevice();
  const store = device.openStore();
  store.replaceRecords(createPouredLedger().tables);
  await store.saveSnapshot();
  const earlierContents = createDevice(device.contents).contents;
  store.executeCommand(domain.planBatch, {
    id: 'planned',
    recipeId: 'recipe',
    plannedCount: 5,
    pourDate: DATE,
    cureDays: 0,
  });
  return staleId ? { ...device.contents, [staleId]: earlierContents[staleId] } : device.contents;
}

async function tryOperation(operation) {
  try {
    await operation();
    return true;
  } catch {
    return false;
  }
}

function readTables(contents) {
  const { tables, recoveryReason } = createDevice(contents).openStore().state.getState();
  expect(recoveryReason).toBeUndefined();
  return JSON.stringify(tables);
}

/** Interrupts the launch that follows a fault at each storage call, in each mode. */
async function assertLaunchPreservesTables(contents, expectedTables) {
  // Many faults leave identical contents, which need one check.
  if (checkedContents.has(JSON.stringify(contents))) return;
  checkedContents.add(JSON.stringify(contents));
  for (const mode of FAULT_MODES) {
    for (let callIndex = 0; ; callIndex += 1) {
      const device = createDevice(contents);
      device.injectFault(mode, callIndex);
      await tryOperation(() => device.openStore().verifyStorage());
      expect(readTables(device.contents)).toBe(expectedTables);
      if (device.hasFaulted) continue;
      expect(readTables({ 'records-a': device.contents['records-a'] })).toBe(expectedTables);
      expect(readTables({ 'records-b': device.contents['records-b'] })).toBe(expectedTables);
      break;
    }
  }
}

describe.each([undefined, 'records-a', 'records-b'])('with stale replica %s', (staleId) => {
  describe.each(Object.keys(OPERATIONS))('%s', (operationName) => {
    test.each(FAULT_MODES)('is atomic under %s at each storage call', async (mode) => {
      const contents = await createInitialContents(staleId);
      const reference = createDevice(contents);
      await OPERATIONS[operationName](reference.openStore());
      const [before, after] = [readTables(contents), readTables(reference.contents)];
      expect(after).not.toBe(before);

      let callIndex = 0;
      for (; ; callIndex += 1) {
        const device = createDevice(contents);
        const store = device.openStore();
        device.injectFault(mode, callIndex);
        const hasSucceeded = await tryOperation(() => OPERATIONS[operationName](store));
        if (!device.hasFaulted) break;

        const reopened = readTables(device.contents);
        expect([before, after]).toContain(reopened);
        await assertLaunchPreservesTables(device.contents, reopened);
        if (operationName === 'delete all') {
          const relaunched = createDevice(device.contents);
          relaunched.openStore().verifyStorage();
          expect(relaunched.contents.snapshot).toEqual(reopened === after ? {} : contents.snapshot);
        }
        if (device.isStopped) continue;

        // Deleting also reports failure when the records are gone and only the overwrite failed.
        if (hasSucceeded || operationName !== 'delete all')
          expect(reopened).toBe(hasSucceeded ? after : before);
        store.executeCommand(domain.saveExpense, EXPENSE);
        expect(JSON.parse(readTables(device.contents))).toEqual({
          ...JSON.parse(reopened),
          expenses: [EXPENSE],
          installation: { unsavedSinceDate: DATE },
        });
      }
      expect(callIndex).toBeGreaterThan(8);
    });
  });
});

test.each(FAULT_MODES)(
  'the first launch opens empty after %s at each storage call',
  async (mode) => {
    for (let callIndex = 0; ; callIndex += 1) {
      const device = createDevice();
      device.injectFault(mode, callIndex);
      await tryOperation(() => device.openStore().verifyStorage());
      await assertLaunchPreservesTables(
        device.contents,
        JSON.stringify(domain.createEmptyTables()),
      );
      if (device.hasFaulted) continue;
      expect([
        device.contents['records-a'].revision,
        device.contents['records-b'].revision,
      ]).toEqual(Array(2).fill(`${FORMAT_VERSION}:1`));
      break;
    }
  },
);

describe.each([
  ['one date', storageV1],
  ['many dates', datedStorageV1],
  ['only records-a', { 'records-a': datedStorageV1['records-a'] }],
  ['only records-b', { 'records-b': datedStorageV1['records-b'] }],
])('the migration of format 1 with %s', (_name, contents) => {
  test.each(FAULT_MODES)(
    'loses nothing under %s at each storage call, nor does the next launch',
    async (mode) => {
      const expectedTables = readTables(contents);
      let callIndex = 0;
      for (; ; callIndex += 1) {
        const device = createDevice(contents);
        device.injectFault(mode, callIndex);
        await tryOperation(() => device.openStore().verifyStorage());
        device.clearFault();
        expect(readTables(device.contents)).toBe(expectedTables);
        device.openStore().verifyStorage();
        for (const id of REPLICA_IDS)
          expect(readTables({ [id]: device.contents[id] })).toBe(expectedTables);
        if (!device.hasFaulted) break;
      }
      expect(callIndex).toBeGreaterThan(2 * domain.TABLE_NAMES.length);
    },
  );
});
