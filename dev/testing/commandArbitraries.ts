import * as fc from 'fast-check';

import * as domain from '@/domain';

import { SALES_FILES } from './importFiles';

const createIdArbitrary = (prefix, count = 3) =>
  fc.nat(count - 1).map((index) => `${prefix}-${index}`);
const createHundredthsArbitrary = (min, max) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((value) => value / 100);
const createOptionalArbitrary = (arbitrary) => fc.option(arbitrary, { nil: undefined });

export const MATERIALS = [
  { id: 'wax', category: 'wax', unit: 'g' },
  { id: 'coconut', category: 'wax', unit: 'g' },
  { id: 'oil', category: 'fragrance', unit: 'ml' },
  { id: 'jar', category: 'vessel', unit: 'pcs' },
  { id: 'spare', category: 'other', unit: 'pcs' },
];

const materialId = fc.constantFrom(...MATERIALS.map(({ id }) => id));
const [movementId, saleId, expenseId, reminderId] = ['movement', 'sale', 'expense', 'reminder'].map(
  (prefix) => createIdArbitrary(prefix, 4),
);
const [recipeId, batchId, writeOffId] = ['recipe', 'batch', 'write-off'].map((prefix) =>
  createIdArbitrary(prefix),
);
const date = fc.constantFrom(
  '2026-11-30',
  '2027-01-01',
  '2027-01-03',
  '2027-01-05',
  '2027-01-07',
  '2027-01-07',
  '2027-01-31',
);
const amount = fc.integer({ min: 0, max: 20_000 });
const quantity = fc.oneof(createHundredthsArbitrary(0, 5000), fc.nat(100));
const count = fc.integer({ min: 0, max: 14 });
const smallAmount = fc.oneof(fc.constant(0), fc.nat(900));
const smallCount = fc.integer({ min: 1, max: 6 });
const repeat = fc.constantFrom(...domain.REPEAT_VALUES);
const category = fc.constantFrom(...domain.EXPENSE_CATEGORY_VALUES);
const purchase = { id: movementId, materialId, quantity, totalCost: amount, date };
const plan = { id: batchId, recipeId, plannedCount: count, pourDate: date, cureDays: count };
const pour = {
  id: batchId,
  actualCount: count,
  wasteG: createHundredthsArbitrary(0, 90),
  cureDays: createOptionalArbitrary(count),
  usesCurrentRecipe: fc.boolean(),
  uses: fc.oneof(
    fc.constant(undefined),
    fc.array(fc.record({ materialId, quantity }), { maxLength: 3 }),
  ),
  changes: createOptionalArbitrary(
    fc.record({
      substitutions: fc.subarray([
        { materialId: 'wax', substituteId: 'coconut' },
        { materialId: 'coconut', substituteId: 'oil' },
      ]),
      overrides: fc.array(fc.record({ materialId, quantity: count }), { maxLength: 2 }),
    }),
  ),
  pourDate: date,
};

