// The tables of format 1, as released. This file never changes and shares nothing with the domain.
import * as z from 'zod/mini';

const createNumber = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));
const createInteger = (min: number, max: number) => z.int().check(z.gte(min), z.lte(max));
const createText = (maxLength: number) => z.string().check(z.minLength(1), z.maxLength(maxLength));

const id = createText(64);
const name = createText(60);
const note = z.optional(z.string().check(z.maxLength(2000)));
const date = z.iso.date();
const localDateTime = z.iso.datetime({ local: true, precision: -1 }).check(z.length(16));
const amount = createInteger(0, 999_999_999);
const computedAmount = z.int().check(z.gte(0));
const candleCount = createInteger(1, 1000);
const cureDays = createInteger(0, 90);
const unitCost = createNumber(0, Number.MAX_SAFE_INTEGER);
const quantity = createNumber(0, 10_000_000);
const positiveQuantity = createNumber(0.01, 10_000_000);
const computedQuantity = createNumber(-1e13, 1e13);
const densityGPerMl = z.optional(createNumber(0.1, 5));

const formulaFields = {
  fillWeightG: positiveQuantity,
  fragranceLoadPct: createNumber(0, 15),
  fragranceMaterialId: z.optional(id),
  vesselMaterialId: z.optional(id),
  waxes: z
    .array(z.object({ materialId: id, percent: createNumber(0.01, 100) }))
    .check(z.minLength(1), z.maxLength(100)),
  extras: z
    .array(z.object({ materialId: id, qtyPerUnit: positiveQuantity }))
    .check(z.maxLength(100)),
};
const expenseFields = {
  category: z.enum(['booth_fee', 'shipping_supplies', 'equipment', 'software', 'travel', 'other']),
  amount: createInteger(1, 999_999_999),
  note,
};

const material = z.object({
  id,
  name,
  category: z.enum(['wax', 'fragrance', 'wick', 'vessel', 'dye', 'packaging', 'other']),
  unit: z.enum(['g', 'ml', 'pcs']),
  onHand: computedQuantity,
  avgUnitCost: unitCost,
  reorderLevel: quantity,
  supplierNote: note,
  densityGPerMl,
  archived: z.boolean(),
  createdAt: z.iso.datetime({ offset: true }),
});

const movement = z.object({
  id,
  materialId: id,
  type: z.enum(['purchase', 'batch_use', 'adjustment', 'batch_reversal']),
  quantity: computedQuantity,
  countedQuantity: z.optional(quantity),
  totalCost: z.optional(computedAmount),
  reason: z.optional(z.enum(['count_correction', 'damage', 'sample'])),
  batchId: z.optional(id),
  date,
});

const recipe = z.object({
  id,
  name,
  ...formulaFields,
  defaultPrice: z.optional(amount),
  notes: note,
  archived: z.boolean(),
});

const writeOff = z.object({
  id,
  date,
  quantity: candleCount,
  reason: z.enum(['tester', 'gift', 'damaged', 'failed_batch', 'other']),
});

const recipeSnapshot = z.object({
  ...formulaFields,
  rates: z.array(z.object({ materialId: id, unitCost: z.optional(unitCost), densityGPerMl })),
});

const batch = z.object({
  id,
  batchNumber: z.int().check(z.gte(1)),
  recipeId: id,
  status: z.enum(['planned', 'poured', 'cured', 'sold_out', 'cancelled']),
  plannedCount: candleCount,
  actualCount: z.optional(candleCount),
  wasteG: z.optional(quantity),
  pourDate: date,
  cureDays,
  curedDate: z.optional(date),
  totalCost: z.optional(computedAmount),
  unitCost: z.optional(computedAmount),
  unitsRemaining: z.int().check(z.gte(0)),
  writeOffs: z.array(writeOff),
  recipeSnapshot: z.optional(recipeSnapshot),
  isOpeningStock: z.optional(z.boolean()),
  rating: z.optional(createInteger(1, 5)),
  resultNotes: note,
});

const sale = z.object({
  id,
  date,
  channel: z.enum(['market', 'marketplace', 'own_shop', 'wholesale', 'other']),
  channelLabel: z.optional(name),
  fees: amount,
  note,
  lines: z
    .array(z.object({ id, batchId: id, qty: candleCount, unitPrice: amount }))
    .check(z.minLength(1), z.maxLength(100)),
});

const recurrence = z.object({
  frequency: z.enum(['weekly', 'monthly']),
  anchorDate: date,
  lastGeneratedDate: date,
  ...expenseFields,
});

const expense = z.object({
  id,
  date,
  ...expenseFields,
  seriesId: z.optional(id),
  recurrence: z.optional(recurrence),
});

const reminder = z.object({
  id,
  title: createText(100),
  fireAt: localDateTime,
  repeat: z.enum(['none', 'weekly', 'monthly']),
  kind: z.optional(z.literal('cure_ready')),
  batchId: z.optional(id),
  materialId: z.optional(id),
  snoozedUntil: z.optional(localDateTime),
  lastCompletedOccurrence: z.optional(localDateTime),
  done: z.boolean(),
});

export const format1Schema = z.object({
  materials: z.array(material),
  movements: z.array(movement),
  recipes: z.array(recipe),
  batches: z.array(batch),
  sales: z.array(sale),
  expenses: z.array(expense),
  reminders: z.array(reminder),
  settings: z.object({
    currencySymbol: createText(4),
    weightDisplay: z.enum(['g', 'oz']),
    defaultCureDays: cureDays,
  }),
});

export type Format1Tables = z.infer<typeof format1Schema>;
