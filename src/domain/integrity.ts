import { groupByKey, sumBy } from '@/lib/collections';

import { countSoldUnits, isProduced, setUnitsRemaining } from './batches/status';
import { getStockHistory } from './inventory/queries';
import { listFormulaMaterialIds } from './recipes/schema';
import {
  RECORD_TABLE_NAMES,
  type RecordTableName,
  type RecordTables,
  type RowTypes,
} from './tables';
import { calculateBatchUnitCost } from './recipes/costing';

export interface IntegrityViolation {
  code: 'duplicate_id' | 'missing_reference' | 'inconsistent_totals';
  tableName: RecordTableName;
  rowIndex: number;
}

type RowPredicates = { [Name in RecordTableName]?: (row: RowTypes[Name]) => boolean };

function createReferencePredicates(tables: RecordTables): RowPredicates {
  const createLookup = (rows: readonly { id: string }[]) => {
    const ids = new Set(rows.map((row) => row.id));
    return (id: string | undefined) => id === undefined || ids.has(id);
  };
  const isMaterial = createLookup(tables.materials);
  const isRecipe = createLookup(tables.recipes);
  const isBatch = createLookup(tables.batches);
  return {
    movements: ({ type, materialId, batchId }) =>
      isMaterial(materialId) &&
      isBatch(batchId) &&
      type.startsWith('batch_') === (batchId !== undefined),
    recipes: (recipe) => listFormulaMaterialIds(recipe).every(isMaterial),
    batches: ({ recipeId, recipeSnapshot }) =>
      isRecipe(recipeId) &&
      (!recipeSnapshot ||
        [
          ...listFormulaMaterialIds(recipeSnapshot),
          ...recipeSnapshot.rates.map((rate) => rate.materialId),
        ].every(isMaterial)),
    sales: (sale) => sale.lines.every((line) => isBatch(line.batchId)),
    expenses: ({ recurrence, seriesId }) => !recurrence || seriesId !== undefined,
    reminders: ({ batchId, materialId }) => isBatch(batchId) && isMaterial(materialId),
  };
}

function createInvariantPredicates(tables: RecordTables): RowPredicates {
  const linesByBatchId = groupByKey(
    tables.sales.flatMap((sale) => sale.lines),
    (line) => line.batchId,
  );
  const movementsByBatchId = groupByKey(tables.movements, (movement) => movement.batchId);
  const storedMovements = new Set(tables.movements);
  return {
    materials: (material) => {
      const history = getStockHistory(tables, material.id);
      const { onHand = 0, avgUnitCost = 0 } = history.at(-1) ?? {};
      // The replay returns a new object for a movement whose derived fields differ from the stored ones.
      return (
        onHand === material.onHand &&
        avgUnitCost === material.avgUnitCost &&
        history.every(({ movement }) => storedMovements.has(movement)) &&
        (material.unit === 'ml') === (material.densityGPerMl !== undefined)
      );
    },
    batches: (batch) => {
      const { actualCount, totalCost, unitsRemaining } = batch;
      const movements = movementsByBatchId.get(batch.id) ?? [];
      const movementCost = sumBy(
        movements,
        (movement) => (movement.totalCost ?? 0) * (movement.type === 'batch_use' ? 1 : -1),
      );
      if (countSoldUnits(batch) !== sumBy(linesByBatchId.get(batch.id) ?? [], (line) => line.qty))
        return false;
      if (!isProduced(batch)) return unitsRemaining === 0 && movementCost === 0;
      return (
        actualCount !== undefined &&
        totalCost !== undefined &&
        batch.unitCost === calculateBatchUnitCost(totalCost, actualCount) &&
        batch.status === setUnitsRemaining(batch, unitsRemaining).status &&
        (batch.isOpeningStock
          ? movements.length === 0
          : batch.recipeSnapshot !== undefined && movementCost === totalCost)
      );
    },
  };
}

function findFailingIndex<Name extends RecordTableName>(
  tables: RecordTables,
  tableName: Name,
  predicates: RowPredicates,
): number {
  const rows: readonly RowTypes[Name][] = tables[tableName];
  return rows.findIndex((row) => predicates[tableName]?.(row) === false);
}

function findDuplicateIndex(rows: readonly { id: string }[]): number {
  const ids = new Set<string>();
  return rows.findIndex(({ id }, index) => ids.add(id).size === index);
}

/** Checks schema-valid tables from an external source for the properties that commands maintain. */
export function findIntegrityViolation(tables: RecordTables): IntegrityViolation | undefined {
  const references = createReferencePredicates(tables);
  const invariants = createInvariantPredicates(tables);
  const checks: [IntegrityViolation['code'], (tableName: RecordTableName) => number][] = [
    ['duplicate_id', (tableName) => findDuplicateIndex(tables[tableName])],
    ['missing_reference', (tableName) => findFailingIndex(tables, tableName, references)],
    ['inconsistent_totals', (tableName) => findFailingIndex(tables, tableName, invariants)],
  ];
  for (const [code, findRowIndex] of checks) {
    for (const tableName of RECORD_TABLE_NAMES) {
      const rowIndex = findRowIndex(tableName);
      if (rowIndex >= 0) return { code, tableName, rowIndex };
    }
  }
  return undefined;
}
