import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  calculateOutletFees,
  calculateOutletTax,
  findPrefillPrice,
  findRow,
  getRow,
  PAYMENT_METHODS,
  type Outlet,
  type RecordTables,
  type Sale,
} from '@/domain';
import { groupByKey, sumBy } from '@/lib/collections';
import type { MinorUnits } from '@/lib/decimal';
import type { NumberFormatter } from '@/lib/number-format';

import {
  createSelectionSchema,
  dateInputSchema,
  noteInputSchema,
  type NumberSchemas,
} from '../forms';

/** One product at one price. A blank `unitPrice` follows the outlet, and a blank `batchId` is oldest first. */
export interface SaleEntry {
  key: string;
  recipeId: string;
  qty: string;
  unitPrice: string;
  batchId: string;
  keepsPrice: boolean;
}

/** Blank `total`, `tax` and `fees` are worked out; typed ones are kept. */
export function createSaleSchema({ optionalAmount, amountOrZero, percentOrZero }: NumberSchemas) {
  return z.object({
    id: z.string(),
    /** An outlet id, or a channel for a sale without an outlet. */
    venue: createSelectionSchema('Choose where you sold.'),
    date: dateInputSchema,
    paymentMethod: z.enum(PAYMENT_METHODS),
    entries: z.custom<SaleEntry[]>(),
    total: optionalAmount,
    discount: amountOrZero,
    discountPercent: percentOrZero,
    shippingCharged: amountOrZero,
    otherAmount: amountOrZero,
    tax: optionalAmount,
    taxMode: z.enum(['included', 'added']),
    fees: optionalAmount,
    postage: amountOrZero,
    note: noteInputSchema,
  });
}

type SaleSchema = ReturnType<typeof createSaleSchema>;
export type SaleValues = z.input<SaleSchema>;
export type SaleFields = z.output<SaleSchema>;
export type SaleFormApi = UseFormReturn<SaleValues, unknown, SaleFields>;

export function createSaleEntry(recipeId: string, fields: Partial<SaleEntry> = {}): SaleEntry {
  return {
    key: recipeId,
    recipeId,
    qty: '1',
    unitPrice: '',
    batchId: '',
    keepsPrice: false,
    ...fields,
  };
}

export function getTaxMode(outlet: Outlet | undefined): SaleValues['taxMode'] {
  return outlet?.taxPercent && outlet.isTaxIncluded ? 'included' : 'added';
}

export function createBlankValues(
  tables: RecordTables,
  fields: Pick<SaleValues, 'id' | 'venue' | 'date'>,
): SaleValues {
  return {
    ...fields,
    paymentMethod: 'cash',
    entries: [],
    total: '',
    discount: '',
    discountPercent: '',
    shippingCharged: '',
    otherAmount: '',
    tax: '',
    taxMode: getTaxMode(findRow(tables, 'outlets', fields.venue)),
    fees: '',
    postage: '',
    note: '',
  };
}

/** A stored amount that today's rates would not give counts as typed, so that an edit rewrites none. */
export function createStoredValues(
  tables: RecordTables,
  sale: Sale,
  { formatAmountInput }: NumberFormatter,
): SaleValues {
  const outlet = findRow(tables, 'outlets', sale.outletId);
  const formatUnless = (amount = 0, computed: MinorUnits | null = 0) =>
    amount === computed ? '' : formatAmountInput(amount);
  const entries = [
    ...groupByKey(sale.lines, ({ batchId }) => getRow(tables, 'batches', batchId).recipeId),
  ].flatMap(([recipeId, lines]) =>
    Array.from(
      groupByKey(lines, (line) => line.unitPrice),
      ([unitPrice, group], index) =>
        createSaleEntry(recipeId, {
          key: index === 0 ? recipeId : `${recipeId}:${unitPrice}`,
          qty: String(sumBy(group, ({ qty }) => qty)),
          unitPrice: formatUnless(unitPrice, findPrefillPrice(tables, recipeId, outlet) ?? null),
        }),
    ),
  );
  const blank = createBlankValues(tables, {
    id: sale.id,
    venue: sale.outletId ?? sale.channel,
    date: sale.date,
  });
  const storedTaxMode = sale.isTaxIncluded ? 'included' : 'added';
  return {
    ...blank,
    entries,
    paymentMethod: sale.paymentMethod ?? 'cash',
    discount: formatUnless(sale.discount),
    shippingCharged: formatUnless(sale.shippingCharged),
    otherAmount: formatUnless(sale.otherAmount),
    tax: formatUnless(sale.tax, calculateOutletTax(outlet, sale)),
    taxMode: sale.tax ? storedTaxMode : blank.taxMode,
    fees: formatUnless(sale.fees, calculateOutletFees(outlet, sale)),
    postage: formatUnless(sale.postage),
    note: sale.note ?? '',
  };
}

/** The total, the discount and its percentage state one thing, so typing one clears the other two. */
export function clearOtherDiscounts(
  form: SaleFormApi,
  typedName: 'total' | 'discount' | 'discountPercent',
): void {
  for (const name of ['total', 'discount', 'discountPercent'] as const) {
    if (name !== typedName && form.getValues(name) !== '') form.setValue(name, '');
  }
}
