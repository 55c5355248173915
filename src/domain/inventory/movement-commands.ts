import { RANGES } from '@/constants/limits';
import { allocateAmount } from '@/lib/allocation';
import type { IsoDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { roundQuantity, type MinorUnits } from '@/lib/decimal';

import { assertInRange, assertIntegerInRange, assertLineCount } from '../assertions';
import { DomainError } from '../errors';
import { findRow, getRow, parseRow, removeRow } from '../rows';
import type { Tables } from '../tables';
import { movementSchema, type AdjustmentReason, type StockMovement } from './schema';
import { appendMovements, replaceMovements } from './stock-ledger';

interface MovementInput {
  id: string;
  materialId: string;
  date: IsoDate;
}

export interface PurchaseInput extends MovementInput {
  quantity: number;
  totalCost: MinorUnits;
}

export interface SupplierOrderInput {
  date: IsoDate;
  shippingAndTax: MinorUnits;
  lines: readonly Omit<PurchaseInput, 'date'>[];
}

function assertMovementType(
  { id, type }: StockMovement,
  allowedTypes: StockMovement['type'][],
): void {
  if (!allowedTypes.includes(type)) {
    throw new DomainError('movement_not_editable', 'Movement has another type', {
      id,
      type,
      allowedTypes: allowedTypes.join('|'),
    });
  }
}

function upsertMovement(tables: Tables, movement: StockMovement): Tables {
  const existing = findRow(tables, 'movements', movement.id);
  if (!existing) return appendMovements(tables, [movement]);
  assertMovementType(existing, [movement.type]);
  const movements = tables.movements.toSpliced(
    tables.movements.indexOf(existing),
    1,
    parseRow(movementSchema, movement),
  );
  return replaceMovements(tables, movements, [existing.materialId, movement.materialId]);
}

export function savePurchase(
  tables: Tables,
  { id, materialId, date, quantity, totalCost }: PurchaseInput,
): Tables {
  assertInRange('quantity', quantity, RANGES.positiveQuantity);
  assertIntegerInRange('totalCost', totalCost, RANGES.amount);
  return upsertMovement(tables, {
    id,
    materialId,
    date,
    type: 'purchase',
    quantity: roundQuantity(quantity),
    totalCost,
  });
}

export function calculateOrderTotal({ lines, shippingAndTax }: SupplierOrderInput): MinorUnits {
  return sumBy(lines, (line) => line.totalCost) + shippingAndTax;
}

/** Saves one purchase per line, each including its share of `shippingAndTax` by line value. */
export function saveSupplierOrder(
  tables: Tables,
  { date, shippingAndTax, lines }: SupplierOrderInput,
): Tables {
  assertLineCount(lines.length);
  assertIntegerInRange('shippingAndTax', shippingAndTax, RANGES.amount);
  for (const line of lines) assertIntegerInRange('totalCost', line.totalCost, RANGES.amount);
  const shares = allocateAmount(
    shippingAndTax,
    lines.map((line) => line.totalCost),
  );
  return lines.reduce(
    (next, line, index) =>
      savePurchase(next, { ...line, date, totalCost: line.totalCost + (shares[index] ?? 0) }),
    tables,
  );
}

export function saveAdjustment(
  tables: Tables,
  {
    id,
    materialId,
    date,
    quantity,
    reason,
  }: MovementInput & { quantity: number; reason: AdjustmentReason },
): Tables {
  assertInRange('quantity', Math.abs(quantity), RANGES.positiveQuantity);
  return upsertMovement(tables, {
    id,
    materialId,
    date,
    type: 'adjustment',
    quantity: roundQuantity(quantity),
    reason,
  });
}

export function saveStockCount(
  tables: Tables,
  { id, materialId, date, countedQuantity }: MovementInput & { countedQuantity: number },
): Tables {
  assertInRange('countedQuantity', countedQuantity, RANGES.quantity);
  return upsertMovement(tables, {
    id,
    materialId,
    date,
    type: 'adjustment',
    reason: 'count_correction',
    quantity: 0,
    countedQuantity: roundQuantity(countedQuantity),
  });
}

export function removeMovement(tables: Tables, { id }: { id: string }): Tables {
  const movement = getRow(tables, 'movements', id);
  assertMovementType(movement, ['purchase', 'adjustment']);
  return replaceMovements(tables, removeRow(tables, 'movements', id).movements, [
    movement.materialId,
  ]);
}
