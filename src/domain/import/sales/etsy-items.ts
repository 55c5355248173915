import { memoizeByIdentity } from '@/lib/memoize';

import { allocateDiscount, defineLayout } from './layout';
import type { SourceRow } from './types';

const PERSONALIZATION_PATTERN = /(?:^|,)[^,:]*person+ali[^,:]*:/i;

/** Returns the options before a buyer's personalization text, and the parts from there on. */
function splitVariations(row: SourceRow<'Variations'>): [options: string[], remainder: string[]] {
  const [options = '', ...remainder] = row.getText('Variations').split(PERSONALIZATION_PATTERN);
  const splitParts = (text: string) => text.split(/\s*,\s*/).filter(Boolean);
  return [splitParts(options), remainder.flatMap(splitParts)];
}

const collectShopOptions = memoizeByIdentity(
  (rows: readonly SourceRow<'Variations'>[]) =>
    new Set(rows.flatMap((row) => splitVariations(row)[0])),
);

export const ETSY_ITEMS_LAYOUT = defineLayout({
  source: 'etsy_items',
  dateColumn: 'Sale Date',
  textColumns: ['Order ID', 'Listing ID', 'Item Name', 'Variations'],
  numberColumns: ['Quantity', 'Item Total', 'Discount Amount', 'Order Shipping', 'Order Sales Tax'],
  aliases: { 'order delivery': 'order shipping' },
  monthFirstPattern: /^\d\d\/\d\d\/\d\d$/,
  getGroupKey: (row) => row.getId('Order ID'),
  readRecord(rows, dated, allRows) {
    // One row holds the whole order's amount. It is the first, unless a spreadsheet sorted the file.
    const getOrderAmount = (column: 'Discount Amount' | 'Order Shipping' | 'Order Sales Tax') =>
      rows.map((row) => row.getAmount(column, 0)).find(Boolean) ?? 0;
    const items = rows.map((row) => {
      // Text after a personalization is kept only where another row proves it to be one of the shop's options.
      const [leading, remainder] = splitVariations(row);
      const options = leading.concat(
        remainder.filter((part) => collectShopOptions(allRows).has(part)),
      );
      return {
        productKey: [row.getId('Listing ID'), ...options].join(' · '),
        name: [row.getText('Item Name'), ...options].join(' · '),
        qty: row.getNumber('Quantity'),
        total: row.getAmount('Item Total'),
      };
    });
    return {
      ...dated,
      kind: 'order',
      orderId: rows[0].getId('Order ID'),
      paymentMethod: 'card',
      items: allocateDiscount(items, getOrderAmount('Discount Amount')),
      shipping: getOrderAmount('Order Shipping'),
      tips: 0,
      tax: getOrderAmount('Order Sales Tax'),
      isTaxIncluded: false,
    };
  },
});
