import * as fc from 'fast-check';

import { sortByKey } from '@/lib/collections';

import * as domain from '..';
import { createLedger, createSaleInput, getJanuaryDate } from '../../../dev/testing/ledger';

const DAYS = [1, 2, 3, 4, 5, 6, 7];
const valuesArbitrary = fc.record({
  day: fc.constantFrom(...DAYS),
  materialId: fc.constantFrom('wax', 'jar'),
  count: fc.integer({ min: 1, max: 40 }),
  amount: fc.nat(20_000),
});
const factArbitrary = fc.record({
  kind: fc.constantFrom(
    'order',
    'order',
    'count',
    'damage',
    'correction',
    'pour',
    'pour',
    'sale',
    'writeOff',
    'openingStock',
  ),
  values: valuesArbitrary,
  typo: fc.option(valuesArbitrary, { freq: 2, nil: undefined }),
  sortKey: fc.nat(1000),
});

/** Enters the fact, or corrects it when its id is stored. */
function enterFact(ledger, { id, kind, batchId }, { day, materialId, count, amount }) {
  const date = getJanuaryDate(day);
  const quantity = materialId === 'wax' ? count * 211.25 : count;
  const movement = { id, materialId, date, quantity };
  const isPoured = domain.findRow(ledger.tables, 'batches', id) !== undefined;
  const pour = {
    id,
    pourDate: date,
    wasteG: 0,
    cureDays: 0,
    recipeId: 'recipe',
    actualCount: 30 + count,
    plannedCount: 30 + count,
  };
  const lines = [
    { ...movement, totalCost: amount },
    { id: `${id}-jars`, materialId: 'jar', quantity: 12, totalCost: 1999 },
  ];
  ledger.runCommand(
    ...{
      order: [domain.saveSupplierOrder, { id, date, lines, shippingAndTax: count * 37 }],
      openingStock: [
        domain.saveOpeningStock,
        { ...movement, materialId: 'wax', totalCost: amount },
      ],
      count: [domain.saveStockCount, { ...movement, countedQuantity: quantity }],
      damage: [domain.saveAdjustment, { ...movement, quantity: -quantity, reason: 'damage' }],
      correction: [domain.saveAdjustment, { ...movement, reason: 'count_correction' }],
      pour: [isPoured ? domain.correctPour : domain.planAndPourBatch, pour],
      sale: [domain.saveSale, createSaleInput(id, [[batchId, 1, amount]], { date })],
      writeOff: [domain.saveWriteOff, { id, batchId, date, quantity: 1, reason: 'gift' }],
    }[kind],
  );
}

/** Sorts by date, keeps one opening stock, and gives each sale or write-off the latest earlier pour. */
function createHistory(generated) {
  const facts = [];
  for (const [index, fact] of sortByKey(generated, ({ values }) => values.day).entries()) {
    const pour = facts.findLast(({ kind }) => kind === 'pour');
    const needsBatch = ['sale', 'writeOff'].includes(fact.kind);
    if (
      (needsBatch && !pour) ||
      (fact.kind === 'openingStock' && facts.some(({ kind }) => kind === fact.kind))
    )
      continue;
    // A mistyped date must still pass the check that no sale precedes its pour.
    const limitDay = needsBatch ? Math.max : Math.min;
    const isLimited = fact.typo && (needsBatch || fact.kind === 'pour');
    const typo = isLimited
      ? { ...fact.typo, day: limitDay(fact.typo.day, fact.values.day) }
      : fact.typo;
    facts.push({ ...fact, typo, id: `fact-${index}`, batchId: needsBatch ? pour.id : undefined });
  }
  return facts;
}

/** Keeps the order within each date, and each pour before its sales. */
function shuffleFacts(facts) {
  const pending = [...facts];
  return facts.map(() => {
    const available = pending.filter(
      (fact, index) =>
        !pending
          .slice(0, index)
          .some(({ id, values }) => id === fact.batchId || values.day === fact.values.day),
    );
    const [next] = sortByKey(available, ({ sortKey }) => sortKey);
    return pending.splice(pending.indexOf(next), 1)[0];
  });
}

function calculateBooks(entries) {
  const ledger = createLedger();
  ledger.addMaterial('wax');
  ledger.addMaterial('jar', { category: 'vessel', unit: 'pcs' });
  ledger.addRecipe({ fillWeightG: 93.5, vesselMaterialId: 'jar' });
  for (const [fact, values] of entries) enterFact(ledger, fact, values);
  const { tables } = ledger;
  return {
    materials: tables.materials,
    batches: Object.fromEntries(
      tables.batches.map(({ id, totalCost, unitCost, unitsRemaining }) => [
        id,
        [totalCost, unitCost, unitsRemaining],
      ]),
    ),
    days: DAYS.map(getJanuaryDate).map((date) => {
      const { materials, candles } = domain.calculateStockValue(tables, date);
      return [ledger.getProfit({ startDate: date, endDate: date }), materials.total, candles.total];
    }),
  };
}

test('the same dated facts give the same books in any order of entry, with typos corrected later', () => {
  fc.assert(
    fc.property(fc.array(factArbitrary, { minLength: 12, maxLength: 30 }), (generated) => {
      const facts = createHistory(generated);
      const shuffled = shuffleFacts(facts);
      expect(
        calculateBooks([
          ...shuffled.map((fact) => [fact, fact.typo ?? fact.values]),
          ...shuffled
            .toReversed()
            .filter(({ typo }) => typo)
            .map((fact) => [fact, fact.values]),
        ]),
      ).toEqual(calculateBooks(facts.map((fact) => [fact, fact.values])));
    }),
    { seed: 20270108, numRuns: 300 },
  );
});
