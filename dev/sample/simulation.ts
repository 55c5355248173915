import * as domain from '@/domain';
import { countDaysBetween, shiftDate, toInstant, type IsoDate, type Period } from '@/lib/calendar';

import { SAMPLE_MATERIALS } from './catalog';
import type { Random } from './random';

interface SimulationOptions {
  period: Period;
  batchCount: number;
  /** Extra purchases are added until there are this many movements per batch. */
  minMovementsPerBatch?: number;
  random: Random;
}

const SALES_PER_BATCH = 10;
const CHANNELS = [
  { channel: 'market', channelLabel: 'Saturday market', feeRate: 0.026 },
  { channel: 'market', channelLabel: 'Craft fair', feeRate: 0 },
  { channel: 'marketplace', feeRate: 0.11 },
  { channel: 'own_shop', feeRate: 0.03 },
] as const;
const EXPENSES = [
  { category: 'booth_fee', amount: 4500, note: 'Saturday market stall' },
  { category: 'shipping_supplies', amount: 2340, note: 'Mailer boxes' },
  { category: 'travel', amount: 1420, note: 'Fuel and parking' },
  { category: 'booth_fee', amount: 8500, note: 'Craft fair table' },
  { category: 'equipment', amount: 1899, note: 'Pouring pitcher' },
] as const;
const REVIEWS = [
  { rating: 5, resultNotes: 'Smooth tops and a strong scent.' },
  { rating: 4, resultNotes: 'A little frosting on a few.' },
  { rating: 3, resultNotes: 'Sinkholes. The room was too cold.' },
  { rating: 5 },
];

/** Runs cycles of buying, pouring, selling and spending through the real commands. */
export function simulateBusiness(
  initialTables: domain.Tables,
  { period, batchCount, minMovementsPerBatch = 0, random }: SimulationOptions,
): domain.Tables {
  const { generateId, generateInteger, pickItem } = random;
  const context = { now: toInstant(`${period.endDate}T12:00`), generateId };
  const dayCount = countDaysBetween(period.startDate, period.endDate);
  let tables = initialTables;

  function runCommand<Input>(command: domain.Command<Input>, input: NoInfer<Input>) {
    tables = command(tables, input, context);
  }

  function buyPacks(
    { id, packQuantity, packCost }: (typeof SAMPLE_MATERIALS)[number],
    packCount: number,
    date: IsoDate,
  ) {
    runCommand(domain.savePurchase, {
      id: generateId(),
      materialId: id,
      date,
      quantity: packCount * packQuantity,
      totalCost: packCount * (packCost + 25 * generateInteger(-4, 8)),
    });
  }

  function produceBatch(recipe: domain.Recipe, pourDate: IsoDate) {
    const id = generateId();
    const isOverstocked = domain.listSellableBatches(tables).length > 3;
    const count = isOverstocked ? 18 : 30;
    const wasteG = 10 * generateInteger(0, 6);
    const needs = domain.calculateMaterialNeeds(tables, recipe, count, wasteG);
    for (const material of SAMPLE_MATERIALS) {
      const shortage =
        (needs.find((need) => need.materialId === material.id)?.quantity ?? 0) -
        domain.getRow(tables, 'materials', material.id).onHand;
      if (shortage > 0) buyPacks(material, Math.ceil(shortage / material.packQuantity), pourDate);
    }
    runCommand(domain.planBatch, {
      id,
      recipeId: recipe.id,
      plannedCount: count,
      pourDate,
      cureDays: 7,
    });
    runCommand(domain.pourBatch, { id, actualCount: count, wasteG, pourDate });
    runCommand(domain.markBatchCured, { id, date: shiftDate(pourDate, 7, 'day') });
    runCommand(domain.saveBatchReview, { id, ...pickItem(REVIEWS) });
    if (generateInteger(1, 3) === 1) {
      runCommand(domain.saveWriteOff, {
        id: generateId(),
        batchId: id,
        date: pourDate,
        quantity: 1,
        reason: 'tester',
      });
    }
    if (generateInteger(1, 6) === 1 && domain.getRow(tables, 'materials', 'amber-jar').onHand > 0) {
      runCommand(domain.saveAdjustment, {
        id: generateId(),
        materialId: 'amber-jar',
        quantity: -1,
        reason: 'damage',
        date: pourDate,
      });
    }
  }

  function recordSale(date: IsoDate) {
    const sellable = domain.listSellableBatches(tables);
    if (sellable.length === 0) return;
    const lines = Array.from(
      new Set([pickItem(sellable), pickItem(sellable.slice(0, 2))]),
      ({ batch, availableCount }) => ({
        id: generateId(),
        batchId: batch.id,
        qty: Math.min(generateInteger(1, 2), availableCount),
        unitPrice: domain.findPrefillPrice(tables, batch.recipeId) ?? 0,
      }),
    );
    const { feeRate, ...channel } = pickItem(CHANNELS);
    runCommand(domain.saveSale, {
      id: generateId(),
      date,
      ...channel,
      lines,
      fees: Math.round(domain.calculateRevenue(lines) * feeRate),
    });
  }

  for (let cycle = 0; cycle < batchCount; cycle += 1) {
    const getDate = (step: number) =>
      shiftDate(
        period.startDate,
        Math.round(((cycle + step / SALES_PER_BATCH) / batchCount) * dayCount),
        'day',
      );
    produceBatch(pickItem(tables.recipes), getDate(0));
    while (tables.movements.length < (cycle + 1) * minMovementsPerBatch)
      buyPacks(pickItem(SAMPLE_MATERIALS), 1, getDate(0));
    for (let step = 1; step <= SALES_PER_BATCH; step += 1) recordSale(getDate(step));
    for (const step of cycle % 2 === 0 ? [5] : [3, 8]) {
      runCommand(domain.saveExpense, {
        id: generateId(),
        date: getDate(step),
        ...pickItem(EXPENSES),
      });
    }
  }
  return tables;
}
