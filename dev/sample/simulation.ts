import type { Catalog } from './catalog';
import { simulateSales } from './salesSimulation';
import { createSimulation, type Simulation } from './simulationState';
import * as domain from '@/domain';
import { countDaysBetween, shiftDate, toInstant, type IsoDate, type Period } from '@/lib/calendar';
import { sortByKey, sumBy } from '@/lib/collections';

interface SimulationOptions {
  catalog: Catalog;
  period: Period;
  /** Each comes with ten sales. */
  batchCount: number;
  seed: number;
}

const EXPENSES = [
  { category: 'shipping_supplies', amount: 2340, note: 'Mailer boxes' },
  { category: 'travel', amount: 1420, note: 'Fuel and parking' },
  { category: 'advertising', amount: 1200, note: 'Flyers' },
  { category: 'equipment', amount: 1899, note: 'Pouring pitcher' },
] as const;
const REVIEWS = [
  { rating: 5, resultNotes: 'Smooth tops and a strong scent.' },
  { rating: 4, resultNotes: 'A little frosting on a few.' },
  { rating: 3, resultNotes: 'Sinkholes. The room was too cold.' },
  { rating: 5 },
];

/** Buys what is missing, then pours the recipe with the fewest candles left. */
function produceBatch(
  { random, getTables, runCommand }: Simulation,
  catalog: Catalog,
  date: IsoDate,
) {
  const { generateId, generateInteger, pickItem } = random;
  const tables = getTables();
  const countCandles = ({ id }: domain.Recipe) => domain.countAvailableUnits(tables, id, date);
  const recipe = pickItem(sortByKey(tables.recipes, countCandles).slice(0, 2));
  const count = sumBy(tables.recipes, countCandles) > 10 * tables.recipes.length ? 18 : 24;
  const wasteG = 10 * generateInteger(0, 6);
  const needs = new Map(
    domain
      .calculateMaterialNeeds(tables, recipe, count, wasteG)
      .map((need) => [need.materialId, need.quantity]),
  );
  const lines = catalog.materials.flatMap(({ id: materialId, packSize, packCost }) => {
    const packCount = Math.ceil(
      ((needs.get(materialId) ?? 0) - domain.getRow(tables, 'materials', materialId).onHand) /
        packSize,
    );
    return packCount > 0
      ? {
          id: generateId(),
          materialId,
          quantity: packCount * packSize,
          totalCost: packCount * (packCost + 25 * generateInteger(-4, 8)),
        }
      : [];
  });
  if (lines.length > 0)
    runCommand(domain.saveSupplierOrder, { id: generateId(), date, shippingAndTax: 895, lines });

  const id = generateId();
  runCommand(domain.planBatch, {
    id,
    recipeId: recipe.id,
    plannedCount: count,
    pourDate: date,
    cureDays: 2,
  });
  runCommand(domain.pourBatch, { id, actualCount: count, wasteG, pourDate: date });
  runCommand(domain.markBatchCured, { id, date: shiftDate(date, 2, 'day') });
  runCommand(domain.saveBatchReview, {
    id,
    ...pickItem(REVIEWS),
    temperatures: { unit: 'C', oilAdded: 85, poured: generateInteger(55, 62) },
  });
  if (generateInteger(1, 4) === 1)
    runCommand(domain.saveWriteOff, {
      id: generateId(),
      batchId: id,
      date,
      quantity: 1,
      reason: 'tester',
    });
  if (
    generateInteger(1, 8) === 1 &&
    domain.getRow(getTables(), 'materials', 'amber-jar').onHand > 0
  )
    runCommand(domain.saveAdjustment, {
      id: generateId(),
      materialId: 'amber-jar',
      quantity: -1,
      reason: 'damage',
      date,
    });
}

/** Runs cycles of buying, pouring, selling and spending through the real commands. */
export function simulateBusiness({
  catalog,
  period,
  batchCount,
  seed,
}: SimulationOptions): Simulation {
  const simulation = createSimulation(toInstant(`${period.endDate}T12:00`), seed);
  const { runCommand, random } = simulation;
  for (const material of catalog.materials) {
    const openingStock = {
      id: random.generateId(),
      quantity: material.packSize,
      totalCost: material.packCost,
      date: period.startDate,
    };
    runCommand(domain.saveMaterial, { ...material, openingStock });
  }
  for (const recipe of catalog.recipes) runCommand(domain.saveRecipe, recipe);
  for (const outlet of catalog.outlets) runCommand(domain.saveOutlet, outlet);
  runCommand(
    domain.saveOpeningStockBatches,
    catalog.recipes.map(({ id, defaultPrice }) => ({
      id: random.generateId(),
      recipeId: id,
      count: 8,
      unitCost: defaultPrice / 4,
      date: period.startDate,
    })),
  );

  const daysPerCycle = countDaysBetween(period.startDate, period.endDate) / batchCount;
  for (let cycle = 0; cycle < batchCount; cycle += 1) {
    const getDate = (ratio: number) =>
      shiftDate(period.startDate, Math.round((cycle + ratio) * daysPerCycle), 'day');
    produceBatch(simulation, catalog, getDate(0));
    simulateSales(simulation, cycle, getDate);
    runCommand(domain.saveExpense, {
      id: random.generateId(),
      date: getDate(0.5),
      ...random.pickItem(EXPENSES),
    });
  }
  return simulation;
}
