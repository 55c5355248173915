import { memoizeByValue } from './memoize';

/** A string is user text. A `literal` is a generated amount or date, which is written unchanged. */
export type CsvCell = string | number | boolean | undefined | { literal: string };

const BYTE_ORDER_MARK = '\ufeff';
const UUID_PATTERN = /^[\da-f]{8}-[\da-f-]{27}$/;
const FORMULA_PATTERN = /^(?:[\t\r]|\s*[=+\-@])/;
const CONSTANT_PATTERN = /^\s*(?:true|false|#n\/a|#[a-z_/\d]+[!?])\s*$/i;
/** Letters that follow a digit in a time, an ordinal, an exponent or a timestamp. */
const DIGIT_SUFFIX_PATTERN = /\d(?:\s*[ap]\.?m?|st|nd|rd|th|[etz])(?![a-z])/gi;
const CALENDAR_WORD_PATTERN =
  /^(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|(?:nov|dec)(?:ember)?|(?:mon|tues?|wed(?:nes)?|thu(?:rs)?|fri|sat(?:ur)?|sun)(?:day)?)$/i;

/** True for text that a spreadsheet would convert to a value: 007, 1/2, 5$, Dec 25, 4 PM, #N/A. */
function isConvertible(text: string): boolean {
  if (!/\d/.test(text) || text.includes('#')) return CONSTANT_PATTERN.test(text);
  return (text.replace(DIGIT_SUFFIX_PATTERN, '0').match(/\p{L}+/gu) ?? []).every((word) =>
    CALENDAR_WORD_PATTERN.test(word),
  );
}

function needsTextGuard(text: string): boolean {
  return FORMULA_PATTERN.test(text) || isConvertible(text);
}

/** Removes the apostrophe that `serializeCsv` puts before text that a spreadsheet would convert. */
export function removeTextGuard(text: string): string {
  return text.startsWith("'") && needsTextGuard(text.slice(1)) ? text.slice(1) : text;
}

function serializeText(cell: string): string {
  if (UUID_PATTERN.test(cell)) return cell;
  const text = needsTextGuard(cell) ? `'${cell}` : cell;
  // A spreadsheet can also split at semicolons and tabs, and evaluate what follows them.
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

/** Writes RFC 4180 text with a byte-order mark, without which Excel does not assume UTF-8. */
export function serializeCsv(rows: readonly (readonly CsvCell[])[]): string {
  const getText = memoizeByValue(serializeText);
  function serializeCell(cell: CsvCell) {
    if (typeof cell === 'string') return getText(cell);
    return typeof cell === 'object' ? cell.literal : cell;
  }
  return BYTE_ORDER_MARK + rows.map((row) => `${row.map(serializeCell).join(',')}\r\n`).join('');
}