/** Input fields per command name. Ids come from small pools so that commands collide. */
const COMMAND_FIELDS = {
  setMaterialArchived: { id: materialId, archived: fc.boolean() },
  removeMaterial: { id: materialId },
  savePurchase: purchase,
  saveOpeningStock: purchase,
  markOpeningStock: { id: movementId, isOpeningStock: fc.boolean() },
  removeSupplierOrder: { id: createIdArbitrary('order') },
  saveSupplierOrder: {
    id: createIdArbitrary('order'),
    date,
    shippingAndTax: amount,
    lines: fc.array(fc.record({ ...purchase, id: fc.uuid() }), { minLength: 1, maxLength: 3 }),
  },
  saveAdjustment: {
    id: movementId,
    materialId,
    date,
    quantity: createHundredthsArbitrary(-3000, 500),
    reason: fc.constantFrom(...domain.ADJUSTMENT_REASONS),
  },
  saveStockCount: { id: movementId, materialId, date, countedQuantity: quantity },
  removeMovement: { id: movementId },
  saveRecipe: {
    id: recipeId,
    name: fc.constantFrom('Fig', 'Cedar', 'Rose', 'Pine'),
    fillWeightG: createHundredthsArbitrary(1, 400),
    fragranceLoadPct: createHundredthsArbitrary(0, 16),
    fragrances: fc.array(
      fc.record({ materialId: fc.constantFrom('oil', 'coconut'), parts: smallCount }),
      { maxLength: 2 },
    ),
    vesselMaterialId: createOptionalArbitrary(fc.constant('jar')),
    waxes: fc.integer({ min: 1, max: 999 }).map((tenths) => [
      { materialId: 'wax', percent: tenths / 10 },
      { materialId: 'coconut', percent: (1000 - tenths) / 10 },
    ]),
    extras: fc.array(fc.record({ materialId, qtyPerUnit: createHundredthsArbitrary(0, 3) }), {
      maxLength: 2,
    }),
  },
  setRecipeArchived: { id: recipeId, archived: fc.boolean() },
  saveScentRecipes: {
    fragrances: fc.constant([{ materialId: 'oil', parts: 2 }]),
    recipes: fc.array(fc.record({ id: fc.uuid(), sourceId: recipeId, name: fc.uuid() }), {
      maxLength: 3,
    }),
  },
  replaceMaterialInRecipes: { materialId, substituteId: materialId, recipeIds: fc.array(recipeId) },
  saveBurnTest: {
    id: writeOffId,
    batchId,
    date,
    wick: fc.constant('CD 10'),
    startWeightG: fc.constant(5000),
    burns: fc.array(fc.record({ date, hours: smallCount, weightAfterG: quantity }), {
      maxLength: 1,
    }),
  },
  removeBurnTest: { id: writeOffId },
  removeRecipe: { id: recipeId },
  planBatch: plan,
  planAndPourBatch: plan,
  pourBatch: pour,
  correctPour: pour,
  saveOpeningStockBatch: { id: batchId, recipeId, count, unitCost: amount, date },
  markBatchCured: { id: batchId },
  markBatchNotCured: { id: batchId },
  cancelSnooze: { id: reminderId },
  removeExpenseSeries: { seriesId: expenseId },
  removeFutureSeriesEntries: {},
  cancelBatch: { id: batchId },
  saveBatchReview: { id: batchId, rating: smallCount, resultNotes: fc.string() },

  saveWriteOff: {
    id: writeOffId,
    batchId,
    date,
    quantity: smallCount,
    reason: fc.constantFrom(...domain.WRITE_OFF_REASONS),
  },
  removeWriteOff: { id: writeOffId, batchId },
  saveSale: {
    id: saleId,
    date,
    fees: amount,
    channel: fc.constantFrom(...domain.SALE_CHANNELS),
    lines: fc
      .array(
        fc.oneof(
          ...[{ batchId }, { recipeId }].map((source) =>
            fc.record({ ...source, qty: smallCount, unitPrice: amount }),
          ),
        ),
        { maxLength: 3 },
      )
      .map((lines) => lines.map((line, index) => ({ ...line, id: `line-${index}` }))),
    channelLabel: fc.constantFrom(undefined, 'Riverside'),
    isTaxIncluded: fc.boolean(),
    ...Object.fromEntries(
      ['discount', 'shippingCharged', 'otherAmount', 'tax', 'postage'].map((name) => [
        name,
        smallAmount,
      ]),
    ),
  },
  saveRefund: {
    id: createIdArbitrary('refund', 2),
    saleId,
    date,
    amount: smallAmount,
    feesReturned: smallAmount,
    returnedLines: fc.array(
      fc.record({ lineId: createIdArbitrary('line', 2), qty: fc.constantFrom(1, 2) }),
      { maxLength: 2 },
    ),
  },
  removeRefund: { id: createIdArbitrary('refund', 2), saleId },
  movePlaceholderSales: { batchId },
  saveOutlet: {
    id: createIdArbitrary('outlet', 1),
    name: fc.constantFrom('Riverside', 'Hill'),
    channel: fc.constantFrom(...domain.SALE_CHANNELS),
  },
  removeOutlet: { id: createIdArbitrary('outlet', 1) },
  removeSale: { id: saleId },
  saveExpense: { id: expenseId, date, category, amount, repeat, note: fc.string() },
  saveExpenseSeries: {
    seriesId: expenseId,
    nextDate: date,
    category,
    amount,
    frequency: fc.constantFrom('weekly', 'monthly'),
  },
  stopExpenseSeries: { seriesId: expenseId },
  removeExpense: { id: expenseId },
  saveReminder: {
    id: reminderId,
    title: fc.constant('Reminder'),
    fireAt: date.map((value) => `${value}T09:00`),
    repeat,
    kind: createOptionalArbitrary(fc.constant('cure_ready')),
    batchId: createOptionalArbitrary(batchId),
    materialId: createOptionalArbitrary(materialId),
  },
  completeReminder: { id: reminderId },
  endReminder: { id: reminderId },
  reopenReminder: { id: reminderId },
  snoozeReminder: { id: reminderId, interval: fc.constantFrom('hour', 'day', 'week') },
  removeReminder: { id: reminderId },
  applyDueEvents: {},
  importSales: {
    text: fc.constantFrom(
      ...Object.values(SALES_FILES).map((text) => text.replaceAll('2026-10-03', '2027-01-07')),
    ),
    defaultMatch: fc.record({ recipeId, candlesPerItem: smallCount }),
    skipsShortOrders: fc.boolean(),
    returnsCandles: fc.boolean(),
  },
  removeImport: { index: fc.nat(1) },
  saveSettings: {
    currencySymbol: fc.constantFrom('€', '1'),
    weightDisplay: fc.constant('oz'),
    defaultCureDays: count,
  },
  saveEntitlement: { isPro: fc.boolean() },
};

const INPUT_ARBITRARIES = {
  ...Object.fromEntries(
    Object.entries(COMMAND_FIELDS).map(([name, fields]) => [name, fc.record(fields)]),
  ),
  saveMaterial: fc
    .tuple(fc.constantFrom(...MATERIALS), quantity, createHundredthsArbitrary(0.5, 1.5))
    .map(([material, reorderLevel, densityGPerMl]) => ({
      ...material,
      name: material.id,
      reorderLevel,
      densityGPerMl,
    })),
};
const WEIGHTS = {
  saveReminder: 3,
  completeReminder: 3,
  reopenReminder: 3,
  saveSale: 14,
  saveRefund: 10,
  savePurchase: 4,
  planAndPourBatch: 2,
  saveStockCount: 2,
  saveBurnTest: 3,
  removeBurnTest: 2,
};

export const COMMAND_NAMES = Object.keys(INPUT_ARBITRARIES);

export const commandArbitrary = fc.oneof(
  ...Object.entries(INPUT_ARBITRARIES).map(([name, input]) => ({
    weight: WEIGHTS[name] ?? 1,
    arbitrary: fc.record({ name: fc.constant(name), input }),
  })),
);
