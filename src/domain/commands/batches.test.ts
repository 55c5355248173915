import * as domain from '..';
import { createPouredLedger, createRecipeLedger, DATE } from '../../../dev/testing/ledger';

const WRITE_OFF = { id: 'write-off', batchId: 'batch', date: DATE, quantity: 2, reason: 'tester' };
const POUR = { id: 'batch', actualCount: 12, wasteG: 100, pourDate: '2027-01-05' };

test('pouring deducts stock and freezes the cost', () => {
  const ledger = createPouredLedger();
  const poured = ledger.getRow('batches', 'batch');
  expect(poured).toMatchObject({
    status: 'poured',
    totalCost: 4500,
    unitCost: 450,
    unitsRemaining: 10,
  });
  expect(domain.getBatchName(ledger.tables, poured)).toBe('Lavender Tin #1');
  expect(ledger.getRow('materials', 'wax').onHand).toBe(3000);
  expect(ledger.tables.movements[1]).toMatchObject({
    type: 'batch_use',
    quantity: -2000,
  });
  expect(ledger.getErrorCode(domain.pourBatch, POUR)).toBe('invalid_batch_status');

  ledger.addPurchase('wax', 5000, 99999);
  ledger.addRecipe({ fillWeightG: 500 });
  expect(ledger.getRow('batches', 'batch')).toBe(poured);
});

test('3 of 6 jars bought for 7.01 cost 3.51', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('jar', { category: 'vessel', unit: 'pcs' });
  ledger.addPurchase('jar', 6, 701);
  ledger.addRecipe({ vesselMaterialId: 'jar' });
  ledger.pourBatch('batch', 3);
  expect(ledger.getRow('batches', 'batch').totalCost).toBe(351);
});

test('correcting a pour uses the stored recipe and the average at its position, and keeps the movement index', () => {
  const ledger = createPouredLedger();
  const { id } = ledger.tables.movements[1];
  ledger.addPurchase('wax', 1000, 90000);
  ledger.addRecipe({ fillWeightG: 500 });
  ledger.runCommand(domain.correctPour, POUR);
  expect(ledger.getRow('batches', 'batch')).toMatchObject({
    totalCost: 5625,
    unitCost: 469,
    unitsRemaining: 12,
  });
  expect(ledger.tables.movements[1]).toMatchObject({ id, quantity: -2500, date: '2027-01-05' });
  expect(ledger.getRow('materials', 'wax').onHand).toBe(3500);
});

test('a corrected count cannot go below the units sold and written off', () => {
  const ledger = createPouredLedger();
  ledger.addSale('sale', [['batch', 4, 1000]]);
  ledger.runCommand(domain.saveWriteOff, WRITE_OFF);
  expect(ledger.getErrorCode(domain.correctPour, { ...POUR, actualCount: 5 })).toBe(
    'count_below_used',
  );
  ledger.runCommand(domain.correctPour, { ...POUR, actualCount: 6 });
  expect(ledger.getRow('batches', 'batch').status).toBe('sold_out');
});

test('returned units restore the cured status', () => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.markBatchCured, { id: 'batch' });
  expect(ledger.getErrorCode(domain.saveWriteOff, { ...WRITE_OFF, quantity: 11 })).toBe(
    'insufficient_units',
  );
  ledger.runCommand(domain.saveWriteOff, { ...WRITE_OFF, quantity: 10 });
  expect(ledger.getRow('batches', 'batch').status).toBe('sold_out');
  ledger.runCommand(domain.removeWriteOff, WRITE_OFF);
  expect(ledger.getRow('batches', 'batch')).toMatchObject({ status: 'cured', unitsRemaining: 10 });
});

test('cancelling needs a batch without sales, returns its materials and drops its write-offs', () => {
  const ledger = createPouredLedger();
  ledger.runCommand(domain.saveWriteOff, WRITE_OFF);
  ledger.addSale('sale', [['batch', 1, 1000]]);
  expect(ledger.getErrorCode(domain.cancelBatch, { id: 'batch' })).toBe('batch_has_sales');
  ledger.runCommand(domain.removeSale, { id: 'sale' });
  ledger.runCommand(domain.cancelBatch, { id: 'batch' });
  expect(ledger.getRow('batches', 'batch')).toMatchObject({
    status: 'cancelled',
    unitsRemaining: 0,
    writeOffs: [],
  });
  expect(ledger.getRow('materials', 'wax').onHand).toBe(5000);
  expect(ledger.getErrorCode(domain.cancelBatch, { id: 'batch' })).toBe('invalid_batch_status');
});

test('opening stock has an editable count and cost, and no pour to correct', () => {
  const ledger = createRecipeLedger();
  const input = { id: 'batch', recipeId: 'recipe', count: 8, unitCost: 400, date: DATE };
  ledger.runCommand(domain.saveOpeningStockBatch, input);
  ledger.addSale('sale', [['batch', 3, 1000]]);
  ledger.runCommand(domain.saveOpeningStockBatch, { ...input, count: 9, unitCost: 425 });
  expect(ledger.getRow('batches', 'batch')).toMatchObject({
    status: 'cured',
    unitsRemaining: 6,
    totalCost: 3825,
    batchNumber: 1,
  });
  expect(ledger.tables.movements).toEqual([]);
  expect(ledger.getErrorCode(domain.correctPour, POUR)).toBe('invalid_batch_status');
});
