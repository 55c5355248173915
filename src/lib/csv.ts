/** A string is user text. A `literal` is a generated amount or date, which is written unchanged. */
export type CsvCell = string | number | boolean | undefined | { literal: string };

const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;
/** Text that a spreadsheet would convert to a number, date, time or boolean: 007, 1/2, 1e5. */
const CONVERTIBLE_PATTERN = /^(?:[$€£(]?[.,]?\d[\d\s.,:/-]*(?:e[+-]?\d+|[%)])?|true|false)$/i;

function serializeCell(cell: CsvCell): string {
  if (cell === undefined) return '';
  if (typeof cell === 'object') return cell.literal;
  if (typeof cell !== 'string') return String(cell);
  const text = FORMULA_PATTERN.test(cell) || CONVERTIBLE_PATTERN.test(cell) ? `'${cell}` : cell;
  return /[",\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Writes RFC 4180 text with a byte-order mark, without which Excel does not assume UTF-8. */
export function serializeCsv(rows: readonly (readonly CsvCell[])[]): string {
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(serializeCell).join(',')}\r\n`).join('');
}
