import * as domain from '@/domain';
import { completeSteps } from '@/lib/steps';

/** Fills every cell that holds a buyer's data in a real file. */
export const BUYER_MARKER = 'BUYER-DATA';

const ETSY_ITEMS_HEADER =
  'Sale Date,Item Name,Buyer,Quantity,Price,Coupon Code,Coupon Details,Discount Amount,Shipping Discount,Order Shipping,Order Sales Tax,Item Total,Currency,Transaction ID,Listing ID,Date Paid,Date Shipped,Ship Name,Ship Address1,Ship Address2,Ship City,Ship State,Ship Zipcode,Ship Country,Order ID,Variations,Order Type,Listings Type,Payment Type,InPerson Discount,InPerson Location,VAT Paid by Buyer,SKU';
const STATEMENT_HEADER = 'Date,Type,Title,Info,Currency,Amount,Fees & Taxes,Net,Tax Details';
const SQUARE_HEADER =
  'Date,Time,Time Zone,Category,Item,Qty,Price Point Name,SKU,Modifiers Applied,Gross Sales,Discounts,Net Sales,Tax,Transaction ID,Payment ID,Device Name,Notes,Details,Event Type,Location,Dining Option,Customer ID,Customer Name,Customer Reference ID,Unit,Count,GTIN,Itemization Type,Commission,Employee,Fulfillment Note,Channel,Token,Card Brand,PAN Suffix';
const SHOPIFY_HEADER = `Name,Email,Financial Status,Currency,Subtotal,Shipping,Taxes,Total,Discount Amount,Created at,Lineitem quantity,Lineitem name,Lineitem price,Lineitem sku,Billing Name,Shipping Street,Notes,Cancelled at,Refunded Amount,Id,Lineitem discount,Phone,${Array.from({ length: 55 }, (_, index) => `Unused ${index}`)}`;

