import { removeTextGuard } from '@/lib/csv';
import type { Steps } from '@/lib/steps';

import { findCurrencySymbol } from '../cell-values';
import { normalizeHeader, openCsvTable, type CsvRow } from '../csv-table';
import type { CostBasis, MaterialColumns, MaterialField, MaterialSheet } from './types';
import { findUnit, isHeadingText } from './vocabulary';

const PER_UNIT_PATTERN = /\b(per|each|unit)\b|\//;
const TOTAL_PATTERN = /\b(total|value)\b/;
const AMOUNT_PATTERN =
  /\b(on hand|stock|remaining|amount|quantity|qty|count|weight)\b(?! (value|paid|spent))/;
/** Earlier patterns take their column first. */
const HEADER_PATTERNS: [MaterialField, RegExp][] = [
  ['reorderLevel', /re-?order|\bmin(imum)?\b|low stock|threshold/],
  ['supplier', /supplier|vendor|^(source|store|shop|bought from)$/],
  ['density', /density|specific gravity/],
  ['packSize', /^pack size$/],
  ['archived', /^archived$/],
  ['cost', /\b(cost|price) ?(per\b|each|\/)|\bunit (cost|price)/],
  ['cost', /\b(cost|price|paid|spent|value)\b|^total$/],
  ['unit', /^(units?|uom|measure|unit (of measure(ment)?|type))$/],
  ['amount', /on hand|in stock|remaining|current/],
  ['amount', AMOUNT_PATTERN],
  ['category', /\b(category|type|kind|group)\b/],
  ['name', /\bname$/],
  ['name', /\b(material|item|product|ingredient|supply|supplie)s?$/],
  ['name', /description/],
];
const SAMPLE_ROW_COUNT = 50;
export const MAX_SHEET_COLUMN_COUNT = 52;

function guessFromHeader(header: readonly string[]): MaterialColumns {
  const columns: MaterialColumns = {};
  if (header.some((cell) => /^\W*\d[\d\W]*$/.test(cell))) return columns;
  const findFreeColumn = (pattern: RegExp) =>
    header.findIndex(
      (cell, index) => pattern.test(cell) && !Object.values(columns).includes(index),
    );
  for (const [field, pattern] of HEADER_PATTERNS) {
    const index = findFreeColumn(pattern);
    if (index >= 0) columns[field] ??= index;
  }
  // A total is more exact than a rounded unit cost, unless it could belong to another amount column.
  const totalIndex = findFreeColumn(/\btotal (cost|price)|\bvalue$/);
  return totalIndex >= 0 && findFreeColumn(AMOUNT_PATTERN) < 0
    ? { ...columns, cost: totalIndex }
    : columns;
}

function guessFromCells(rows: readonly CsvRow[], known: MaterialColumns): MaterialColumns {
  const isNumeric = (text: string) =>
    /^[^a-z]*\d[^a-z]*$/i.test(text) ||
    (/^\d/.test(text) && findUnit(text.replace(/^[\d., ]+/, '')));
  const tests: [MaterialField, (text: string) => unknown][] = [
    ['unit', findUnit],
    ['cost', findCurrencySymbol],
    ['amount', isNumeric],
    ['cost', isNumeric],
    ['name', (text) => !isNumeric(text) && !isHeadingText(text)],
    ['name', (text) => !isNumeric(text)],
    ['category', isHeadingText],
  ];
  const sample = rows.slice(0, SAMPLE_ROW_COUNT);
  const textsByColumn = Array.from({ length: MAX_SHEET_COLUMN_COUNT }, (_, index) =>
    sample.flatMap(({ cells }) => cells[index] || []),
  );
  const columns = { ...known };
  for (const [field, isMatch] of tests) {
    const index = textsByColumn.findIndex(
      (texts, position) =>
        !Object.values(columns).includes(position) &&
        texts.filter(isMatch).length * 2 > texts.length,
    );
    if (index >= 0) columns[field] ??= index;
  }
  return columns;
}

/** Returns what the header says about its cost column, if anything. */
export function guessCostBasis(
  { header }: MaterialSheet,
  { cost = -1 }: MaterialColumns,
): CostBasis | undefined {
  const text = normalizeHeader(header[cost] ?? '');
  if (/\b(pack|case|box|bag|bottle|roll|candle)\b/.test(text)) return undefined;
  if (PER_UNIT_PATTERN.test(text)) return 'per_unit';
  return TOTAL_PATTERN.test(text) ? 'total' : undefined;
}

/** Reads a CSV file or pasted rows, and guesses which column holds what. */
export function* readMaterialSheet(text: string): Steps<MaterialSheet> {
  const { header, readRows } = openCsvTable(
    text,
    (cells) => Object.keys(guessFromHeader(cells)).length,
  );
  const rows = yield* readRows(({ rowNumber, cells }) => ({
    rowNumber,
    cells: cells.slice(0, MAX_SHEET_COLUMN_COUNT).map((cell) => removeTextGuard(cell.trim())),
  }));
  const named = guessFromHeader(header.map(normalizeHeader));
  const guessed = guessFromCells(rows, named);
  return {
    header,
    rows,
    guessedColumns: header.length > 0 ? { ...named, name: guessed.name } : guessed,
  };
}
