import {
  calculateAmountPaid,
  calculateOutletFees,
  calculateOutletTax,
  calculateRevenue,
  findPrefillPrice,
  type Outlet,
  type RecordTables,
  type SaleAmounts,
} from '@/domain';
import { convertPercentToRatio, roundAmount, type MinorUnits } from '@/lib/decimal';
import { memoizeByValue } from '@/lib/memoize';

import type { NumberSchemas } from '../forms';
import type { SaleEntry, SaleFields } from './sale-form';

export interface ReadEntry {
  entry: SaleEntry;
  qty: number;
  unitPrice: MinorUnits;
  error?: string;
}

/** Returns a function that reads entries at the prices of `outlet`. It parses each distinct text once. */
export function createEntryReader(
  tables: RecordTables,
  outlet: Outlet | undefined,
  numbers: NumberSchemas,
) {
  const readCount = memoizeByValue((text: string) => numbers.countOrZero.safeParse(text));
  const readPrice = memoizeByValue((text: string) => numbers.optionalAmount.safeParse(text));
  const findListPrice = memoizeByValue((recipeId: string) =>
    findPrefillPrice(tables, recipeId, outlet),
  );

  function readEntry(entry: SaleEntry): ReadEntry {
    const [count, price] = [readCount(entry.qty), readPrice(entry.unitPrice)];
    const unitPrice = price.data ?? findListPrice(entry.recipeId);
    const error =
      (count.error ?? price.error)?.issues[0]?.message ??
      (unitPrice === undefined ? 'Enter a price.' : undefined);
    return { entry, qty: count.data ?? 0, unitPrice: unitPrice ?? 0, error };
  }

  return { readEntry, findListPrice };
}

/** A typed total below the list prices is a discount, and one above them adds to `otherAmount`. */
export function calculateSaleAmounts(
  fields: SaleFields,
  lines: SaleAmounts['lines'],
  outlet: Outlet | undefined,
) {
  const listValue = calculateRevenue(lines);
  const typedDiscount =
    fields.discount + roundAmount(convertPercentToRatio(fields.discountPercent).times(listValue));
  const candleTotal = fields.total ?? listValue - typedDiscount;
  const base = {
    lines,
    discount: Math.max(listValue - candleTotal, 0),
    otherAmount: fields.otherAmount + Math.max(candleTotal - listValue, 0),
    shippingCharged: fields.shippingCharged,
    isTaxIncluded: fields.taxMode === 'included',
    paymentMethod: fields.paymentMethod,
  };
  const taxed = { ...base, tax: fields.tax ?? calculateOutletTax(outlet, base) };
  const paid = calculateAmountPaid(taxed);
  const isEmpty = paid === 0 && lines.length === 0;
  return {
    ...taxed,
    fees: fields.fees ?? (isEmpty ? 0 : calculateOutletFees(outlet, taxed)),
    postage: fields.postage,
    candleTotal,
    paid,
  };
}

export type DraftAmounts = ReturnType<typeof calculateSaleAmounts>;
