// The fixtures are data written by released formats. They are never edited or regenerated.
import * as domain from '@/domain';

import { createDevice } from '../../../dev/testing/device';
import { createLedger, DATE, JANUARY } from '../../../dev/testing/ledger';
import { parseBackup, serializeBackup } from '../backup-format';
import { decodeTables } from '../decode-tables';
import datedBackupV1 from '../fixtures/backup-v1-dated.json';
import backupV1 from '../fixtures/backup-v1.json';
import datedStorageV1 from '../fixtures/storage-v1-dated.json';
import storageV1 from '../fixtures/storage-v1.json';
import { REPLICA_IDS } from '../replicated-storage';
import { FORMAT_VERSION } from './steps';

const omitFields = (rows, ...fields) =>
  rows.map((row) =>
    Object.fromEntries(Object.entries(row).filter(([field]) => !fields.includes(field))),
  );

function assertRecordsIntact(tables, format1) {
  expect(tables).toMatchObject({
    materials: omitFields(format1.materials, 'onHand', 'avgUnitCost'),
    recipes: omitFields(format1.recipes, 'fragranceMaterialId'),
    batches: omitFields(format1.batches, 'recipeSnapshot'),
    sales: omitFields(format1.sales, 'channelLabel'),
    expenses: omitFields(format1.expenses, 'recurrence'),
    reminders: format1.reminders,
    settings: format1.settings,
    movements: format1.movements.flatMap((movement) => {
      if (movement.type === 'purchase') return movement;
      return 'countedQuantity' in movement
        ? omitFields([movement], 'type', 'quantity', 'totalCost', 'reason')
        : omitFields([movement], 'totalCost');
    }),
  });
  expect(tables.recipes.map(({ fragrances }) => fragrances[0]?.materialId)).toEqual(
    format1.recipes.map(({ fragranceMaterialId }) => fragranceMaterialId),
  );
  for (const { id } of format1.batches) {
    expect(domain.listBatchCostLines(tables, id)).toEqual(
      format1.movements
        .filter(({ type, batchId }) => type === 'batch_use' && batchId === id)
        .map(({ materialId, quantity, totalCost }) => ({
          materialId,
          quantity: -quantity,
          cost: totalCost,
        })),
    );
  }
}

describe.each([
  ['one date', storageV1, backupV1],
  ['many dates', datedStorageV1, datedBackupV1],
])('format 1 with %s', (_name, storage, backup) => {
  test.each([true, false])('survives open, save and reopen (verified first: %s)', (isVerified) => {
    const device = createDevice(storage);
    const store = device.openStore();
    expect(store.state.getState()).toMatchObject({
      recoveryReason: undefined,
      tables: { entitlement: { isPro: true } },
    });
    assertRecordsIntact(store.getTables(), backup.tables);
    if (isVerified) store.verifyStorage();
    store.executeCommand(domain.saveEntitlement, { isPro: false });
    for (const id of REPLICA_IDS) {
      expect(device.contents[id].revision).toMatch(new RegExp(`^${FORMAT_VERSION}:`));
      expect(
        createDevice({ [id]: device.contents[id] })
          .openStore()
          .getTables(),
      ).toEqual(store.getTables());
    }
  });

  test('is restored from its backup, and again from a new backup of that', () => {
    const device = createDevice();
    device.openStore().replaceRecords(parseBackup(JSON.stringify(backup)).tables);
    assertRecordsIntact(
      parseBackup(serializeBackup(device.openStore().getTables(), new Date())).tables,
      backup.tables,
    );
  });
});

test('records that were entered in date order keep their profit', () => {
  expect(
    domain.calculateProfit(createDevice(storageV1).openStore().getTables(), JANUARY),
  ).toMatchObject({
    revenue: 7200,
    fees: 187,
    costOfGoodsSold: 1762,
    expenses: 4000,
    profit: 1251,
    stockLosses: 1087,
  });
});

