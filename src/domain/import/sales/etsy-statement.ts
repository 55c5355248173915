import { RowError } from '../import-error';
import { defineLayout } from './layout';

const ORDER_PATTERN = /order #\s*(\d+)/i;
const CHARGE_TYPES = ['fee', 'marketing', 'tax', 'vat', 'buyer fee'];

export const ETSY_STATEMENT_LAYOUT = defineLayout({
  source: 'etsy_statement',
  dateColumn: 'Date',
  textColumns: ['Type', 'Title', 'Info'],
  numberColumns: ['Net'],
  readRecord([row], dated) {
    const rowType = row.getText('Type').toLowerCase();
    const title = row.getText('Title');
    if (rowType === 'deposit' || rowType === 'payment')
      return { ...dated, kind: 'statement', type: 'transfer', net: 0 };
    const entry = { ...dated, kind: 'statement', net: row.getSignedAmount('Net') } as const;
    if (rowType === 'shipping') return { ...entry, type: 'postage' };
    if (rowType === 'sale' || rowType === 'refund') {
      const orderId = ORDER_PATTERN.exec(title)?.[1];
      if (!orderId) throw new RowError('invalid_cell', 'Title');
      return { ...entry, type: rowType, orderId };
    }
    if (!CHARGE_TYPES.includes(rowType)) throw new RowError('unknown_type');
    const orderId = ORDER_PATTERN.exec(row.getText('Info'))?.[1];
    if (!orderId) {
      if (rowType === 'marketing') return { ...entry, type: 'advertising' };
      return { ...entry, type: /listing/i.test(title) ? 'listing' : 'other' };
    }
    const isBuyerTax = rowType === 'buyer fee' || (/tax|vat/.test(rowType) && /buyer/i.test(title));
    if (isBuyerTax) return { ...entry, orderId, type: entry.net > 0 ? 'refund_tax' : 'buyer_tax' };
    return { ...entry, orderId, type: 'fee' };
  },
});
