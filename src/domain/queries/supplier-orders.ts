import { sortByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import type { InputUnit } from '@/lib/units';

import type { Purchase, StockMovement, SupplierOrder } from '../schemas/movement';
import { getRow } from '../schemas/rows';
import type { RecordTables } from '../schemas/tables';

export interface OrderLine {
  id: string;
  materialId: string;
  quantity: number;
  /** The line's own price, without shipping and tax. */
  totalCost: MinorUnits;
  /** The unit in which `quantity`, which is in stock units, was typed. */
  inputUnit?: InputUnit;
}

export interface SupplierOrderInput extends SupplierOrder {
  lines: readonly OrderLine[];
  /** An expense that was really this order, and is removed with the same commit. */
  replacedExpenseId?: string;
}

export function isOrderLine(movement: StockMovement, orderId: string): movement is Purchase {
  return movement.type === 'purchase' && movement.orderId === orderId;
}

export function listOrderLines(tables: RecordTables, orderId: string): Purchase[] {
  const lines = tables.movements.filter((movement) => isOrderLine(movement, orderId));
  return sortByKey(lines, (line) => line.lineIndex);
}

/** Returns the order as it was printed, which is the input that saves it unchanged. */
export function getSupplierOrder(tables: RecordTables, orderId: string): SupplierOrderInput {
  return {
    ...getRow(tables, 'supplierOrders', orderId),
    lines: listOrderLines(tables, orderId).map(
      ({ id, materialId, quantity, totalCost, shippingShare, inputUnit }) => ({
        id,
        materialId,
        quantity,
        totalCost: totalCost - shippingShare,
        inputUnit,
      }),
    ),
  };
}

export function calculateOrderTotal({
  lines,
  shippingAndTax,
}: Pick<SupplierOrderInput, 'lines' | 'shippingAndTax'>): MinorUnits {
  return sumBy(lines, (line) => line.totalCost) + shippingAndTax;
}
