import { sumBy } from '@/lib/collections';
import { roundAmount, toDecimal } from '@/lib/decimal';

import { calculateReturnedTax } from '../../ledger/sale-postings';
import { RowError } from '../import-error';
import { allocateDiscount, defineLayout } from './layout';
import type { SourceOrder } from './types';

export const SHOPIFY_LAYOUT = defineLayout({
  source: 'shopify',
  dateColumn: 'Created at',
  textColumns: ['Name', 'Lineitem name', 'Cancelled at'],
  numberColumns: [
    'Shipping',
    'Taxes',
    'Total',
    'Discount Amount',
    'Refunded Amount',
    'Lineitem quantity',
    'Lineitem price',
  ],
  getGroupKey: (row) => row.getId('Name'),
  readRecord(rows, dated) {
    const totals = rows.find((row) => row.getText('Total')) ?? rows[0];
    const orderId = totals.getId('Name');
    const paid = totals.getAmount('Total');
    const refund = { ...dated, id: orderId, saleKeys: [orderId] };
    if (totals.getText('Cancelled at'))
      return { ...refund, kind: 'cancellation', amount: paid, tax: 0 };

    const lines = rows.map((row) => {
      const [name, qty] = [row.getText('Lineitem name'), row.getNumber('Lineitem quantity')];
      if (!name) throw new RowError('invalid_cell', 'Lineitem name');
      return {
        productKey: name,
        name,
        qty,
        total: roundAmount(toDecimal(qty).times(row.getAmount('Lineitem price'))),
      };
    });
    const isTip = ({ name }: { name: string }) => name.toLowerCase() === 'tip';
    const [shipping, tax] = [totals.getAmount('Shipping', 0), totals.getAmount('Taxes', 0)];
    const discount = totals.getAmount('Discount Amount', 0);
    const refunded = totals.getAmount('Refunded Amount', 0);
    const addedTax = paid - (sumBy(lines, ({ total }) => total) - discount + shipping);
    if ((addedTax !== tax && addedTax !== 0) || tax > paid || refunded > paid)
      throw new RowError('totals_mismatch');
    const order: SourceOrder = {
      ...dated,
      kind: 'order',
      orderId,
      paymentMethod: 'card',
      items: allocateDiscount(
        lines.filter((line) => !isTip(line)),
        discount,
      ),
      shipping,
      tips: sumBy(lines.filter(isTip), ({ total }) => total),
      tax,
      isTaxIncluded: addedTax !== tax,
    };
    if (refunded === 0) return order;
    return [
      order,
      {
        ...refund,
        kind: 'refund',
        amount: refunded,
        tax: calculateReturnedTax(refunded, tax, paid),
      },
    ];
  },
});
