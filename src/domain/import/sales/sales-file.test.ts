import { parse } from 'csv-parse/sync';

import { sumBy } from '@/lib/collections';
import { completeSteps } from '@/lib/steps';

import * as domain from '../..';
import {
  BUYER_MARKER,
  createEtsyItemsFile,
  createShopifyFile,
  createSquareFile,
  createStatementFile,
  ETSY_ITEM_RECORDS,
  MATERIAL_SHEET,
  NOVEMBER_STATEMENT_ROWS,
  OCTOBER_STATEMENT_ROWS,
  SALES_FILES,
  serializeRows,
  SHOPIFY_RECORDS,
  SQUARE_RECORDS,
} from '../../../../dev/testing/importFiles';

const readFile = (text, options?) => completeSteps(domain.readSalesFile(text, options));
const rewriteFile = (text, mapRows, delimiter?, lineEnd?) =>
  serializeRows(mapRows(parse(text, { bom: true })), delimiter, lineEnd);
const rewriteCells = (text, mapCell, delimiter?) =>
  rewriteFile(text, (rows) => rows.map((row) => row.map(mapCell)), delimiter);
const expectRefusal = (text, code) =>
  expect(() => readFile(text)).toThrow(expect.objectContaining({ code }));

test.each([
  ['etsy_items', '2026-10-30', { orderCount: 2, itemCount: 4, revenue: 4842 }],
  [
    'etsy_statement',
    '2026-11-04',
    {
      orderCount: 2,
      itemCount: 0,
      revenue: 4842,
      tax: 244,
      refunds: 3800,
      fees: 824,
      expenses: 220,
    },
  ],
  ['square', '2026-11-02', { orderCount: 2, itemCount: 5, revenue: 7818, tax: 580, refunds: 1800 }],
  ['shopify', '2026-10-14', { orderCount: 2, itemCount: 3, revenue: 4552, tax: 354, refunds: 165 }],
])('%s has its own totals', (source, endDate, totals) => {
  expect(domain.summarizeImportFile(SALES_FILES[source])).toEqual({
    source,
    startDate: '2026-10-03',
    endDate,
    tax: 0,
    refunds: 0,
    fees: 0,
    expenses: 0,
    ...totals,
  });
});

describe.each(Object.entries(SALES_FILES))('%s saved by a spreadsheet', (_source, text) => {
  test.each(
    Object.entries({
      'CRLF and tabs': () => rewriteFile(text, (rows) => rows, '\t', '\r\n'),
      'semicolons and decimal commas': () =>
        `Sales export\n\n${rewriteCells(text, (cell) => cell.replace(/^(-?\$?\d+)\.(\d+)$/, '$1,$2'), ';')}`,
      'a total row': () => `${text}Total\n`,
      'no trailing zeros': () => rewriteCells(text, (cell) => cell.replace(/\.0+$/, '')),
      'accounting negatives': () => rewriteCells(text, (cell) => cell.replace(/^-(\$.*)/, '($1)')),
      'trailing spaces': () => rewriteCells(text, (cell) => `${cell} `),
      'local dates': () =>
        rewriteCells(text, (cell) =>
          cell
            .replace(/^(\d{4})-0?(\d+)-0?(\d+)/, '$3/$2/$1')
            .replace(/^(\d+)\/0?(\d+)\/26$/, '$1/$2/2026')
            .replace(/^(Oct|Nov)\w+ (\d+), 2026$/, '$2-$1-26'),
        ),
      'reordered, upper-case and extra columns': () =>
        rewriteFile(text, ([header, ...rows]) =>
          [header.map((cell) => cell.toUpperCase()), ...rows].map((row) =>
            ['extra', ...row].reverse(),
          ),
        ),
      'titles, blank rows and another sort order': () =>
        rewriteFile(text, ([header, ...rows]) => [
          ['Sales; October'],
          [],
          header,
          ...rows.reverse().flatMap((row) => [row, row.map(() => '')]),
        ]),
    }),
  )('has the same totals with %s', (_name, createText) => {
    expect(domain.summarizeImportFile(createText())).toEqual(domain.summarizeImportFile(text));
  });
});

