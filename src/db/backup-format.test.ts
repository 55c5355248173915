import { createHash } from 'node:crypto';

import * as fc from 'fast-check';

import * as domain from '@/domain';
import { ALL_TIME } from '@/lib/calendar';

import { createBackupText, parseBackup, readBackupFile, serializeBackup } from './backup-format';
import { decodeTables } from './decode-tables';
import backupV1 from './fixtures/backup-v1.json';
import { FormatError } from './format-error';
import { FORMAT_VERSION } from './migrations/steps';

const BACKUP_TEXT = serializeBackup(
  parseBackup(JSON.stringify(backupV1)).tables,
  new Date(backupV1.createdAt),
);
const backup = JSON.parse(BACKUP_TEXT);

function getErrorCode(text) {
  try {
    parseBackup(text);
  } catch (error) {
    if (error instanceof FormatError) return error.code;
    throw error;
  }
}

function mutateBackup(mutate, source = backup) {
  const copy = JSON.parse(JSON.stringify(source));
  mutate(copy.tables, copy);
  return JSON.stringify(copy);
}

function listPaths(value) {
  if (typeof value !== 'object') return [];
  return Object.keys(value).flatMap((key) => [
    [key],
    ...listPaths(value[key]).map((path) => [key, ...path]),
  ]);
}

test('a backup omits the entitlement, and ignores one that was added to the file', () => {
  expect(
    serializeBackup({ ...backup.tables, entitlement: { isPro: true } }, new Date()),
  ).not.toContain('isPro');
  expect(
    parseBackup(mutateBackup((tables) => (tables.entitlement = { isPro: true }))).tables,
  ).toEqual(backup.tables);
});

test('a byte-order mark, indentation and CRLF do not change the result', () => {
  expect(
    parseBackup(`\ufeff${JSON.stringify(backup, null, '\t').replaceAll('\n', '\r\n')}\r\n`),
  ).toEqual(parseBackup(BACKUP_TEXT));
});

test('an unknown key is dropped', () => {
  const text = mutateBackup((tables) => (tables.materials[0].remarks = 'checked'));
  expect(parseBackup(text).tables).toEqual(backup.tables);
});

test.each([
  ['empty', ' \n'],
  ['unrecognized_format', 'date,channel'],
  ['unrecognized_format', '{"version":1}'],
  ['unrecognized_format', 'null'],
  [
    'newer_format',
    mutateBackup((_tables, file) =>
      Object.assign(file, { formatVersion: FORMAT_VERSION + 1, tables: 'changed' }),
    ),
  ],
  ['invalid_value', mutateBackup((tables) => delete tables.sales)],
  ['invalid_value', mutateBackup((_tables, file) => (file.formatVersion = '1'))],
  ['invalid_value', mutateBackup((tables) => (tables.recipes[0].waxes[0].percent = 1))],
  ['invalid_value', mutateBackup((tables) => (tables.expenses[0].note = 'x'.repeat(2001)))],
  ['duplicate_id', mutateBackup((tables) => tables.expenses.push(tables.expenses[0]))],
  ['missing_reference', mutateBackup((tables) => (tables.sales[0].lines[0].batchId = 'unknown'))],
  ['missing_reference', mutateBackup((tables) => tables.materials.shift())],
  ['missing_reference', mutateBackup((tables) => tables.supplierOrders.shift())],
  ['inconsistent_totals', mutateBackup((tables) => (tables.sales[0].lines[0].qty = 1000))],
])('case %# is refused as %s', (expected, text) => {
  expect(getErrorCode(text)).toBe(expected);
});

test('derived fields are rebuilt, not trusted', () => {
  const text = mutateBackup((tables) => {
    tables.materials[0].onHand = 1;
    tables.batches[0].unitsRemaining = 999;
  });
  expect(parseBackup(text).tables).toEqual(backup.tables);
});

test('an oversized file is refused without being read', async () => {
  const readText = jest.fn();
  await expect(readBackupFile({ byteCount: 100_000_001, readText })).rejects.toMatchObject({
    code: 'oversized',
  });
  expect(readText).not.toHaveBeenCalled();
});

