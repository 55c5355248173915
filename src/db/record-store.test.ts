import * as domain from '@/domain';

import { createDevice } from '../../dev/testing/device';
import { createPouredLedger, createSaleInput, DATE } from '../../dev/testing/ledger';
import { parseBackup } from './backup-format';
import { REPLICA_IDS } from './replicated-storage';

const EXPENSE = { id: 'expense', date: DATE, category: 'other', amount: 1 };

function createPopulatedDevice() {
  const device = createDevice();
  const store = device.openStore();
  store.replaceRecords(createPouredLedger().tables);
  return { device, store };
}

async function assertRecoveryWritesNothing(device, expectedReason) {
  const store = device.openStore();
  const storedContents = JSON.stringify(device.contents);
  expect(store.state.getState().recoveryReason).toBe(expectedReason);
  store.verifyStorage();
  await store.saveSnapshot();
  expect(() => store.executeCommand(domain.saveExpense, EXPENSE)).toThrow('recoveryReason');
  expect(JSON.stringify(device.contents)).toBe(storedContents);
  return store;
}

test.each(REPLICA_IDS)('a corrupt table in %s is repaired by the next commit', (id) => {
  const { device } = createPopulatedDevice();
  device.contents[id].batches = '[{"id":1}]';
  device.openStore().executeCommand(domain.saveExpense, EXPENSE);
  expect(device.contents['records-a']).toEqual(device.contents['records-b']);
  expect(device.openStore().getTables().batches).toHaveLength(1);
});

test.each([
  ['unreadable', { sales: '[{' }],
  ['unreadable', { revision: 'garbage' }],
  ['newer_format', { revision: '3:7' }],
])('%s data (%j) is kept until the records are replaced', async (reason, corruptValues) => {
  const { device } = createPopulatedDevice();
  for (const id of REPLICA_IDS) Object.assign(device.contents[id], corruptValues);
  const store = await assertRecoveryWritesNothing(device, reason);
  expect(store.readRawData()).toContain('Lavender Tin');
  store.replaceRecords(domain.createEmptyTables());
  expect(device.openStore().state.getState()).toEqual({ tables: domain.createEmptyTables() });
});

test('empty replicas beside a snapshot are not a first launch', async () => {
  const { device, store } = createPopulatedDevice();
  await store.saveSnapshot();
  for (const id of REPLICA_IDS) device.contents[id] = {};
  expect((await assertRecoveryWritesNothing(device, 'unreadable')).hasSnapshot()).toBe(true);
});

test('a snapshot ahead of the replicas is offered, and the next revision exceeds it', async () => {
  const { device, store } = createPopulatedDevice();
  const earlierContents = createDevice(device.contents).contents;
  store.executeCommand(domain.saveExpense, EXPENSE);
  await store.saveSnapshot();
  for (const id of REPLICA_IDS) device.contents[id] = earlierContents[id];
  const reopened = await assertRecoveryWritesNothing(device, 'snapshot_ahead');
  reopened.replaceRecords(reopened.getTables());
  expect(device.contents['records-a'].revision).toBe('2:3');
  expect(device.openStore().state.getState().recoveryReason).toBeUndefined();
});

test('erasing waits for a pending snapshot, removes every record and keeps the entitlement', async () => {
  const { device, store } = createPopulatedDevice();
  store.executeCommand(domain.saveEntitlement, { isPro: true });
  await Promise.all([store.saveSnapshot(), store.eraseRecords()]);
  expect(JSON.stringify(device.contents)).not.toMatch(/Lavender|filler/);
  expect(device.openStore().getTables()).toEqual({
    ...domain.createEmptyTables(),
    entitlement: { isPro: true },
  });
});

test('a command that returns an invalid row is not committed', () => {
  const { device, store } = createPopulatedDevice();
  const addInvalidExpense = (tables) => ({ ...tables, expenses: [{ ...EXPENSE, amount: 0.5 }] });
  expect(() => store.executeCommand(addInvalidExpense, undefined)).toThrow('tableName=expenses');
  expect([store.getTables().expenses, device.openStore().getTables().expenses]).toEqual([[], []]);
});

test('undo is refused after a later change', () => {
  const { store } = createPopulatedDevice();
  const change = store.executeCommand(domain.removeMovement, { id: 'purchase' });
  store.executeCommand(domain.saveExpense, EXPENSE);
  expect(() => store.executeCommand(domain.revertChange, change)).toThrow('tableName=expenses');
});

describe.each(REPLICA_IDS)('with %s altered', (id) => {
  async function createAlteredDevice(alterSales) {
    const { device, store } = createPopulatedDevice();
    store.executeCommand(domain.saveSale, createSaleInput('sale', [['batch', 2, 1500]]));
    await store.saveSnapshot();
    device.contents[id].sales = alterSales(device.contents[id].sales);
    return { device, expectedTables: store.getTables() };
  }

  test.each([
    ['a missing reference', (text) => text.replace('"batch"', '"botch"')],
    ['no sales', () => '[]'],
  ])('to have %s, the intact copy is loaded and kept', async (_name, alterSales) => {
    const { device, expectedTables } = await createAlteredDevice(alterSales);
    device.openStore().verifyStorage();
    expect(
      createDevice({ [id]: device.contents[id] })
        .openStore()
        .getTables(),
    ).toEqual(expectedTables);
  });

  test('to another plausible price, both copies are offered', async () => {
    const { device } = await createAlteredDevice((text) => text.replace('1500', '1600'));
    const { tables, conflictingTables } = (
      await assertRecoveryWritesNothing(device, 'conflict')
    ).state.getState();
    expect(
      [tables, conflictingTables].map(({ sales }) => sales[0].lines[0].unitPrice).sort(),
    ).toEqual([1500, 1600]);
  });
});

test('an older replica does not silently replace a damaged newer one', async () => {
  const { device, store } = createPopulatedDevice();
  const olderReplica = { ...device.contents['records-b'] };
  store.executeCommand(domain.saveExpense, EXPENSE);
  device.contents['records-b'] = olderReplica;
  device.contents['records-a'].batches = '[{';
  const reopened = await assertRecoveryWritesNothing(device, 'replica_ahead');
  expect(parseBackup(reopened.readRawData()).tables).toMatchObject({
    batches: [{ id: 'batch' }],
    expenses: [],
  });
});

test.each(['entitlement', 'installation'])(
  'an unreadable %s does not keep the records from opening',
  (name) => {
    const { device, store } = createPopulatedDevice();
    for (const id of REPLICA_IDS) device.contents[id][name] = '{';
    const reopened = device.openStore();
    reopened.verifyStorage();
    expect(reopened.state.getState()).toEqual({ tables: store.getTables() });
    expect(JSON.parse(device.contents['records-b'][name])).toEqual(store.getTables()[name]);
  },
);

test('a corrupt snapshot of the current revision is replaced', async () => {
  const { device, store } = createPopulatedDevice();
  await store.saveSnapshot();
  const expected = device.contents.snapshot.snapshot;
  device.contents.snapshot.snapshot = expected.slice(0, 100);
  await device.openStore().saveSnapshot();
  expect(device.contents.snapshot.snapshot).toBe(expected);
});

test('only a change to the records starts the count of days without a backup', () => {
  const { store } = createPopulatedDevice();
  store.executeCommand(domain.saveEntitlement, { isPro: true });
  expect(store.getTables().installation).toEqual({});
  store.executeCommand(domain.saveExpense, EXPENSE);
  expect(store.getTables().installation).toEqual({ unsavedSinceDate: DATE });
});
