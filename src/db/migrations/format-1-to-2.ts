import { groupByKey, sortByKey } from '@/lib/collections';

import type { Format1Tables } from './format-1-schema';

type Format1Row<Name extends Exclude<keyof Format1Tables, 'settings'>> =
  Format1Tables[Name][number];

const MAX_NAME_LENGTH = 60;
const CHANNEL_NAMES = {
  market: 'Market',
  marketplace: 'Marketplace',
  own_shop: 'Own shop',
  wholesale: 'Wholesale',
  other: 'Other',
};

/** Format 1 kept no receipts, so each purchase becomes an order of one line at its landed cost. */
function migrateMovement(movement: Format1Row<'movements'>) {
  const { id, materialId, type, date, quantity, countedQuantity, totalCost, reason, batchId } =
    movement;
  const common = { id, materialId, type, date };
  if (type === 'purchase')
    return { ...common, quantity, totalCost, orderId: id, lineIndex: 0, shippingShare: 0 };
  if (type !== 'adjustment') return { ...common, quantity, batchId };
  return countedQuantity === undefined
    ? { ...common, quantity, reason: reason ?? 'count_correction' }
    : { ...common, type: 'count', countedQuantity };
}

function migrateFormula<Source extends { fragranceMaterialId?: string }>({
  fragranceMaterialId,
  ...formula
}: Source) {
  return {
    ...formula,
    fragrances: fragranceMaterialId ? [{ materialId: fragranceMaterialId, parts: 1 }] : [],
  };
}

function migrateBatch({ recipeSnapshot: snapshot, ...batch }: Format1Row<'batches'>) {
  if (!snapshot) return batch.actualCount === undefined ? batch : { wasteG: 0, ...batch };
  const isScented = snapshot.fragranceLoadPct > 0;
  const usedIds = [
    ...[...snapshot.waxes, ...snapshot.extras].map(({ materialId }) => materialId),
    snapshot.vesselMaterialId,
    isScented ? snapshot.fragranceMaterialId : undefined,
  ];
  return {
    wasteG: 0,
    ...batch,
    recipeSnapshot: {
      ...migrateFormula(snapshot),
      substitutions: [],
      overrides: [],
      densities: snapshot.rates.flatMap(({ materialId, densityGPerMl }) =>
        densityGPerMl === undefined ? [] : { materialId, densityGPerMl },
      ),
      rates: snapshot.rates
        .filter(({ materialId }) => usedIds.includes(materialId))
        .map(({ materialId, unitCost }) =>
          unitCost === undefined ? { materialId } : { materialId, unitCost },
        ),
      isFragranceMissing: isScented && !snapshot.fragranceMaterialId,
    },
  };
}

/** Each label, ignoring case, and channel becomes one outlet, with the id of its first sale. */
function migrateSales(format1Sales: Format1Tables['sales']) {
  const getKey = (name: string) => name.trim().normalize().toLowerCase();
  const outlets = new Map<
    string,
    { id: string; name: string; channel: string; archived: boolean }
  >();
  const nameKeys = new Set<string>();

  function reserveName(label: string, channel: keyof typeof CHANNEL_NAMES): string {
    let name = label;
    for (let attempt = 1; nameKeys.has(getKey(name)); attempt += 1) {
      const suffix = ` (${CHANNEL_NAMES[channel]}${attempt > 1 ? ` ${attempt}` : ''})`;
      name = label.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    }
    nameKeys.add(getKey(name));
    return name;
  }

  const sales = format1Sales.map(({ channelLabel, ...sale }) => {
    if (!channelLabel) return sale;
    const { id, channel } = sale;
    const key = `${channel}:${getKey(channelLabel)}`;
    const outlet = outlets.get(key) ?? {
      id,
      name: reserveName(channelLabel, channel),
      channel,
      archived: false,
    };
    outlets.set(key, outlet);
    return { ...sale, outletId: outlet.id };
  });
  return { sales, outlets: [...outlets.values()] };
}

/** Format 1 kept no frequency for a stopped series, so it takes the details of its last expense. */
function migrateSeries(expenses: Format1Tables['expenses']) {
  return [...groupByKey(expenses, (expense) => expense.seriesId)].flatMap(([id, group]) => {
    const entries = sortByKey(group, (expense) => expense.date);
    const [first, last] = [entries[0], entries.at(-1)];
    if (!id || !first || !last) return [];
    const { lastGeneratedDate, ...series } = entries.find((entry) => entry.recurrence)
      ?.recurrence ?? {
      anchorDate: first.date,
      lastGeneratedDate: last.date,
      category: last.category,
      amount: last.amount,
      ...(last.note !== undefined && { note: last.note }),
    };
    return { id, ...series, processedThroughDate: lastGeneratedDate };
  });
}

/** A batch keeps one cure reminder: its pending one, else its last. The others become ordinary. */
function migrateReminders(reminders: Format1Tables['reminders']) {
  const cureReminders = sortByKey(
    reminders.filter(({ kind }) => kind),
    ({ done }) => Number(!done),
  );
  const keptIds = new Map(cureReminders.map(({ batchId, id }) => [batchId, id]));
  return reminders.map(({ kind, ...reminder }) =>
    keptIds.get(reminder.batchId) === reminder.id ? { ...reminder, kind } : reminder,
  );
}

export function migrateFormat1To2(tables: Format1Tables) {
  return {
    ...tables,
    materials: tables.materials.map((material) => ({ ...material, displayUnit: material.unit })),
    movements: tables.movements.map(migrateMovement),
    supplierOrders: tables.movements
      .filter(({ type }) => type === 'purchase')
      .map(({ id, date }) => ({ id, date, shippingAndTax: 0 })),
    recipes: tables.recipes.map(migrateFormula),
    batches: tables.batches.map(migrateBatch),
    burnTests: [],
    imports: [],
    productMatches: [],
    ...migrateSales(tables.sales),
    expenses: tables.expenses.map(({ recurrence, ...expense }) => expense),
    reminders: migrateReminders(tables.reminders),
    expenseSeries: migrateSeries(tables.expenses),
  };
}
