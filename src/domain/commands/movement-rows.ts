import { RANGES } from '@/constants/limits';
import { roundQuantity } from '@/lib/decimal';
import { getDisplayUnit } from '@/lib/units';

import type { OrderLine } from '../queries/supplier-orders';
import { DomainError } from '../schemas/errors';
import type { Material } from '../schemas/material';
import { movementSchema, type StockMovement } from '../schemas/movement';
import { indexById, parseRow } from '../schemas/rows';
import type { RecordTables, Tables } from '../schemas/tables';
import { assertInRange, assertIntegerInRange, assertWholeVessels } from './assertions';

/**
 * Replaces the `stored` movements of one record. Each keeps the entry order of its id, and a new one
 * follows the record's others, or ends the table when the record is new.
 */
export function replaceMovements(
  tables: Tables,
  stored: readonly StockMovement[],
  movements: readonly StockMovement[],
): Tables {
  const pending = new Map(
    movements.map((movement) => [movement.id, parseRow(movementSchema, movement)]),
  );
  const rows = tables.movements;
  const indexes = stored.map((movement) => rows.lastIndexOf(movement));
  const replacements = stored.map(({ id }) => pending.get(id));
  for (const { id } of stored) pending.delete(id);
  const insertionIndex = stored.length > 0 ? Math.max(...indexes) + 1 : rows.length;
  const edited: (StockMovement | undefined)[] = rows
    .slice(0, insertionIndex)
    .concat([...pending.values()], rows.slice(insertionIndex));
  indexes.forEach((rowIndex, index) => (edited[rowIndex] = replacements[index]));
  return { ...tables, movements: edited.filter((movement) => movement !== undefined) };
}

/** Returns the stored movement with `id`, if any. Throws when `isEditable` rejects it. */
export function findEditableMovement<Editable extends StockMovement>(
  tables: RecordTables,
  id: string,
  isEditable: (movement: StockMovement) => movement is Editable,
): Editable | undefined {
  const movement = indexById(tables.movements).get(id);
  if (!movement || isEditable(movement)) return movement;
  throw new DomainError('movement_not_editable', 'Movement belongs to another record', {
    id,
    type: movement.type,
  });
}

/** Validates the fields that a purchase and opening stock share. */
export function createPricedFields(
  tables: Tables,
  material: Material,
  { id, quantity, totalCost, inputUnit }: Omit<OrderLine, 'materialId'>,
  storedQuantity?: number,
) {
  assertInRange('quantity', quantity, RANGES.positiveQuantity);
  assertIntegerInRange('totalCost', totalCost, RANGES.amount);
  assertWholeVessels(material, quantity, storedQuantity);
  const defaultUnit = getDisplayUnit(material.unit, tables.settings.weightDisplay);
  return {
    id,
    materialId: material.id,
    quantity: roundQuantity(quantity),
    totalCost,
    inputUnit: inputUnit === defaultUnit ? undefined : inputUnit,
  };
}
