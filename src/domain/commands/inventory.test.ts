import * as domain from '..';
import {
  createLedger,
  createPouredLedger,
  createRecipeLedger,
  DATE,
} from '../../../dev/testing/ledger';

test('purchases give a weighted average', () => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 1000, 1200);
  ledger.addPurchase('wax', 1000, 1400);
  expect(ledger.getRow('materials', 'wax')).toMatchObject({ onHand: 2000, avgUnitCost: 1.3 });
});

test('negative stock counts as zero in the average', () => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 100, 900);
  ledger.pourBatch('batch', 10);
  ledger.addPurchase('wax', 5000, 6500);
  expect(ledger.getRow('materials', 'wax')).toMatchObject({ onHand: 3100, avgUnitCost: 1.3 });
});

test('an edited purchase keeps its index and corrects the average', () => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 1000, 1200, 'first');
  ledger.addPurchase('wax', 1000, 140000, 'second');
  ledger.runCommand(domain.saveAdjustment, {
    id: 'third',
    materialId: 'wax',
    quantity: -100,
    reason: 'damage',
    date: DATE,
  });
  ledger.addPurchase('wax', 1000, 1400, 'second');
  expect(ledger.getRow('materials', 'wax').avgUnitCost).toBe(1.3);
  expect(
    domain.getStockHistory(ledger.tables, 'wax').map(({ movement, loss }) => [movement.id, loss]),
  ).toEqual([
    ['first', 0],
    ['second', 0],
    ['third', 130],
  ]);
});

test('moving or deleting a purchase replays every material involved', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('beeswax');
  ledger.addPurchase('wax', 1000, 1200, 'purchase');
  ledger.addPurchase('beeswax', 1000, 1200, 'purchase');
  expect(ledger.tables.materials.map(({ onHand }) => onHand)).toEqual([0, 1000]);
  ledger.runCommand(domain.removeMovement, { id: 'purchase' });
  expect(ledger.getRow('materials', 'beeswax')).toMatchObject({ onHand: 0, avgUnitCost: 0 });
});

test('a count stays true when an earlier purchase is corrected', () => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 10000, 1200, 'purchase');
  ledger.runCommand(domain.saveStockCount, {
    id: 'count',
    materialId: 'wax',
    countedQuantity: 1000,
    date: DATE,
  });
  expect(domain.getStockHistory(ledger.tables, 'wax')[1].quantity).toBe(-9000);
  ledger.addPurchase('wax', 1000, 1200, 'purchase');
  expect(ledger.getRow('materials', 'wax').onHand).toBe(1000);
  expect(domain.getStockHistory(ledger.tables, 'wax')[1]).toMatchObject({ quantity: 0, loss: 0 });
});

test('a cancelled batch is skipped in the replay', () => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 2000, 2000);
  ledger.pourBatch('batch', 10);
  ledger.addPurchase('wax', 2000, 4000);
  ledger.runCommand(domain.cancelBatch, { id: 'batch' });
  expect(ledger.getRow('materials', 'wax')).toMatchObject({ onHand: 4000, avgUnitCost: 1.5 });
  expect(
    domain
      .getStockHistory(ledger.tables, 'wax')
      .map(({ movement, isSkipped }) => [movement.type, isSkipped]),
  ).toEqual([
    ['purchase', false],
    ['batch_use', true],
    ['purchase', false],
    ['batch_reversal', true],
  ]);
});

test('a supplier order splits shipping by line value', () => {
  const ledger = createRecipeLedger();
  ledger.addMaterial('beeswax');
  ledger.runCommand(domain.saveSupplierOrder, {
    date: DATE,
    id: 'order',
    shippingAndTax: 999,
    lines: [
      { id: 'first', materialId: 'wax', quantity: 1000, totalCost: 3000 },
      { id: 'second', materialId: 'beeswax', quantity: 100, totalCost: 1000 },
    ],
  });
  expect(ledger.tables.movements.map(({ totalCost }) => totalCost)).toEqual([3749, 1250]);
});

test('stock at the reorder level is low unless the material is archived', () => {
  const ledger = createLedger();
  ledger.addMaterial('wax', { reorderLevel: 500 });
  ledger.addPurchase('wax', 500.01, 0, 'purchase');
  expect(domain.isLowStock(ledger.getRow('materials', 'wax'))).toBe(false);
  ledger.addPurchase('wax', 500, 0, 'purchase');
  expect(domain.isLowStock(ledger.getRow('materials', 'wax'))).toBe(true);
  ledger.runCommand(domain.setMaterialArchived, { id: 'wax', archived: true });
  expect(domain.isLowStock(ledger.getRow('materials', 'wax'))).toBe(false);
});

test('a referenced material keeps its unit and cannot be deleted', () => {
  const ledger = createRecipeLedger();
  const wax = ledger.getRow('materials', 'wax');
  expect(ledger.getErrorCode(domain.saveMaterial, { ...wax, unit: 'ml' })).toBe('unit_locked');
  expect(ledger.getErrorCode(domain.saveMaterial, { ...wax, category: 'vessel' })).toBe(
    'unit_not_allowed',
  );
  expect(ledger.getErrorCode(domain.removeMaterial, wax)).toBe('material_in_use');
});

test('a movement of a batch cannot be edited or deleted', () => {
  const ledger = createPouredLedger();
  const batchUse = ledger.tables.movements[1];
  expect(ledger.getErrorCode(domain.removeMovement, batchUse)).toBe('movement_not_editable');
  expect(ledger.getErrorCode(domain.savePurchase, { ...batchUse, quantity: 1 })).toBe(
    'movement_not_editable',
  );
});

test.each([
  { quantity: 0 },
  { quantity: NaN },
  { quantity: 10_000_001 },
  { totalCost: -1 },
  { totalCost: 1.5 },
  { totalCost: 1e9 },
  { date: '2027-02-30' },
])('a purchase with %j is refused', (overrides) => {
  const input = {
    id: 'purchase',
    materialId: 'wax',
    quantity: 1,
    totalCost: 1,
    date: DATE,
    ...overrides,
  };
  expect(createRecipeLedger().getErrorCode(domain.savePurchase, input)).toBe('invalid_value');
});
