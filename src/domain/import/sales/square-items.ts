import { MAX_ID_LENGTH } from '@/constants/limits';
import { sumBy } from '@/lib/collections';

import { RowError } from '../import-error';
import { defineLayout } from './layout';

export const SQUARE_LAYOUT = defineLayout({
  source: 'square',
  dateColumn: 'Date',
  textColumns: [
    'Transaction ID',
    'Payment ID',
    'Event Type',
    'Item',
    'Price Point Name',
    'Modifiers Applied',
    'Card Brand',
  ],
  numberColumns: ['Qty', 'Gross Sales', 'Discounts', 'Tax'],
  getGroupKey: (row) => `${row.getText('Event Type').toLowerCase()}:${row.getId('Transaction ID')}`,
  readRecord(rows, dated) {
    const [first] = rows;
    const id = first.getId('Transaction ID');
    const paymentIds = first
      .getText('Payment ID')
      .split(/[\s,]+/)
      .filter(Boolean);
    if (paymentIds.some(({ length }) => length > MAX_ID_LENGTH))
      throw new RowError('invalid_cell', 'Payment ID');
    const eventType = first.getText('Event Type').toLowerCase();
    if (eventType === 'refund') {
      const tax = 0 - sumBy(rows, (row) => row.getSignedAmount('Tax', 0));
      const netSales = sumBy(
        rows,
        (row) => row.getSignedAmount('Gross Sales') + row.getSignedAmount('Discounts', 0),
      );
      if (netSales > 0 || tax < 0) throw new RowError('totals_mismatch');
      return { ...dated, kind: 'refund', id, saleKeys: paymentIds, amount: tax - netSales, tax };
    }
    if (eventType !== 'payment') throw new RowError('unknown_type');
    const items = rows.map((row) => {
      const pricePoint = row.getText('Price Point Name').replace(/^regular$/i, '');
      const name = [
        row.getText('Item') || 'Custom Amount',
        pricePoint,
        row.getText('Modifiers Applied'),
      ]
        .filter(Boolean)
        .join(' · ');
      const [total, discount] = [
        row.getAmount('Gross Sales'),
        0 - row.getSignedAmount('Discounts', 0),
      ];
      if (discount < 0 || discount > total) throw new RowError('totals_mismatch');
      return { productKey: name, name, qty: row.getNumber('Qty'), total, discount };
    });
    return {
      ...dated,
      kind: 'order',
      orderId: id,
      paymentIds,
      paymentMethod: first.getText('Card Brand') ? 'card' : 'cash',
      items,
      shipping: 0,
      tips: 0,
      tax: sumBy(rows, (row) => row.getAmount('Tax', 0)),
      isTaxIncluded: false,
    };
  },
});
