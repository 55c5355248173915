import type { IsoDate } from '@/lib/calendar';
import type { MinorUnits } from '@/lib/decimal';

import type { SalesSource, StatementExpenseKind } from '../../schemas/import';
import type { Sale } from '../../schemas/sale';
import type { SkippedRows } from '../import-error';

export interface SourceItem {
  /** Identifies the product across files. */
  productKey: string;
  /** Shown while matching, and never stored. */
  name: string;
  qty: number;
  /** Before `discount`. */
  total: MinorUnits;
  discount: MinorUnits;
}

interface DatedRows {
  rowNumbers: readonly number[];
  date: IsoDate;
}

export interface SourceOrder extends DatedRows {
  kind: 'order';
  orderId: string;
  paymentIds?: string[];
  paymentMethod: Sale['paymentMethod'];
  items: SourceItem[];
  shipping: MinorUnits;
  tips: MinorUnits;
  tax: MinorUnits;
  isTaxIncluded: boolean;
}

export interface SourceRefund extends DatedRows {
  /** A cancellation counts nowhere in its file, and refunds an order that an earlier file added. */
  kind: 'refund' | 'cancellation';
  id: string;
  /** The order id or payment ids of its sale. */
  saleKeys: readonly string[];
  /** Includes `tax`. */
  amount: MinorUnits;
  tax: MinorUnits;
}

export interface StatementEntry extends DatedRows {
  kind: 'statement';
  type: 'sale' | 'buyer_tax' | 'fee' | 'refund' | 'refund_tax' | 'transfer' | StatementExpenseKind;
  orderId?: string;
  /** Positive for money in. */
  net: MinorUnits;
}

export type SourceRecord = SourceOrder | SourceRefund | StatementEntry;

export interface SalesFile {
  source: SalesSource;
  currency: string | undefined;
  orders: SourceOrder[];
  refunds: SourceRefund[];
  entries: StatementEntry[];
  skippedRows: SkippedRows[];
}

/** Each getter throws RowError for an invalid cell. A blank number is invalid without `blankValue`. */
export interface SourceRow<Column extends string> {
  getText(column: Column): string;
  getId(column: Column): string;
  getNumber(column: Column): number;
  getSignedAmount(column: Column, blankValue?: 0): MinorUnits;
  getAmount(column: Column, blankValue?: 0): MinorUnits;
}

export interface SourceLayout<Column extends string = string> {
  source: SalesSource;
  dateColumn: Column;
  textColumns: readonly Column[];
  numberColumns: readonly Column[];
  /** Other names of a column, in lower case. */
  aliases?: Record<string, string>;
  /** The form in which the source itself writes dates, month first. */
  monthFirstPattern?: RegExp;
  /** Rows with one key form one record. Without it, each row does. */
  getGroupKey?(row: SourceRow<NoInfer<Column>>): string;
  readRecord(
    rows: readonly [SourceRow<NoInfer<Column>>, ...SourceRow<NoInfer<Column>>[]],
    dated: DatedRows,
    allRows: readonly SourceRow<NoInfer<Column>>[],
  ): SourceRecord | SourceRecord[];
}
