export interface NumericRange {
  readonly min: number;
  readonly max: number;
}

const MAX_MINOR_UNITS = 999_999_999;
const MAX_QUANTITY = 10_000_000;

/** Inclusive ranges shared by the table schemas and the editors. Amounts are in minor units. */
export const RANGES = {
  amount: { min: 0, max: MAX_MINOR_UNITS },
  signedAmount: { min: -MAX_MINOR_UNITS, max: MAX_MINOR_UNITS },
  positiveAmount: { min: 1, max: MAX_MINOR_UNITS },
  quantity: { min: 0, max: MAX_QUANTITY },
  positiveQuantity: { min: 0.01, max: MAX_QUANTITY },
  quantityPerCandle: { min: 0.0001, max: MAX_QUANTITY },
  parts: { min: 0.01, max: 1000 },
  density: { min: 0.1, max: 5 },
  fragranceLoad: { min: 0, max: 15 },
  waxPercent: { min: 0.01, max: 100 },
  percent: { min: 0, max: 100 },
  pricePercent: { min: 0, max: 1000 },
  coverDays: { min: 1, max: 365 },
  candleCount: { min: 1, max: 1000 },
  cureDays: { min: 0, max: 90 },
  waterFactor: { min: 0.1, max: 2 },
  temperature: { min: -50, max: 500 },
  burnHours: { min: 0.01, max: 100 },
  rating: { min: 1, max: 5 },
} as const satisfies Record<string, NumericRange>;

export const MAX_NAME_LENGTH = 60;
/** Holds a maximum-length name plus the wording of a generated reminder title. */
export const MAX_TITLE_LENGTH = 100;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_CURRENCY_SYMBOL_LENGTH = 4;
export const MAX_LINE_COUNT = 100;
export const MAX_BACKUP_BYTES = 100_000_000;
export const MAX_IMPORT_BYTES = 20_000_000;
export const MAX_IMPORT_ROW_COUNT = 20_000;
export const MAX_ID_LENGTH = 64;

/** Editors reject dates outside this range, which result from a mistyped year. */
export const INPUT_DATE_RANGE = { startDate: '2000-01-01', endDate: '2099-12-31' } as const;

export const FREE_RECIPE_LIMIT = 5;
export const FREE_REMINDER_LIMIT = 3;

/** iOS retains 64 pending notification requests. */
export const MAX_NOTIFICATION_REQUESTS = 60;
