import { MAX_ID_LENGTH, RANGES } from '@/constants/limits';
import { convertToMinorUnits } from '@/lib/decimal';
import { memoizeByValue } from '@/lib/memoize';

import {
  createDateReader,
  createNumberReader,
  findCurrencySymbol,
  type ReadOptions,
} from '../cell-values';
import { normalizeHeader, openCsvTable } from '../csv-table';
import { ImportError, RowError } from '../import-error';
import type { SourceLayout } from './types';

const CURRENCY_COLUMN = 'Currency';
const MAX_CELL_LENGTH = 500;

export function listLayoutColumns({
  dateColumn,
  textColumns,
  numberColumns,
}: SourceLayout): string[] {
  return [dateColumn, ...textColumns, ...numberColumns];
}

export function findColumnIndex(
  { aliases }: SourceLayout,
  header: readonly string[],
  column: string,
): number {
  const name = column.toLowerCase();
  return header.findIndex((cell) => cell === name || aliases?.[cell] === name);
}

/** Undoes a spreadsheet's number formatting, and refuses an id of which it dropped digits. */
function normalizeId(text: string, rowNumber: number, column: string): string {
  if (text === '' || text.length > MAX_ID_LENGTH || /^\d([.,]\d+)?e\+?\d\d?$/i.test(text))
    throw new ImportError('invalid_ids', 'An id is blank or was rounded by a spreadsheet', {
      rowNumber,
      column,
    });
  return /^[\d., ]+$/.test(text)
    ? text.replace(/[.,]00?$/, '').replace(/[., ](?=\d{3})/g, '') || text
    : text;
}

/** Reads only the columns of `layout`, and decides the file's date order and separators from all its rows. */
export function* readSourceRows(
  table: ReturnType<typeof openCsvTable>,
  layout: SourceLayout,
  options: ReadOptions,
) {
  const header = table.header.map(normalizeHeader);
  const columns = [...listLayoutColumns(layout), CURRENCY_COLUMN].map(
    (column) => [column, findColumnIndex(layout, header, column)] as const,
  );
  const allRows = yield* table.readRows(({ rowNumber, cells }) => {
    const texts: Record<string, string> = {};
    for (const [column, index] of columns)
      texts[column] = (cells[index] ?? '').slice(0, MAX_CELL_LENGTH).replace(/\s+/g, ' ').trim();
    return {
      rowNumber,
      texts,
      cellCount: cells.length,
    };
  });
  const isHeading = ({ texts }: (typeof allRows)[number]) =>
    texts[layout.dateColumn]?.toLowerCase() === layout.dateColumn.toLowerCase() ||
    [layout.dateColumn, ...layout.textColumns].every((column) =>
      /^\W*((sub|grand )?totals?)?\W*$/i.test(texts[column] ?? ''),
    );
  const dataRows = allRows.filter((row) => !isHeading(row));
  // In a row of another length the columns may have shifted, so none of its cells can be trusted.
  const alignedRows = dataRows.filter(({ cellCount }) => cellCount === header.length);
  const collectTexts = (names: readonly string[]) =>
    new Set(
      names.flatMap((name) => alignedRows.map(({ texts }) => texts[name] ?? '')).filter(Boolean),
    );

  const numberTexts = collectTexts(layout.numberColumns);
  const codes = new Set(Array.from(collectTexts([CURRENCY_COLUMN]), (code) => code.toUpperCase()));
  const symbols = new Set(Array.from(numberTexts, findCurrencySymbol).filter(Boolean));
  if (codes.size > 1 || symbols.size > 1)
    throw new ImportError('mixed_currencies', 'File has more than one currency');
  const dateTexts = collectTexts([layout.dateColumn]);
  const isSourceFormat = [...dateTexts].every((text) => layout.monthFirstPattern?.test(text));
  const readDate = createDateReader(
    dateTexts,
    options.dateOrder ?? (isSourceFormat ? 'month_first' : undefined),
  );
  const readNumber = createNumberReader(numberTexts, options);
  const convertAmount = memoizeByValue(convertToMinorUnits);

  const rows = dataRows.map(({ rowNumber, texts, cellCount }) => {
    const getText = (column: string) => texts[column] ?? '';
    function readCell(column: string, isSigned: boolean, blankValue?: number): number {
      const value = getText(column) ? readNumber(getText(column)) : blankValue;
      if (
        value === undefined ||
        (value < 0 && !isSigned) ||
        Math.abs(value) * 100 > RANGES.amount.max
      )
        throw new RowError('invalid_cell', column);
      return value;
    }
    return {
      rowNumber,
      isMisaligned: cellCount !== header.length,
      date: readDate(getText(layout.dateColumn)),
      getText,
      getId: (column: string) => normalizeId(getText(column), rowNumber, column),
      getNumber: (column: string) => readCell(column, false),
      getAmount: (column: string, blankValue?: 0) =>
        convertAmount(readCell(column, false, blankValue)),
      getSignedAmount: (column: string, blankValue?: 0) =>
        convertAmount(readCell(column, true, blankValue)),
    };
  });
  const [currency] = [...codes, ...symbols].filter((text) => text && text.length <= 3);
  return {
    rows,
    currency,
    headingRowNumbers: allRows.filter(isHeading).map(({ rowNumber }) => rowNumber),
  };
}