describe('a file that cannot be decided or read', () => {
  test('asks for the order of day and month only when no row shows it', () => {
    const text = createEtsyItemsFile([{ 'Sale Date': '9/1/2019' }]);
    expectRefusal(text, 'ambiguous_date');
    expect(readFile(text, { dateOrder: 'day_first' }).orders[0].date).toBe('2019-01-09');
    expect(readFile(createEtsyItemsFile([{ 'Sale Date': '09/01/19' }])).orders[0].date).toBe(
      '2019-09-01',
    );
  });

  test('asks for the decimal separator only when no cell shows it', () => {
    const text = createEtsyItemsFile([{ 'Item Total': '1,200', 'Discount Amount': 0 }]);
    expectRefusal(text, 'ambiguous_number');
    expect(domain.summarizeImportFile(text, { decimalSeparator: ',' }).revenue).toBe(120);
    expect(
      domain.summarizeImportFile(createEtsyItemsFile([{ 'Item Total': '1,200' }])).revenue,
    ).toBe(120000);
  });

  test.each([
    ['workbook', 'PK\x03\x04\0'],
    ['not_utf8', Buffer.from(SALES_FILES.etsy_items, 'latin1').toString()],
    ['not_utf8', Buffer.from(SALES_FILES.square, 'utf16le').toString()],
    ['mixed_currencies', createEtsyItemsFile([{}, { Currency: 'EUR' }])],
    ['mixed_currencies', createSquareFile([{ Tax: '£1.00' }])],
    [
      'mixed_date_orders',
      createEtsyItemsFile([{ 'Sale Date': '13/1/2026' }, { 'Sale Date': '1/13/2026' }]),
    ],
    ['invalid_ids', createEtsyItemsFile([{ 'Order ID': '' }])],
    ['invalid_ids', createEtsyItemsFile([{ 'Order ID': '3E+09' }])],
    ['etsy_orders_file', 'Sale Date,Order ID,Number of Items,Order Net\n10/03/26,1,1,18'],
    ['missing_column', SALES_FILES.square.replace('Gross Sales', 'Gross')],
    ['unknown_layout', MATERIAL_SHEET],
    ['invalid_quotes', `${SALES_FILES.square}"2026`],
    ['empty', createSquareFile([])],
  ])('is refused as %s', (code, text) => expectRefusal(text, code));

  test('a file past a limit is refused before its first step', () => {
    const [header, row] = createSquareFile([{}]).split('\n');
    const readFirstStep = (text) => () => domain.readSalesFile(text).next();
    expect(readFirstStep(header + `\n${row}`.repeat(20_000))).not.toThrow();
    expect(readFirstStep(header + `\n${row}`.repeat(20_001))).toThrow('too_many_rows');
    expect(readFirstStep('x'.repeat(20_000_001))).toThrow('too_large');
  });

  test('one bad row skips its whole order, with its row numbers', () => {
    const text = createEtsyItemsFile([
      {},
      { 'Item Total': BUYER_MARKER },
      { 'Order ID': 2, 'Sale Date': '02/30/26' },
      { 'Order ID': 3 },
    ]);
    expect(readFile(text)).toMatchObject({
      orders: [{ orderId: '3' }],
      skippedRows: [
        { rowNumbers: [2, 3], column: 'Item Total' },
        { rowNumbers: [4], column: 'Sale Date' },
      ],
    });
    expect(() => domain.summarizeImportFile(text)).toThrow('"rowNumber":2');
  });
});

describe('Etsy order items', () => {
  test('an order’s amounts count once, and its discount can exceed its own row', () => {
    const amounts = { 'Discount Amount': 5, 'Order Shipping': 4, 'Order Sales Tax': 1 };
    expect(
      domain.summarizeImportFile(createEtsyItemsFile([{ ...amounts, 'Item Total': 2 }, amounts])),
    ).toMatchObject({ revenue: 1900, tax: 100 });
  });

  test('a product is its listing and options, without its title or personalization', () => {
    const text = createEtsyItemsFile([
      ...ETSY_ITEM_RECORDS,
      { Variations: `Personalisation:${BUYER_MARKER},Size:Small` },
      { Variations: 'Size:Large' },
    ]);
    expect(domain.listSourceProducts(domain.createEmptyTables(), readFile(text))).toMatchObject([
      { productKey: '700000001 · Size:Small', qty: 5 },
      { productKey: '700000001 · Size:Large', qty: 1 },
    ]);
  });

  test('a British file names its delivery', () => {
    expect(
      readFile(
        SALES_FILES.etsy_items
          .replace('Order Shipping', 'Order Delivery')
          .replace('Date Shipped', 'Date Posted'),
      ).orders[0].shipping,
    ).toBe(450);
  });
});

test('a statement’s totals equal its Net without transfers, and an unknown type is listed', () => {
  const rows = [...OCTOBER_STATEMENT_ROWS, ...NOVEMBER_STATEMENT_ROWS];
  const { revenue, refunds, fees, expenses } = domain.summarizeImportFile(
    createStatementFile(rows),
  );
  expect(revenue - refunds - fees - expenses).toBe(
    sumBy(
      rows.filter(([, type]) => !/Deposit|Payment/.test(type)),
      (row) => Math.round(row[4].replace('$', '') * 100),
    ),
  );
  expect(
    readFile(createStatementFile([['May 1, 2026', 'Reserve', '', '', '-$9.00']])).skippedRows,
  ).toMatchObject([{ reason: 'unknown_type' }]);
});

test('Square products, payment methods and older columns are read', () => {
  const text = createSquareFile([
    ...SQUARE_RECORDS,
    { 'Price Point Name': 'Large', 'Modifiers Applied': 'Wood wick' },
  ]);
  const file = readFile(rewriteFile(text, (rows) => rows.map((row) => row.toSpliced(28, 2))));
  expect(
    file.orders.map(({ paymentMethod, items }) => [
      paymentMethod,
      ...items.map(({ productKey }) => productKey),
    ]),
  ).toEqual([
    ['card', 'Lavender Tin', 'Custom Amount', 'Lavender Tin · Large · Wood wick'],
    ['cash', 'Lavender Tin', 'Lavender Tin'],
  ]);
});

test('Shopify tips, local dates and included tax are read, and an order that does not add up is skipped', () => {
  expect(
    readFile(createShopifyFile([...SHOPIFY_RECORDS, { Name: '#1004', Total: '25.00' }])),
  ).toMatchObject({
    orders: [
      {
        date: '2026-10-03',
        tips: 300,
        tax: 267,
        isTaxIncluded: false,
        items: [{ productKey: 'Lavender Tin - Small', total: 3600, discount: 360 }],
      },
      { date: '2026-10-14', tax: 87, isTaxIncluded: true },
    ],
    skippedRows: [{ rowNumbers: [6], reason: 'totals_mismatch' }],
  });
});
