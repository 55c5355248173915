import { parse } from 'csv-parse/browser/esm/sync';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT } from '@/constants/limits';
import type { Steps } from '@/lib/steps';

import { ImportError } from './import-error';

export interface CsvRow {
  rowNumber: number;
  cells: readonly string[];
}

const DELIMITERS = ['\t', ';', ','];
/** Titles and blank rows can precede the header. */
const MAX_HEADER_ROW_NUMBER = 30;
const MAX_HEADER_LENGTH = 5000;
const RECORDS_PER_STEP = 200;

export function normalizeHeader(cell: string): string {
  return cell
    .replace(/[\s_]+/g, ' ')
    .trim()
    .toLowerCase();
}

export function assertImportSize(byteCount: number): void {
  if (byteCount > MAX_IMPORT_BYTES)
    throw new ImportError('too_large', `File size exceeds ${MAX_IMPORT_BYTES} bytes`);
}

/** Splits at line ends outside quotes, so that rows can be counted at once and parsed in pieces. */
function splitRecords(text: string): string[] {
  assertImportSize(text.length);
  if (text.startsWith('PK\x03\x04') || /^\ufffd{2}\x11/.test(text))
    throw new ImportError('workbook', 'File is a workbook, not CSV');
  if (text.includes('\ufffd') || text.includes('\0'))
    throw new ImportError('not_utf8', 'File is not UTF-8');
  const records: string[] = [];
  let startIndex = 0;
  for (const { 1: lineEnd, index } of text.matchAll(/"[^"]*"|(\r\n?|\n)/g)) {
    if (!lineEnd) continue;
    records.push(text.slice(startIndex, index));
    startIndex = index + lineEnd.length;
  }
  return records.concat(text.slice(startIndex));
}

/** Returns nothing for invalid quotes. The parser's error is dropped because it quotes the cell. */
function parseRecords(records: readonly string[], delimiter: string): string[][] | undefined {
  try {
    return parse(`${records.join('\n').replace(/\r\n?/g, '\n')}\n`, {
      delimiter,
      record_delimiter: '\n',
      bom: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
    });
  } catch {
    return undefined;
  }
}

function assertRowCount(rowCount: number): void {
  if (rowCount === 0) throw new ImportError('empty', 'File has no data rows');
  if (rowCount > MAX_IMPORT_ROW_COUNT)
    throw new ImportError('too_many_rows', `rowCount=${rowCount} exceeds ${MAX_IMPORT_ROW_COUNT}`);
}

/**
 * Opens CSV text. The header is the row and delimiter for which `countKnownColumns` is highest, and
 * is empty when that is below 2. csv-parse 7.0's `delimiter_auto` throws on non-ASCII text.
 */
export function openCsvTable(
  text: string,
  countKnownColumns: (header: readonly string[]) => number,
) {
  const records = splitRecords(text);
  const head = records.slice(0, MAX_HEADER_ROW_NUMBER);
  const delimiters = DELIMITERS.filter((candidate) =>
    head.some((record) => record.includes(candidate)),
  );
  let best = {
    delimiter: delimiters[0] ?? ',',
    header: [] as string[],
    headerRowNumber: 0,
    columnCount: 1,
  };
  for (const delimiter of delimiters) {
    head
      .flatMap((record) => parseRecords([record.slice(0, MAX_HEADER_LENGTH)], delimiter) ?? [[]])
      .forEach((header, index) => {
        const columnCount = countKnownColumns(header.map(normalizeHeader));
        if (columnCount > best.columnCount)
          best = { delimiter, header, headerRowNumber: index + 1, columnCount };
      });
  }
  const { delimiter, header, headerRowNumber } = best;

  /** Reads the non-blank rows below the header, keeping only what `selectCells` returns. */
  function* readRows<Row>(selectCells: (row: CsvRow) => Row): Steps<Row[]> {
    const estimatedCount = records
      .slice(headerRowNumber)
      .filter((record) => /[^\s,;"]/.test(record)).length;
    assertRowCount(Math.max(estimatedCount, 1));
    const rows: Row[] = [];
    let rowNumber = 0;
    for (let index = 0; index < records.length; index += RECORDS_PER_STEP) {
      const piece = parseRecords(records.slice(index, index + RECORDS_PER_STEP), delimiter);
      if (!piece)
        throw new ImportError('invalid_quotes', 'A quote is unmatched at or after rowNumber', {
          rowNumber: rowNumber + 1,
        });
      for (const cells of piece) {
        rowNumber += 1;
        if (rowNumber > headerRowNumber && cells.some((cell) => cell.trim()))
          rows.push(selectCells({ rowNumber, cells }));
      }
      yield index / records.length;
    }
    assertRowCount(rows.length);
    return rows;
  }

  return { header, readRows };
}
