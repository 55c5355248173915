export type ImportErrorCode =
  | 'too_large'
  | 'too_many_rows'
  | 'workbook'
  | 'not_utf8'
  | 'empty'
  | 'invalid_quotes'
  | 'unknown_layout'
  | 'etsy_orders_file'
  | 'missing_column'
  | 'invalid_ids'
  | 'mixed_currencies'
  | 'mixed_date_orders'
  | 'ambiguous_date'
  | 'ambiguous_number'
  | 'unreadable_row';

/** A refused file. Its parameters never hold a text cell, which could be a buyer's personal data. */
export class ImportError extends Error {
  override readonly name = 'ImportError';
  readonly code: ImportErrorCode;
  readonly parameters: { rowNumber?: number; column?: string; sample?: string };

  constructor(
    code: ImportErrorCode,
    description: string,
    parameters: ImportError['parameters'] = {},
  ) {
    super(`${description} ${JSON.stringify({ code, ...parameters })}`);
    this.code = code;
    this.parameters = parameters;
  }
}

export type SkipReason =
  | 'heading'
  | 'transfer'
  | 'cancelled'
  | 'invalid_cell'
  | 'cell_count'
  | 'totals_mismatch'
  | 'unknown_type'
  | 'imported_already'
  | 'future_date'
  | 'unmatched_product'
  | 'fractional_candles'
  | 'no_value'
  | 'too_large'
  | 'no_stock'
  | 'sale_missing'
  | 'items_file_missing'
  | 'fewer_days'
  | 'refund_reduced';

export interface SkippedRows {
  /** As a spreadsheet numbers them, from 1. */
  rowNumbers: readonly number[];
  reason: SkipReason;
  column?: string;
}

/** Skips the order, or the statement row, that is being read. */
export class RowError extends Error {
  readonly details: Omit<SkippedRows, 'rowNumbers'>;

  constructor(reason: SkipReason, column?: string) {
    super(`Row is skipped (reason=${reason}, column=${column})`);
    this.details = { reason, column };
  }
}
