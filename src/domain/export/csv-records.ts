// Each function maps a row to a record whose keys, in order, are the CSV header.
import type { CsvCell } from '@/lib/csv';
import { convertToMajorUnits, type MinorUnits } from '@/lib/decimal';

import { getBatchName } from '../batches/queries';
import type { Batch, WriteOff } from '../batches/schema';
import { countSoldUnits, countWrittenOffUnits, isProduced } from '../batches/status';
import type { Expense } from '../expenses/schema';
import { calculateMaterialValue } from '../inventory/queries';
import type { Material, StockMovement } from '../inventory/schema';
import { calculateRecipeCosting, findCostOmissions } from '../recipes/costing';
import type { Recipe } from '../recipes/schema';
import type { Reminder } from '../reminders/schema';
import { getRow } from '../rows';
import type { Sale, SaleLine } from '../sales/schema';
import type { RecordTables } from '../tables';

function createAmountCell(amount: MinorUnits | undefined): CsvCell {
  return amount === undefined ? undefined : { literal: convertToMajorUnits(amount).toFixed(2) };
}

function createDateCell(date: string | undefined): CsvCell {
  return date === undefined ? undefined : { literal: date };
}

function createBatchCells(tables: RecordTables, batchId: string | undefined) {
  return {
    batch_id: batchId,
    batch: batchId && getBatchName(tables, getRow(tables, 'batches', batchId)),
  };
}

function createMaterialCells(tables: RecordTables, materialId: string | undefined) {
  return {
    material_id: materialId,
    material: materialId && getRow(tables, 'materials', materialId).name,
  };
}

export function createSaleLineRecord(
  tables: RecordTables,
  { sale, line, fees }: { sale: Sale; line: SaleLine; fees: MinorUnits },
) {
  return {
    date: createDateCell(sale.date),
    channel: sale.channel,
    batch: createBatchCells(tables, line.batchId).batch,
    qty: line.qty,
    unit_price: createAmountCell(line.unitPrice),
    fees: createAmountCell(fees),
  };
}

export function createExpenseRecord({ id, date, category, amount, note, recurrence }: Expense) {
  return {
    id,
    date: createDateCell(date),
    category,
    amount: createAmountCell(amount),
    note,
    repeat: recurrence?.frequency,
  };
}

export function createBatchRecord(tables: RecordTables, batch: Batch) {
  // A cancelled batch exports no output or cost, so that column sums count only real production.
  const produced = isProduced(batch) ? batch : undefined;
  return {
    ...createBatchCells(tables, batch.id),
    recipe_id: batch.recipeId,
    recipe: getRow(tables, 'recipes', batch.recipeId).name,
    status: batch.status,
    pour_date: createDateCell(batch.pourDate),
    cure_days: batch.cureDays,
    cured_date: createDateCell(batch.curedDate),
    planned_count: batch.plannedCount,
    actual_count: produced?.actualCount,
    waste_g: produced?.wasteG,
    sold: countSoldUnits(batch),
    written_off: countWrittenOffUnits(batch),
    units_remaining: batch.unitsRemaining,
    total_cost: createAmountCell(produced?.totalCost),
    unit_cost: createAmountCell(produced?.unitCost),
    cost_incomplete: findCostOmissions(produced?.recipeSnapshot) !== undefined,
    opening_stock: batch.isOpeningStock ?? false,
    rating: batch.rating,
    result_notes: batch.resultNotes,
  };
}

export function createWriteOffRecord(
  tables: RecordTables,
  { id, date, batch, quantity, reason, cost }: WriteOff & { batch: Batch; cost: MinorUnits },
) {
  return {
    id,
    date: createDateCell(date),
    ...createBatchCells(tables, batch.id),
    qty: quantity,
    reason,
    cost: createAmountCell(cost),
  };
}

export function createMaterialRecord(material: Material) {
  return {
    id: material.id,
    name: material.name,
    category: material.category,
    on_hand: material.onHand,
    reorder_level: material.reorderLevel,
    unit: material.unit,
    avg_unit_cost: { literal: convertToMajorUnits(material.avgUnitCost).round(10).toFixed() },
    stock_value: createAmountCell(calculateMaterialValue(material)),
    density_g_per_ml: material.densityGPerMl,
    supplier_note: material.supplierNote,
    archived: material.archived,
  };
}

export function createMovementRecord(tables: RecordTables, movement: StockMovement) {
  return {
    id: movement.id,
    date: createDateCell(movement.date),
    ...createMaterialCells(tables, movement.materialId),
    type: movement.type,
    quantity: movement.quantity,
    counted_quantity: movement.countedQuantity,
    unit: getRow(tables, 'materials', movement.materialId).unit,
    total_cost: createAmountCell(movement.totalCost),
    reason: movement.reason,
    ...createBatchCells(tables, movement.batchId),
  };
}

export function createRecipeRecord(tables: RecordTables, recipe: Recipe) {
  const { unitCost, omissions } = calculateRecipeCosting(tables, recipe);
  return {
    id: recipe.id,
    name: recipe.name,
    fill_weight_g: recipe.fillWeightG,
    fragrance_load_pct: recipe.fragranceLoadPct,
    unit_cost: createAmountCell(unitCost),
    cost_incomplete: omissions !== undefined,
    default_price: createAmountCell(recipe.defaultPrice),
    notes: recipe.notes,
    archived: recipe.archived,
  };
}

export function createComponentRecords(tables: RecordTables, recipe: Recipe) {
  const components = [
    ...recipe.waxes.map(({ materialId, percent }) => ({
      role: 'wax',
      materialId,
      quantity: percent,
    })),
    {
      role: 'fragrance',
      materialId: recipe.fragranceMaterialId,
      quantity: recipe.fragranceLoadPct,
    },
    { role: 'vessel', materialId: recipe.vesselMaterialId, quantity: 1 },
    ...recipe.extras.map(({ materialId, qtyPerUnit }) => ({
      role: 'extra',
      materialId,
      quantity: qtyPerUnit,
    })),
  ];
  return components.flatMap(({ role, materialId, quantity }) => {
    if (!materialId) return [];
    const unit =
      role === 'wax' || role === 'fragrance'
        ? 'percent_of_wax'
        : getRow(tables, 'materials', materialId).unit;
    return {
      recipe_id: recipe.id,
      recipe: recipe.name,
      role,
      ...createMaterialCells(tables, materialId),
      quantity,
      unit,
    };
  });
}

export function createReminderRecord(
  tables: RecordTables,
  { id, title, fireAt, repeat, done, batchId, materialId }: Reminder,
) {
  return {
    id,
    title,
    fire_at: createDateCell(fireAt),
    repeat,
    done,
    ...createBatchCells(tables, batchId),
    ...createMaterialCells(tables, materialId),
  };
}