export function serializeRows(rows, delimiter = ',', lineEnd = '\n') {
  const quoteCell = (cell) =>
    /["\n]/.test(cell) || `${cell}`.includes(delimiter) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((row) => row.map(quoteCell).join(delimiter) + lineEnd).join('');
}

function createFile(header, defaults, records) {
  const columns = header.split(',');
  const buyerPattern = /^(Buyer|Ship |Customer|PAN|Notes|Email|Billing|Shipping Street|Phone)/;
  return serializeRows([
    columns,
    ...records.map((record) =>
      columns.map(
        (column) =>
          record[column] ?? defaults[column] ?? (buyerPattern.test(column) ? BUYER_MARKER : ''),
      ),
    ),
  ]);
}

export const createEtsyItemsFile = (records) =>
  createFile(
    ETSY_ITEMS_HEADER,
    {
      'Sale Date': '10/03/26',
      'Item Name': 'Lavender Tin, hand poured soy candle',
      Quantity: 1,
      'Item Total': 18,
      'Discount Amount': '0.00',
      'Order Shipping': 0,
      'Order Sales Tax': 0,
      Currency: 'USD',
      'Listing ID': 700000001,
      'Order ID': 3000000001,
    },
    records,
  );

/** Each row is `[date, type, title, info, net]`. */
export const createStatementFile = (rows) =>
  `\ufeff${createFile(
    STATEMENT_HEADER,
    { Currency: 'USD', Amount: '--', 'Fees & Taxes': '--', 'Tax Details': '--' },
    rows.map(([Date, Type, Title, Info, Net]) => ({
      Date,
      Type,
      Title,
      Info,
      Net,
      [/Sale|Refund/.test(Type) ? 'Amount' : 'Fees & Taxes']: Net,
    })),
  )}`;

export const createSquareFile = (records) =>
  createFile(
    SQUARE_HEADER,
    {
      Date: '2026-10-03',
      Time: '21:15:07',
      Item: 'Lavender Tin',
      Qty: '1.0',
      'Price Point Name': 'Regular',
      'Gross Sales': '$18.00',
      Discounts: '$0.00',
      Tax: '$0.00',
      'Transaction ID': 'tA',
      'Payment ID': 'pA',
      'Event Type': 'Payment',
      'Card Brand': 'Visa',
    },
    records,
  );

export const createShopifyFile = (records) =>
  createFile(
    SHOPIFY_HEADER,
    {
      Name: '#1001',
      'Created at': '2026-10-03 21:15:07 -0400',
      'Lineitem quantity': 1,
      'Lineitem name': 'Lavender Tin - Small',
      'Lineitem price': '18.00',
      'Lineitem discount': '0.00',
      Notes: `${BUYER_MARKER}\n"${BUYER_MARKER}"`,
    },
    records,
  );

export const ETSY_ITEM_RECORDS = [
  {
    'Item Total': '5.5',
    'Discount Amount': '0.88',
    'Shipping Discount': '1.00',
    'Order Shipping': '4.5',
    Variations: 'Size:Small',
  },
  {
    'Item Total': '3.30',
    Variations: `Size:Small,Personalization:${BUYER_MARKER}, From:${BUYER_MARKER}`,
  },
  {
    'Order ID': 3000000002,
    'Sale Date': '10/30/26',
    'Item Name': 'Lavender Tin, crème soy wax',
    Quantity: 2,
    Price: 18,
    'Item Total': 36,
    Variations: 'Size:Small',
  },
];

export const OCTOBER_STATEMENT_ROWS = [
  ['October 31, 2026', 'Deposit', '$30.00 sent to your bank account', '', '--'],
  ['October 31, 2026', 'Marketing', 'Etsy Ads', '', '-$2.00'],
  ['October 30, 2026', 'Sale', 'Payment for Order #3000000002', '', '$38.44'],
  ['October 30, 2026', 'Tax', 'Sales tax paid by buyer', 'Order #3000000002', '-$2.16'],
  [
    'October 30, 2026',
    'Buyer Fee',
    'Retail Delivery Fee (paid by buyer)',
    'Order #3000000002',
    '-$0.28',
  ],
  ['October 30, 2026', 'Fee', 'Processing fee', 'Order #3000000002', '-$1.40'],
  ['October 30, 2026', 'Fee', 'Transaction fee: Lavender Tin', 'Order #3000000002', '-$2.34'],
  ['October 30, 2026', 'Tax', 'Tax: transaction', 'Order #3000000002', '-$0.15'],
  [
    'October 30, 2026',
    'Marketing',
    'Fee for sale made through Offsite Ads',
    'Order #3000000002',
    '-$5.40',
  ],
  ['October 9, 2026', 'Payment', 'Card payment', '', '$5.00'],
  ['October 5, 2026', 'Shipping', 'Shipping label', 'Label #9001', '-$4.90'],
  ['October 5, 2026', 'Shipping', 'Credit for label adjustment', 'Adjustment #9002', '$0.40'],
  ['October 4, 2026', 'Fee', 'Credit for listing fee', 'Listing #700000001', '$0.20'],
  ['October 3, 2026', 'Fee', 'Listing fee', 'Listing #700000001', '-$0.20'],
  ['October 3, 2026', 'Fee', 'Listing fee', 'Listing #700000001', '-$0.20'],
  ['October 3, 2026', 'Sale', 'Payment for Order #3000000001', '', '$12.42'],
  ['October 3, 2026', 'Fee', 'Processing fee', 'Order #3000000001', '-$0.62'],
  ['October 3, 2026', 'Fee', 'Share & Save refund', 'Order #3000000001', '$0.12'],
];

export const NOVEMBER_STATEMENT_ROWS = [
  ['November 4, 2026', 'Refund', 'Refund for Order #3000000002', '', '-$38.16'],
  ['November 4, 2026', 'Tax', 'Refund to buyer for sales tax', 'Order #3000000002', '$2.16'],
  ['November 4, 2026', 'Fee', 'Credit for processing fee', 'Order #3000000002', '$1.40'],
  ['November 4, 2026', 'Tax', 'Tax: transaction credit', 'Order #3000000002', '$0.15'],
  ['November 2, 2026', 'Refund', 'Partial refund for Order #3000000001', '', '-$2.00'],
  ['November 2, 2026', 'Shipping', 'Credit for shipping label', 'Label #9001', '$4.50'],
];

export const SQUARE_RECORDS = [
  { Qty: '2.0', 'Gross Sales': '$36.00', Discounts: '-$1.82', Tax: '$2.82' },
  { Item: 'Custom Amount', 'Price Point Name': '', 'Gross Sales': '$8.00' },
  ...[1, 2].map(() => ({
    Date: '2026-10-17',
    'Transaction ID': 'tB',
    'Payment ID': 'pB',
    Item: 'Lavender Tin ',
    'Price Point Name': '',
    Tax: '$1.49',
    'Card Brand': '',
  })),
  {
    Date: '2026-11-02',
    'Transaction ID': 'tC',
    'Payment ID': 'pB',
    'Event Type': 'Refund',
    Qty: '-1.0',
    'Gross Sales': '-$18.00',
    Tax: '-$1.49',
  },
];

export const SHOPIFY_RECORDS = [
  {
    Currency: 'USD',
    'Financial Status': 'paid',
    Subtotal: '32.40',
    Shipping: '6.00',
    Taxes: '2.67',
    Total: '44.07',
    'Discount Amount': '3.60',
    'Lineitem quantity': 2,
    'Lineitem discount': '3.60',
  },
  { 'Lineitem name': 'Tip', 'Lineitem price': '3.00' },
  {
    Name: '#1002',
    'Created at': '2026-10-14 23:50:00 -0400',
    Currency: 'USD',
    'Financial Status': 'pending',
    Subtotal: '4.99',
    Taxes: '0.87',
    Total: '4.99',
    'Lineitem price': '4.99',
    'Refunded Amount': '2.00',
  },
  {
    Name: '#1003',
    'Created at': '2026-10-20 09:00:00 -0400',
    Currency: 'USD',
    'Financial Status': 'paid',
    Subtotal: '18.00',
    Total: '18.00',
    'Cancelled at': '2026-10-21 09:00:00 -0400',
  },
];

export const SALES_FILES = {
  etsy_items: createEtsyItemsFile(ETSY_ITEM_RECORDS),
  etsy_statement: createStatementFile([...NOVEMBER_STATEMENT_ROWS, ...OCTOBER_STATEMENT_ROWS]),
  square: createSquareFile(SQUARE_RECORDS),
  shopify: createShopifyFile(SHOPIFY_RECORDS),
};

/** One order per row, the widest layout. */
export const createLargeSalesFile = (rowCount) =>
  createShopifyFile(
    Array.from({ length: rowCount }, (_, index) => ({
      Name: `#${index + 1}`,
      'Created at': `2026-${10 + (index % 3)}-${10 + (index % 19)} 10:00:00 -0400`,
      Total: '18.00',
    })),
  );

export const MATERIAL_SHEET = serializeRows([
  ['Item', 'Qty', 'Unit', 'Cost', 'Reorder at', 'Supplier'],
  ['WAXES', '', '', '', '', ''],
  ['Golden 464', '45', 'Lbs', '1297.12', '10', 'Wax supplier'],
  ['Coco crème', '2.5 Kg', '', '1,298.12', '', ''],
  ['Fragrance oils', '', '', '', '', ''],
  ['Sea Glass', '16', 'fl oz', '$24.00', '', ''],
  ['', '3', 'each', '1.00', '', ''],
  ['sea glass', '4', 'oz', '8.00', '', ''],
  ['Packaging', '', '', '', '', ''],
  ['2oz Kraft Bag', '100', 'each', '12.50', '20', ''],
]);

/** Uses the suggested matches, except for the product names in `matches`. */
function planImport(tables, { text, matches = {}, defaultMatch, ...options }, context) {
  const file = completeSteps(domain.readSalesFile(text));
  const products = domain.listSourceProducts(tables, file).map((product) => ({
    ...product,
    match: matches[product.name] ?? product.match ?? defaultMatch,
  }));
  return completeSteps(domain.planSalesImport(tables, { file, products, ...options }, context));
}

/** The whole pipeline as one command. */
export const importSales = (tables, input, context) =>
  domain.applyChange(tables, planImport(tables, input, context).change, context);

/** Imports a sales file into a test ledger, and returns the plan. */
export function importSalesText(ledger, text, options = {}) {
  const plan = planImport(ledger.tables, { text, ...options }, ledger);
  ledger.runCommand(domain.applyChange, plan.change);
  return plan;
}

export function resolveMaterialText(ledger, text, choices = {}) {
  const sheet = completeSteps(domain.readMaterialSheet(text));
  const columns = sheet.guessedColumns;
  return domain.resolveMaterialRows(ledger.tables, sheet, {
    columns,
    costBasis: domain.guessCostBasis(sheet, columns),
    ...choices,
  });
}

/** Each edit is `[index, deletedLength, insertion]`. */
export const applyTextEdits = (text, edits) =>
  edits.reduce(
    (result, [index, length, insertion]) =>
      result.slice(0, index) + insertion + result.slice(index + length),
    text,
  );
