import * as domain from '..';
import { createRecipeInput, createRecipeLedger } from '../../../dev/testing/ledger';

function createVesselLedger(jarCount) {
  const ledger = createRecipeLedger();
  ledger.addMaterial('jar', { category: 'vessel', unit: 'pcs' });
  ledger.addPurchase('jar', jarCount, 100 * jarCount);
  ledger.addPurchase('wax', 5000, 6500);
  ledger.addRecipe({ vesselMaterialId: 'jar' });
  return ledger;
}

test('three plans of 2000 g against 2500 g are 3500 g short', () => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', 2500, 3250);
  for (const id of ['first', 'second', 'third']) ledger.planBatch(id, 10);
  const preview = domain.previewPour(ledger.tables, {
    batchId: 'third',
    recipe: createRecipeInput(),
    count: 10,
    wasteG: 0,
  });
  expect(preview.lines).toMatchObject([{ quantity: 2000, shortage: 0, shortageWithPlans: 3500 }]);
  expect(domain.listRestockItems(ledger.tables)).toMatchObject([
    { reserved: 6000, quantityToBuy: 3500, estimatedCost: 4550 },
  ]);
});

test('the restock list omits covered plans and refills to twice the reorder level', () => {
  const ledger = createVesselLedger(30);
  ledger.planBatch('batch', 20);
  expect(domain.listRestockItems(ledger.tables)).toEqual([]);
  ledger.addMaterial('jar', { category: 'vessel', unit: 'pcs', reorderLevel: 12 });
  expect(domain.listRestockItems(ledger.tables)).toMatchObject([
    { material: { id: 'jar' }, quantityToBuy: 14, estimatedCost: 1400 },
  ]);
});

test.each([
  [7, 7, 'jar'],
  [40, 25, 'wax'],
])('%d jars allow %d candles, limited by %s', (jarCount, count, id) => {
  const { tables } = createVesselLedger(jarCount);
  expect(domain.findProductionLimit(tables, tables.recipes[0])).toMatchObject({
    count,
    material: { id },
  });
});

test.each([
  [185.19, 2],
  [185.18, 1],
  [92.59, 1],
  [92.58, 0],
])('%d g covers the rounded needs of %d candles', (quantity, expected) => {
  const ledger = createRecipeLedger();
  ledger.addPurchase('wax', quantity, 100);
  expect(
    domain.calculateMaxProducibleCount(
      ledger.tables,
      createRecipeInput({ fillWeightG: 100, fragranceLoadPct: 8 }),
    ),
  ).toBe(expected);
});
