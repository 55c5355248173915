import { convertToStockUnit } from '@/lib/units';

import * as domain from '..';
import {
  createJarLedger,
  createLedger,
  createRecipeLedger,
  getJanuaryDate,
} from '../../../dev/testing/ledger';

function createOunceLedger(material, unit, removals) {
  const ledger = createLedger();
  ledger.runCommand(domain.saveSettings, { weightDisplay: 'oz' });
  ledger.addMaterial('oil', { category: 'fragrance', ...material });
  ledger.buyStock('oil', convertToStockUnit(16, unit), 2000, getJanuaryDate(1));
  for (const amount of removals)
    ledger.adjustStock('oil', -convertToStockUnit(amount, unit), 'sample', getJanuaryDate(2));
  return ledger;
}

const listAmounts = (ledger) =>
  domain.listRestockItems(ledger.tables).map(({ quantityToBuy }) => quantityToBuy);

test('16 oz less 8 oz twice is not below zero', () => {
  const oil = createOunceLedger({}, 'oz', [8, 8]).getRow('materials', 'oil');
  expect([oil.onHand, domain.calculateShortage(oil)]).toEqual([-0.01, 0]);
});

test('16 fl oz less 4 fl oz three times is low at a reorder level of 4 fl oz', () => {
  const material = { unit: 'ml', reorderLevel: convertToStockUnit(4, 'fl oz') };
  const ledger = createOunceLedger(material, 'fl oz', [4, 4, 4]);
  expect(ledger.getRow('materials', 'oil').onHand).toBeGreaterThan(material.reorderLevel);
  expect(domain.isLowStock(ledger.getRow('materials', 'oil'))).toBe(true);
  expect(listAmounts(ledger)).toEqual([material.reorderLevel]);
});

test('a material is displayed in the unit of its latest purchase, else in that of the settings', () => {
  const ledger = createRecipeLedger();
  const getUnit = () => ledger.getRow('materials', 'wax').displayUnit;
  ledger.buyStock('wax', 4535.92, 3000, getJanuaryDate(3), { inputUnit: 'lb' });
  ledger.buyStock('wax', 1000, 900, getJanuaryDate(2), { inputUnit: 'kg' });
  expect(getUnit()).toBe('lb');
  ledger.buyStock('wax', 500, 900, getJanuaryDate(4), { inputUnit: 'g' });
  expect(getUnit()).toBe('g');
  ledger.runCommand(domain.saveSettings, { weightDisplay: 'oz' });
  expect(getUnit()).toBe('oz');
});

describe('the restock amount', () => {
  test.each([
    [65, 72],
    [72, 72],
    [1, 36],
  ])('for %d jars in packs of 36 is %d, archived or not', (count, expected) => {
    const ledger = createJarLedger();
    ledger.runCommand(domain.saveMaterial, { ...ledger.getRow('materials', 'jar'), packSize: 36 });
    ledger.planBatch('plan', count);
    expect(listAmounts(ledger)).toEqual([expected]);
    ledger.runCommand(domain.setMaterialArchived, { id: 'jar', archived: true });
    expect(listAmounts(ledger)).toEqual([expected]);
  });

  test('is rounded up to a whole display unit', () => {
    const ledger = createRecipeLedger();
    ledger.addPurchase('wax', 126.45, 100);
    ledger.planBatch('plan', 2);
    expect(listAmounts(ledger)).toEqual([274]);
  });

  test('of an empty material without a reorder level is its last purchase', () => {
    const ledger = createJarLedger();
    ledger.buyStock('jar', 24, 4800, getJanuaryDate(1));
    ledger.pourBatch('batch', 24);
    expect(listAmounts(ledger)).toEqual([24]);
  });
});

test('a plan reports its own shortage and the one with other plans', () => {
  const ledger = createJarLedger();
  ledger.addPurchase('jar', 24, 4800);
  ledger.planBatch('other', 15);
  const preview = domain.previewPour(ledger.tables, {
    batchId: 'plan',
    recipe: ledger.tables.recipes[0],
    count: 25,
    wasteG: 0,
  });
  expect(preview.lines[1]).toMatchObject({ shortage: 1, shortageWithPlans: 16 });
});