test('a format 1 snapshot opens whole', () => {
  assertRecordsIntact(
    parseBackup(datedStorageV1.snapshot.snapshot.split('\n')[1]).tables,
    datedBackupV1.tables,
  );
});

describe('format 1 records that were entered out of order', () => {
  function createMigratedLedger() {
    const ledger = createLedger();
    ledger.tables = createDevice(datedStorageV1).openStore().getTables();
    return ledger;
  }

  test('are replayed by date, with the changed amounts listed and the estimate unchanged', () => {
    const ledger = createMigratedLedger();
    const expected = [
      { materialId: 'late-purchase-jar', previousOnHand: 93, onHand: 69 },
      { materialId: 'late-pour-jar', previousOnHand: 24, onHand: 36 },
    ];
    expect(ledger.tables.installation.stockChanges).toEqual(expected);
    expect(parseBackup(JSON.stringify(datedBackupV1)).stockChanges).toEqual(expected);
    expect(ledger.getRow('materials', 'tin').avgUnitCost).toBe(200);
    // 3 jars at 2.00, 15 ml at 0.009215 and 2 candles at 2.21.
    expect(ledger.getProfit()).toMatchObject({ profit: 26851, stockLosses: 600 + 14 + 442 });
  });

  test('keep a declined cost through later records, until the pour is corrected', () => {
    const ledger = createMigratedLedger();
    ledger.buyStock('coconut', 1000, 5000, DATE, { id: 'later' });
    ledger.runCommand(domain.saveAdjustment, {
      id: 'earlier',
      materialId: 'coconut',
      quantity: -10,
      reason: 'damage',
      date: '2026-11-04',
    });
    expect(ledger.getRow('batches', 'declined').unitCost).toBe(883);
    ledger.runCommand(domain.correctPour, ledger.getRow('batches', 'declined'));
    expect(ledger.getRow('batches', 'declined').unitCost).toBe(88);
  });

  test('stay editable where they break the input checks', () => {
    const ledger = createMigratedLedger();
    const errorCodes = [
      [domain.saveMaterial, { ...ledger.getRow('materials', 'soy-duplicate'), reorderLevel: 5 }],
      [domain.saveRecipe, { ...ledger.getRow('recipes', 'fig-duplicate'), defaultPrice: 5 }],
      [domain.saveSale, { ...ledger.getRow('sales', 'before-pour'), fees: 5 }],
      [domain.savePurchase, { ...ledger.getRow('movements', 'future-purchase'), totalCost: 5 }],
      [domain.correctPour, { ...ledger.getRow('batches', 'future'), actualCount: 6 }],
      [domain.correctPour, { ...ledger.getRow('batches', 'late'), actualCount: 11 }],
    ].map(([command, input]) => ledger.getErrorCode(command, input));
    expect(errorCodes).toEqual(Array(6).fill(undefined));
  });

  test('gain one outlet per label and channel, and one record per series', () => {
    const { tables } = createMigratedLedger();
    expect(
      tables.sales.map(({ outletId }) => domain.findRow(tables, 'outlets', outletId)?.name),
    ).toEqual(['Riverside', 'Riverside', 'Riverside (Wholesale)', 'Etsy', undefined, undefined]);
    expect(tables.outlets).toHaveLength(3);
    expect(tables.expenseSeries.map(domain.getSeriesStatus)).toMatchObject([
      { seriesId: 'stopped', nextDate: undefined, series: { amount: 2500 } },
      { seriesId: 'monthly', nextDate: '2027-01-31', series: { amount: 1800 } },
      { seriesId: 'future-series', nextDate: '2027-02-28' },
    ]);
  });
});

test('of two format 1 cure reminders of one batch, the pending one keeps following it', () => {
  const { reminders } = datedBackupV1.tables;
  const pending = reminders.find(({ id }) => id === 'cure-pending');
  const { tables } = decodeTables(1, {
    ...datedBackupV1.tables,
    reminders: [pending, { ...pending, id: 'ticked', done: true }],
  });
  expect(tables.reminders.map(({ kind }) => kind)).toEqual(['cure_ready', undefined]);
});
