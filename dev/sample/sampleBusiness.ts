import * as domain from '@/domain';
import { shiftDate, toIsoDate } from '@/lib/calendar';

import { createCatalogTables, SAMPLE_MATERIALS } from './catalog';
import { createRandom } from './random';
import { simulateBusiness } from './simulation';

/** Builds a fictional year of trading that ends at `now`, with one curing and one planned batch. */
export function createSampleBusiness(now: Date): domain.Tables {
  const random = createRandom(2027);
  const context = { now, generateId: random.generateId };
  const getDate = (dayOffset: number) => shiftDate(toIsoDate(now), dayOffset, 'day');

  let tables = simulateBusiness(createCatalogTables(context), {
    period: { startDate: getDate(-360), endDate: getDate(0) },
    batchCount: 30,
    random,
  });
  tables = domain.saveSupplierOrder(
    tables,
    {
      id: 'last-order',
      date: getDate(-10),
      shippingAndTax: 1895,
      lines: SAMPLE_MATERIALS.filter(({ id }) => id !== 'amber-jar' && id !== 'fig-oil').map(
        ({ id, packQuantity, packCost }) => ({
          id: `last-order-${id}`,
          materialId: id,
          quantity: packQuantity,
          totalCost: packCost,
        }),
      ),
    },
    context,
  );
  tables = domain.planAndPourBatch(
    tables,
    {
      id: 'curing-batch',
      recipeId: 'lavender-tin',
      plannedCount: 24,
      pourDate: getDate(-9),
      cureDays: 14,
    },
    context,
  );
  for (const [index, wick] of ['CD 8', 'CD 10'].entries()) {
    const burns = [1, 2, 3].map(
      (number) =>
        ({
          date: getDate(number - 4),
          hours: 3,
          weightAfterG: 130 - number * (9 + 3 * index),
          meltPool: index ? 'full' : 'partial',
          soot: 'none',
          scentThrow: 3 + index,
        }) as const,
    );
    tables = domain.saveBurnTest(
      tables,
      {
        id: `burn-test-${index}`,
        batchId: 'curing-batch',
        date: getDate(-3),
        wick,
        startWeightG: 130,
        burns,
        verdict: index ? 'My pick for the tins.' : undefined,
      },
      context,
    );
  }
  tables = domain.planBatch(
    tables,
    {
      id: 'planned-batch',
      recipeId: 'fig-jar',
      plannedCount: 24,
      pourDate: getDate(3),
      cureDays: 14,
    },
    context,
  );
  tables = domain.saveReminder(
    tables,
    domain.createCureReminderInput(
      tables,
      domain.getRow(tables, 'batches', 'curing-batch'),
      'cure-reminder',
    ),
    context,
  );
  tables = domain.saveReminder(
    tables,
    {
      id: 'count-reminder',
      title: 'Count the jars',
      fireAt: `${getDate(2)}T17:00`,
      repeat: 'monthly',
      materialId: 'amber-jar',
    },
    context,
  );
  return domain.saveExpense(
    tables,
    {
      id: 'shop-plan',
      date: getDate(-340),
      category: 'software',
      amount: 1500,
      note: 'Online shop plan',
      repeat: 'monthly',
    },
    context,
  );
}
