import { isProduced, listSnapshotMaterialIds } from '../schemas/batch';
import { listFormulaMaterialIds } from '../schemas/recipe';
import { indexById } from '../schemas/rows';
import {
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type RecordTables,
  type RowTypes,
} from '../schemas/tables';
import { findSaleError } from './sale-consistency';

export interface IntegrityViolation {
  code: 'duplicate_id' | 'missing_reference' | 'inconsistent_totals';
  tableName: RecordTableName;
  rowIndex: number;
}

type RowPredicates = { [Name in RecordTableName]?: (row: RowTypes[Name]) => boolean };

function createReferencePredicates(tables: RecordTables): RowPredicates {
  const createLookup = (rows: readonly { id: string }[]) => {
    const index = indexById(rows);
    return (id: string | undefined) => id === undefined || index.has(id);
  };
  const isMaterial = createLookup(tables.materials);
  const isOrder = createLookup(tables.supplierOrders);
  const isRecipe = createLookup(tables.recipes);
  const isBatch = createLookup(tables.batches);
  const isProducedBatch = createLookup(tables.batches.filter(isProduced));
  const isOutlet = createLookup(tables.outlets);
  const isImport = createLookup(tables.imports);
  const isSeries = createLookup(tables.expenseSeries);
  return {
    movements: (movement) =>
      isMaterial(movement.materialId) &&
      (!('batchId' in movement) || isBatch(movement.batchId)) &&
      (movement.type !== 'purchase' || isOrder(movement.orderId)),
    recipes: (recipe) => listFormulaMaterialIds(recipe).every(isMaterial),
    batches: (batch) => {
      const snapshot = batch.status === 'planned' ? undefined : batch.recipeSnapshot;
      return (
        isRecipe(batch.recipeId) &&
        (!snapshot || listSnapshotMaterialIds(snapshot).every(isMaterial))
      );
    },
    sales: (sale) =>
      isOutlet(sale.outletId) &&
      isImport(sale.origin?.importId) &&
      sale.lines.every((line) => isProducedBatch(line.batchId)),
    productMatches: (match) => isRecipe(match.recipeId),
    burnTests: (burnTest) => isProducedBatch(burnTest.batchId),
    expenses: (expense) => isSeries(expense.seriesId) && isOutlet(expense.outletId),
    expenseSeries: (series) => isOutlet(series.outletId),
    reminders: ({ batchId, materialId }) => isBatch(batchId) && isMaterial(materialId),
  };
}

const TOTAL_PREDICATES: RowPredicates = {
  sales: (sale) => !findSaleError(sale),
  movements: (movement) =>
    movement.type !== 'purchase' || movement.shippingShare <= movement.totalCost,
  batches: (batch) =>
    isProduced(batch)
      ? batch.unitsRemaining >= 0
      : batch.unitsRemaining + batch.writeOffs.length === 0,
};

function findFailingIndex<Name extends RecordTableName>(
  tables: RecordTables,
  tableName: Name,
  predicates: RowPredicates,
): number {
  const rows: readonly RowTypes[Name][] = tables[tableName];
  const isValid = predicates[tableName];
  return isValid ? rows.findIndex((row) => !isValid(row)) : -1;
}

function findDuplicateIndex(rows: readonly { id: string }[]): number {
  const ids = new Set<string>();
  return rows.findIndex(({ id }, index) => ids.add(id).size === index);
}

/** Finds contradictory facts in schema-valid tables whose derived fields have been rebuilt. */
export function findIntegrityViolation(tables: RecordTables): IntegrityViolation | undefined {
  const references = createReferencePredicates(tables);
  const checks: [IntegrityViolation['code'], (tableName: RecordTableName) => number][] = [
    ['duplicate_id', (tableName) => findDuplicateIndex(tables[tableName])],
    ['missing_reference', (tableName) => findFailingIndex(tables, tableName, references)],
    ['inconsistent_totals', (tableName) => findFailingIndex(tables, tableName, TOTAL_PREDICATES)],
  ];
  for (const [code, findRowIndex] of checks) {
    for (const tableName of RECORD_TABLE_NAMES) {
      const rowIndex = findRowIndex(tableName);
      if (rowIndex >= 0) return { code, tableName, rowIndex };
    }
  }
  return undefined;
}
