import { RANGES } from '@/constants/limits';
import type { IsoDate } from '@/lib/calendar';
import { roundQuantity } from '@/lib/decimal';

import { getSupplierOrder } from '../queries/supplier-orders';
import { DomainError } from '../schemas/errors';
import {
  isStockCorrection,
  type AdjustmentReason,
  type OpeningStock,
  type StockCorrection,
  type StockMovement,
} from '../schemas/movement';
import { getRow, removeRow, upsertRow, upsertRows } from '../schemas/rows';
import { assertInRange, assertNotFutureDate, assertWholeVessels } from './assertions';
import { defineCommand, type Command } from './command';
import { createPricedFields, findEditableMovement } from './movement-rows';
import { removeSupplierOrder, saveSupplierOrder, type PurchaseInput } from './supplier-orders';

interface MovementInput {
  id: string;
  materialId: string;
  date: IsoDate;
}

function getTypedQuantity(correction: StockCorrection): number {
  return correction.type === 'count' ? correction.countedQuantity : correction.quantity;
}

const saveCorrections = defineCommand<readonly StockCorrection[]>(
  (tables, corrections, context) => {
    for (const correction of corrections) {
      const stored = findEditableMovement(tables, correction.id, isStockCorrection);
      assertNotFutureDate(correction.date, stored?.date, context);
      assertWholeVessels(
        getRow(tables, 'materials', correction.materialId),
        getTypedQuantity(correction),
        stored && getTypedQuantity(stored),
      );
    }
    return upsertRows(tables, 'movements', corrections);
  },
);

export const saveAdjustment: Command<
  MovementInput & { quantity: number; reason: AdjustmentReason }
> = (tables, input, context) => {
  assertInRange('quantity', Math.abs(input.quantity), RANGES.positiveQuantity);
  return saveCorrections(
    tables,
    [{ ...input, type: 'adjustment', quantity: roundQuantity(input.quantity) }],
    context,
  );
};

type CountInput = MovementInput & { countedQuantity: number };

export const saveStockCounts: Command<readonly CountInput[]> = (tables, inputs, context) => {
  const counts = inputs.map((input): StockCorrection => {
    assertInRange('countedQuantity', input.countedQuantity, RANGES.quantity);
    return { ...input, type: 'count', countedQuantity: roundQuantity(input.countedQuantity) };
  });
  return saveCorrections(tables, counts, context);
};

export const saveStockCount: Command<CountInput> = (tables, input, context) =>
  saveStockCounts(tables, [input], context);

/** A material has one opening stock, so this replaces the stored one whatever its id. */
export const saveOpeningStock = defineCommand<PurchaseInput>((tables, input, context) => {
  const material = getRow(tables, 'materials', input.materialId);
  const isOpeningStock = (movement: StockMovement): movement is OpeningStock =>
    movement.type === 'opening_stock' && movement.materialId === material.id;
  const stored =
    findEditableMovement(tables, input.id, isOpeningStock) ?? tables.movements.find(isOpeningStock);
  assertNotFutureDate(input.date, stored?.date, context);
  return upsertRow(tables, 'movements', {
    ...createPricedFields(tables, material, input, stored?.quantity),
    id: stored?.id ?? input.id,
    type: 'opening_stock',
    date: input.date,
  });
});

const removeSingleMovement = defineCommand<{ id: string }>((tables, { id }) =>
  removeRow(tables, 'movements', id),
);

/** The other lines of a purchase's order take over its share of shipping. */
export const removeMovement: Command<{ id: string }> = (tables, { id }, context) => {
  const movement = getRow(tables, 'movements', id);
  if ('batchId' in movement) {
    throw new DomainError('movement_not_editable', 'Movement belongs to a batch', {
      id,
      batchId: movement.batchId,
    });
  }
  if (movement.type !== 'purchase') return removeSingleMovement(tables, { id }, context);
  const order = getSupplierOrder(tables, movement.orderId);
  const lines = order.lines.filter((line) => line.id !== id);
  return lines.length > 0
    ? saveSupplierOrder(tables, { ...order, lines }, context)
    : removeSupplierOrder(tables, order, context);
};
