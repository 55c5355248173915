import * as domain from '..';
import { createJarLedger, DATE, getJanuaryDate } from '../../../dev/testing/ledger';

const POUR = { id: 'batch', actualCount: 10, wasteG: 0, pourDate: DATE };

const getUses = (ledger) =>
  Object.fromEntries(
    domain
      .listBatchCostLines(ledger.tables, 'batch')
      .map((line) => [line.materialId, line.quantity]),
  );

function createFixture() {
  const ledger = createJarLedger();
  ledger.addMaterial('tumbler', { category: 'vessel', unit: 'pcs' });
  ledger.addMaterial('oil', { category: 'fragrance', unit: 'ml', densityGPerMl: 0.5 });
  ledger.buyStock('jar', 48, 4800, getJanuaryDate(1));
  ledger.buyStock('tumbler', 48, 8160, getJanuaryDate(1));
  ledger.buyStock('oil', 1000, 5000, getJanuaryDate(1));
  ledger.planBatch('batch', 10);
  return ledger;
}

test('a weighed amount survives corrections, while the other lines follow the count', () => {
  const ledger = createFixture();
  ledger.runCommand(domain.pourBatch, {
    ...POUR,
    uses: [
      { materialId: 'wax', quantity: 2200 },
      { materialId: 'jar', quantity: 10 },
    ],
  });
  ledger.runCommand(domain.correctPour, { ...POUR, pourDate: getJanuaryDate(5) });
  expect(getUses(ledger)).toEqual({ wax: 2200, jar: 10 });
  ledger.runCommand(domain.correctPour, { ...POUR, actualCount: 12, wasteG: 50 });
  expect(getUses(ledger)).toEqual({ wax: 2200, jar: 12 });
  expect(domain.listPourDifferences(ledger.getRow('batches', 'batch'))).toEqual([
    { materialId: 'wax', quantity: 2200, recipeQuantity: 2450 },
  ]);
});

test('a substitute has its own price and stock, and follows the count, on a batch with sales', () => {
  const ledger = createFixture();
  ledger.runCommand(domain.pourBatch, POUR);
  ledger.addSale('sale', [['batch', 2, 1000]]);
  ledger.runCommand(domain.correctPour, {
    ...POUR,
    changes: { substitutions: [{ materialId: 'jar', substituteId: 'tumbler' }], overrides: [] },
  });
  ledger.runCommand(domain.correctPour, { ...POUR, actualCount: 24 });
  expect(['jar', 'tumbler'].map((id) => ledger.getRow('materials', id).onHand)).toEqual([48, 24]);
  expect(ledger.getProfit().costOfGoodsSold).toBe(340);
});

test('an added oil completes a pour that had none chosen, and a removed line stays removed', () => {
  const ledger = createFixture();
  ledger.addRecipe({ fillWeightG: 220, fragranceLoadPct: 10, vesselMaterialId: 'jar' });
  ledger.runCommand(domain.pourBatch, POUR);
  expect(domain.describeRecordedPour(ledger.tables, 'batch')).toMatchObject({
    unassignedFragranceG: 200,
    omissions: { isFragranceMissing: true },
  });
  ledger.runCommand(domain.correctPour, {
    ...POUR,
    uses: [
      { materialId: 'wax', quantity: 2000 },
      { materialId: 'oil', quantity: 210 },
    ],
  });
  ledger.runCommand(domain.correctPour, { ...POUR, actualCount: 11 });
  expect(getUses(ledger)).toEqual({ wax: 2200, oil: 210 });
  expect(domain.describeRecordedPour(ledger.tables, 'batch').omissions).toBeUndefined();
});

test('a corrected density reaches a batch only through the current recipe', () => {
  const ledger = createFixture();
  ledger.addRecipe({
    fillWeightG: 220,
    fragranceLoadPct: 10,
    fragrances: [{ materialId: 'oil', parts: 1 }],
  });
  ledger.runCommand(domain.pourBatch, POUR);
  ledger.runCommand(domain.saveMaterial, {
    ...ledger.getRow('materials', 'oil'),
    densityGPerMl: 0.8,
  });
  ledger.runCommand(domain.correctPour, POUR);
  expect(getUses(ledger).oil).toBe(400);
  ledger.runCommand(domain.correctPour, { ...POUR, usesCurrentRecipe: true });
  expect(getUses(ledger).oil).toBe(250);
});

test('a recorded pour reports its shortage on its date, and today’s', () => {
  const ledger = createFixture();
  ledger.runCommand(domain.pourBatch, { ...POUR, actualCount: 50, pourDate: getJanuaryDate(2) });
  ledger.pourBatch('later', 5);
  expect(domain.describeRecordedPour(ledger.tables, 'batch').lines[1]).toMatchObject({
    onHand: 48,
    shortage: 2,
    shortageToday: 7,
  });
});

test.each([
  ['empty_pour', []],
  ['fractional_vessel', [{ materialId: 'jar', quantity: 2.5 }]],
  ['invalid_value', [{ materialId: 'wax', quantity: -1 }]],
  ['record_not_found', [{ materialId: 'unknown', quantity: 1 }]],
])('uses are rejected with %s', (expected, uses) => {
  expect(createFixture().getErrorCode(domain.pourBatch, { ...POUR, uses })).toBe(expected);
});

test('an archived recipe cannot be planned, but its existing plan can be poured', () => {
  const ledger = createFixture();
  ledger.runCommand(domain.setRecipeArchived, { id: 'recipe', archived: true });
  const plan = ledger.getRow('batches', 'batch');
  expect(ledger.getErrorCode(domain.planBatch, { ...plan, id: 'new' })).toBe('recipe_archived');
  expect(ledger.getErrorCode(domain.planAndPourBatch, plan)).toBeUndefined();
});