test('every truncation after the format name is reported as truncated', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 27, max: BACKUP_TEXT.length - 1 }),
      (length) => void expect(getErrorCode(BACKUP_TEXT.slice(0, length))).toBe('truncated'),
    ),
    { seed: 4 },
  );
});

test.each([backupV1, backup])(
  'any replaced or removed value of format $formatVersion gives a named error or tables that every query accepts',
  (source) => {
    const replacement = fc.oneof(
      fc.jsonValue(),
      fc.integer({ min: -5, max: 2000 }),
      fc.constantFrom(undefined, [], 'wax', 'batch', 'planned', 'purchase', 1e308),
    );
    fc.assert(
      fc.property(fc.constantFrom(...listPaths(source)), replacement, (path, value) => {
        const text = mutateBackup(
          (_tables, file) =>
            (path.slice(0, -1).reduce((parent, key) => parent[key], file)[path.at(-1)] = value),
          source,
        );
        if (getErrorCode(text)) return;
        const { tables } = parseBackup(text);
        const now = new Date('2027-06-01T12:00');
        const results = [
          domain.calculateProfit(tables, ALL_TIME),
          domain.calculateProfitByRecipe(tables, ALL_TIME),
          domain.buildCsvFiles(tables, domain.EXPORT_NAMES, ALL_TIME).length,
          domain.listRestockItems(tables).map(({ quantityToBuy }) => quantityToBuy),
          tables.batches.map((batch) => domain.listBatchCostLines(tables, batch.id)),
          domain.calculateStockValue(tables, '2027-01-07').materials.total,
          domain.planNotifications(tables.reminders, now).map(({ timestamp }) => timestamp),
          domain.applyDueEvents(tables, undefined, { now, generateId: () => 'id' }).expenses.length,
        ];
        // JSON encodes NaN and Infinity as null.
        expect(JSON.stringify(results)).not.toContain('null');
      }),
      { seed: 5, numRuns: 4000 },
    );
  },
);

describe('the checksum', () => {
  const calculateDigest = async (text) => createHash('sha256').update(text).digest('hex');
  const readText = (text) =>
    readBackupFile({ byteCount: text.length, readText: async () => text }, calculateDigest);
  const reverseKeys = (_key, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

  test('detects one changed digit, and ignores indentation, key order and escapes', async () => {
    const text = await createBackupText(backup.tables, new Date(), calculateDigest);
    const reformatted = JSON.stringify(JSON.parse(text), reverseKeys, 2).replace(
      '"$"',
      '"\\u0024"',
    );
    const results = await Promise.all(
      [text, reformatted, JSON.stringify(backupV1), text.replace('"fees":187', '"fees":188')].map(
        readText,
      ),
    );
    expect(results.map(({ isModified }) => isModified)).toEqual([false, false, false, true]);
  });

  test('is not delivered with a backup that is too large to restore', async () => {
    const expenses = Array(17_000).fill({ ...backup.tables.expenses[0], note: '蠟'.repeat(2000) });
    await expect(
      createBackupText({ ...backup.tables, expenses }, new Date(), calculateDigest),
    ).rejects.toMatchObject({ code: 'oversized' });
  });
});

describe.each([backupV1, backup])('in format $formatVersion', (source) => {
  test('validation reads no row after the first invalid one', () => {
    const readName = jest.fn();
    const materials = [
      {},
      ...Array(100_000).fill(Object.defineProperty({}, 'name', { get: readName })),
    ];
    expect(() => decodeTables(source.formatVersion, { ...source.tables, materials })).toThrow(
      '"rowIndex":0',
    );
    expect(readName).not.toHaveBeenCalled();
  });

  test.each(['anchorDate', 'lastGeneratedDate|processedThroughDate', 'fireAt', 'pourDate'])(
    '%s on 9999-12-31 is refused',
    (field) => {
      const text = JSON.stringify(source).replace(
        new RegExp(`"(${field})":"[\\d-]{10}`),
        '"$1":"9999-12-31',
      );
      expect(getErrorCode(text)).toBe('invalid_value');
    },
  );
});
