import { RANGES } from '@/constants/limits';
import { allocateAmount } from '@/lib/allocation';
import type { IsoDate } from '@/lib/calendar';
import { upsertById } from '@/lib/collections';

import { canBecomeOpeningStock } from '../queries/materials';
import {
  getSupplierOrder,
  isOrderLine,
  listOrderLines,
  type OrderLine,
  type SupplierOrderInput,
} from '../queries/supplier-orders';
import { DomainError } from '../schemas/errors';
import { hasPrice, type Purchase } from '../schemas/movement';
import { findRow, getRow, removeRow, upsertRow } from '../schemas/rows';
import type { Tables } from '../schemas/tables';
import {
  assertInRange,
  assertIntegerInRange,
  assertLineCount,
  assertNotFutureDate,
} from './assertions';
import { defineCommand, type Command } from './command';
import { createPricedFields, findEditableMovement, replaceMovements } from './movement-rows';

export interface PurchaseInput extends OrderLine {
  date: IsoDate;
}

/** Saves one purchase per line, each including its share of `shippingAndTax` by line value. */
export const saveSupplierOrder = defineCommand<SupplierOrderInput>(
  (tables, { id, date, shippingAndTax, lines, replacedExpenseId }, context) => {
    assertLineCount(lines.length);
    assertInRange('lines.length', lines.length, {
      min: 1,
      max: new Set(lines.map((line) => line.id)).size,
    });
    assertNotFutureDate(date, findRow(tables, 'supplierOrders', id)?.date, context);
    assertIntegerInRange('shippingAndTax', shippingAndTax, RANGES.amount);
    const pricedLines = lines.map((line) => {
      const stored = findEditableMovement(tables, line.id, (movement) => isOrderLine(movement, id));
      const storedQuantity = stored?.materialId === line.materialId ? stored.quantity : undefined;
      return createPricedFields(
        tables,
        getRow(tables, 'materials', line.materialId),
        line,
        storedQuantity,
      );
    });
    const shares = allocateAmount(
      shippingAndTax,
      lines.map((line) => line.totalCost),
    );
    const purchases = pricedLines.map((line, lineIndex): Purchase => {
      const shippingShare = shares[lineIndex] ?? 0;
      const totalCost = line.totalCost + shippingShare;
      return { ...line, type: 'purchase', date, orderId: id, lineIndex, shippingShare, totalCost };
    });
    const next = replacedExpenseId ? removeRow(tables, 'expenses', replacedExpenseId) : tables;
    return replaceMovements(
      upsertRow(next, 'supplierOrders', { id, date, shippingAndTax }),
      listOrderLines(tables, id),
      purchases,
    );
  },
);

export const removeSupplierOrder = defineCommand<{ id: string }>((tables, { id }) =>
  replaceMovements(removeRow(tables, 'supplierOrders', id), listOrderLines(tables, id), []),
);

/** Saves an order of one line, or changes that line and the date of the order that it is in. */
export const savePurchase: Command<PurchaseInput> = (tables, { date, ...line }, context) => {
  const stored = findEditableMovement(tables, line.id, (movement) => movement.type === 'purchase');
  const order = stored
    ? getSupplierOrder(tables, stored.orderId)
    : { id: context.generateId(), shippingAndTax: 0, lines: [] };
  return saveSupplierOrder(
    tables,
    { ...order, date, lines: upsertById(order.lines, line) },
    context,
  );
};

/** Takes a purchase, with its share of shipping, out of its order. An order ends with its last line. */
function detachFromOrder(tables: Tables, { orderId, shippingShare }: Purchase): Tables {
  const order = getRow(tables, 'supplierOrders', orderId);
  return listOrderLines(tables, orderId).length === 1
    ? removeRow(tables, 'supplierOrders', orderId)
    : upsertRow(tables, 'supplierOrders', {
        ...order,
        shippingAndTax: order.shippingAndTax - shippingShare,
      });
}

/** Turns a material's first purchase into its opening stock, or opening stock into a purchase. */
export const markOpeningStock = defineCommand<{ id: string; isOpeningStock: boolean }>(
  (tables, { id, isOpeningStock }, context) => {
    const stored = findEditableMovement(tables, getRow(tables, 'movements', id).id, hasPrice);
    if (!stored || (stored.type === 'opening_stock') === isOpeningStock) return tables;
    if (stored.type === 'opening_stock') {
      const order = { id: context.generateId(), date: stored.date, shippingAndTax: 0 };
      return replaceMovements(
        upsertRow(tables, 'supplierOrders', order),
        [stored],
        [{ ...stored, type: 'purchase', orderId: order.id, lineIndex: 0, shippingShare: 0 }],
      );
    }
    if (!canBecomeOpeningStock(tables, stored)) {
      throw new DomainError(
        'not_first_purchase',
        'Material has an earlier purchase or opening stock',
        { id },
      );
    }
    return replaceMovements(
      detachFromOrder(tables, stored),
      [stored],
      [{ ...stored, type: 'opening_stock' }],
    );
  },
);
