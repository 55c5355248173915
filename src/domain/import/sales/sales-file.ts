import { groupByKey } from '@/lib/collections';
import type { Steps } from '@/lib/steps';

import type { ReadOptions } from '../cell-values';
import { normalizeHeader, openCsvTable } from '../csv-table';
import { ImportError, RowError } from '../import-error';
import { ETSY_ITEMS_LAYOUT } from './etsy-items';
import { ETSY_STATEMENT_LAYOUT } from './etsy-statement';
import { SHOPIFY_LAYOUT } from './shopify-orders';
import { findColumnIndex, listLayoutColumns, readSourceRows } from './source-rows';
import { SQUARE_LAYOUT } from './square-items';
import type { SalesFile, SourceLayout } from './types';

const LAYOUTS = [ETSY_ITEMS_LAYOUT, ETSY_STATEMENT_LAYOUT, SQUARE_LAYOUT, SHOPIFY_LAYOUT];
const MIN_KNOWN_COLUMN_RATIO = 0.6;
const RECORDS_PER_STEP = 500;

function matchLayout(header: readonly string[]) {
  const matches = LAYOUTS.map((layout) => {
    const columns = listLayoutColumns(layout);
    const missingColumns = columns.filter((column) => findColumnIndex(layout, header, column) < 0);
    const knownCount = columns.length - missingColumns.length;
    return { layout, missingColumns, knownCount, ratio: knownCount / columns.length };
  });
  return matches.reduce((best, match) => (match.ratio > best.ratio ? match : best));
}

function recognizeLayout(header: readonly string[]): SourceLayout {
  if (header.includes('number of items') && header.includes('order net'))
    throw new ImportError(
      'etsy_orders_file',
      'File is Etsy Sold Orders, which names no items; Order Items is required',
    );
  const {
    layout,
    missingColumns: [column],
    ratio,
  } = matchLayout(header);
  if (ratio < MIN_KNOWN_COLUMN_RATIO)
    throw new ImportError(
      'unknown_layout',
      'No row is the header of an Etsy, Square or Shopify file',
    );
  if (column) throw new ImportError('missing_column', 'Header lacks a required column', { column });
  return layout;
}

/** Recognizes a sales file and normalizes its rows. An order with one unreadable row is skipped whole. */
export function* readSalesFile(text: string, options: ReadOptions = {}): Steps<SalesFile> {
  const table = openCsvTable(text, (header) => matchLayout(header).knownCount);
  const layout = recognizeLayout(table.header.map(normalizeHeader));
  const { rows, currency, headingRowNumbers } = yield* readSourceRows(table, layout, options);
  const file: SalesFile = {
    source: layout.source,
    currency,
    orders: [],
    refunds: [],
    entries: [],
    skippedRows: [],
  };
  if (headingRowNumbers.length > 0)
    file.skippedRows.push({ rowNumbers: headingRowNumbers, reason: 'heading' });

  const groups = [
    ...groupByKey(rows, (row) => layout.getGroupKey?.(row) ?? row.rowNumber).values(),
  ];
  for (const [index, group] of groups.entries()) {
    if (index % RECORDS_PER_STEP === 0) yield 1;
    const [first, ...others] = group;
    const rowNumbers = group.map(({ rowNumber }) => rowNumber);
    const date = group.find((row) => row.date)?.date;
    try {
      if (group.some(({ isMisaligned }) => isMisaligned)) throw new RowError('cell_count');
      if (!first || !date) throw new RowError('invalid_cell', layout.dateColumn);
      for (const record of [
        layout.readRecord([first, ...others], { rowNumbers, date }, rows),
      ].flat()) {
        if (record.kind === 'order') file.orders.push(record);
        else if (record.kind === 'statement') file.entries.push(record);
        else file.refunds.push(record);
      }
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      file.skippedRows.push({ rowNumbers, ...error.details });
    }
  }
  return file;
}
