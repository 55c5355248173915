import { createCatalog } from './catalog';
import { simulateBusiness } from './simulation';
import * as domain from '@/domain';
import { shiftDate, toIsoDate } from '@/lib/calendar';

/** Builds 15 fictional months of trading that end at `now`, with one curing and one planned batch. */
export function createSampleBusiness(now: Date): domain.Tables {
  const getDate = (dayOffset: number) => shiftDate(toIsoDate(now), dayOffset, 'day');
  const catalog = createCatalog();
  const { getTables, runCommand } = simulateBusiness({
    catalog,
    period: { startDate: getDate(-448), endDate: getDate(0) },
    batchCount: 64,
    seed: 2027,
  });

  runCommand(domain.saveSupplierOrder, {
    id: 'last-order',
    date: getDate(-10),
    shippingAndTax: 1895,
    lines: catalog.materials
      .filter(({ id }) => /wax|lavender|vanilla|tin$|cotton|label/.test(id))
      .map(({ id, packSize, packCost }) => ({
        id: `last-order-${id}`,
        materialId: id,
        quantity: packSize,
        totalCost: packCost,
      })),
  });
  runCommand(domain.planAndPourBatch, {
    id: 'curing-batch',
    recipeId: 'lavender-tin',
    plannedCount: 24,
    pourDate: getDate(-9),
    cureDays: 14,
  });
  for (const [index, wick] of ['CD 8', 'CD 10'].entries()) {
    runCommand(domain.saveBurnTest, {
      id: `burn-test-${index}`,
      batchId: 'curing-batch',
      date: getDate(-3),
      wick,
      startWeightG: 130,
      burns: [1, 2, 3].map((number) => ({
        date: getDate(number - 4),
        hours: 3,
        weightAfterG: 130 - number * (9 + 3 * index),
        meltPool: index ? ('full' as const) : ('partial' as const),
        soot: 'none' as const,
        scentThrow: 3 + index,
      })),
      verdict: index ? 'My pick for the tins.' : undefined,
    });
  }
  runCommand(domain.planBatch, {
    id: 'planned-batch',
    recipeId: 'fig-jar',
    plannedCount: 24,
    pourDate: getDate(3),
    cureDays: 14,
  });
  runCommand(
    domain.saveReminder,
    domain.createCureReminderInput(
      getTables(),
      domain.getRow(getTables(), 'batches', 'curing-batch'),
      'cure-reminder',
    ),
  );
  runCommand(domain.saveReminder, {
    id: 'count-reminder',
    title: 'Count the jars',
    fireAt: `${getDate(2)}T17:00`,
    repeat: 'monthly',
    materialId: 'amber-jar',
  });
  runCommand(domain.saveExpense, {
    id: 'shop-plan',
    date: getDate(-340),
    category: 'software',
    amount: 1500,
    note: 'Online shop plan',
    repeat: 'monthly',
    outletId: 'online-shop',
  });
  return getTables();
}
