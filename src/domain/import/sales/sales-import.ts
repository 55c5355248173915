import { toIsoDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import type { Steps } from '@/lib/steps';

import type { CommandContext } from '../../commands/command';
import { saveOutlet } from '../../commands/outlets';
import { applySaleChanges } from '../../commands/sale-changes';
import { calculateAmountPaid } from '../../ledger/sale-postings';
import { sortInLedgerOrder } from '../../ledger/stock-history';
import { findRowByName } from '../../queries/names';
import { importSchema, type SalesSource } from '../../schemas/import';
import type { Outlet } from '../../schemas/outlet';
import { findRow, getRow, parseRow } from '../../schemas/rows';
import type { RecordTables, TableChange, Tables } from '../../schemas/tables';
import type { SkippedRows, SkipReason } from '../import-error';
import { summarizeSalesFile } from './file-summary';
import { collectImportFacts, replaceImports } from './import-effects';
import { createOrderConverter } from './order-drafts';
import { saveProductMatches, type SourceProduct } from './product-matching';
import { buildStatementMonths } from './statement-months';
import type { SalesFile, SourceRecord } from './types';

export interface SalesImportInput {
  file: SalesFile;
  products: readonly SourceProduct[];
  /** Defaults to `findImportOutlet`, or else to a new outlet named after the source. */
  outletId?: string;
  skipsShortOrders?: boolean;
  returnsCandles?: boolean;
}

export interface SalesImportPlan {
  change: TableChange;
  skippedRows: SkippedRows[];
  addedOrderCount: number;
  /** Orders that stock cannot cover, whether added or left out. */
  shortOrderCount: number;
  /** Sales that this file's refunds refund in full. */
  fullRefundCount: number;
}

export const DEFAULT_IMPORT_OUTLETS: Record<SalesSource, Pick<Outlet, 'name' | 'channel'>> = {
  etsy_items: { name: 'Etsy', channel: 'marketplace' },
  etsy_statement: { name: 'Etsy', channel: 'marketplace' },
  square: { name: 'Square', channel: 'market' },
  shopify: { name: 'Shopify', channel: 'own_shop' },
};
/** Each step rewrites the tables, so a bounded number of them keeps the time linear. */
const MAX_STEP_COUNT = 16;
const MIN_ORDERS_PER_STEP = 250;

/** Returns the outlet of the last import from the same vendor, or else the one with the vendor's name. */
export function findImportOutlet(tables: RecordTables, source: SalesSource): Outlet | undefined {
  const { name } = DEFAULT_IMPORT_OUTLETS[source];
  const last = tables.imports.findLast(
    (record) =>
      record.source !== 'materials' && DEFAULT_IMPORT_OUTLETS[record.source].name === name,
  );
  return findRow(tables, 'outlets', last?.outletId) ?? findRowByName(tables, 'outlets', name);
}

/** Maps the order ids and payment ids of a source's sales to their sale ids. */
function indexSaleIds({ sales }: RecordTables, source: SalesSource): Map<string, string> {
  const orderSource = source === 'etsy_statement' ? 'etsy_items' : source;
  const saleIds = new Map<string, string>();
  for (const { id, origin } of sales)
    if (origin?.source === orderSource)
      for (const key of [origin.orderId, ...(origin.paymentIds ?? [])]) saleIds.set(key, id);
  return saleIds;
}

/** Keeps the first reason for which each record is skipped. */
function createSkipList(initial: readonly SkippedRows[]) {
  const byFirstRow = new Map(initial.map((skipped) => [skipped.rowNumbers[0], skipped]));
  return {
    listSkippedRows: () => [...byFirstRow.values()],
    skipRecord({ rowNumbers }: SourceRecord, reason: SkipReason): [] {
      if (!byFirstRow.has(rowNumbers[0])) byFirstRow.set(rowNumbers[0], { rowNumbers, reason });
      return [];
    },
  };
}

/** Computes the whole effect of a file without storing it. `applyChange` commits the result. */
export function* planSalesImport(
  tables: Tables,
  { file, outletId, returnsCandles, ...choices }: SalesImportInput,
  context: CommandContext,
): Steps<SalesImportPlan> {
  const { source } = file;
  const [importId, today] = [context.generateId(), toIsoDate(context.now)];
  const { skipRecord, listSkippedRows } = createSkipList(file.skippedRows);
  const selectPast = <Row extends SourceRecord>(records: readonly Row[]) =>
    records.flatMap((record) =>
      record.date > today ? skipRecord(record, 'future_date') : [record],
    );
  const storedOutletId = (findRow(tables, 'outlets', outletId) ?? findImportOutlet(tables, source))
    ?.id;
  const id = storedOutletId ?? context.generateId();
  let next = storedOutletId
    ? tables
    : saveOutlet(tables, { id, ...DEFAULT_IMPORT_OUTLETS[source] }, context);
  const outlet = getRow(next, 'outlets', id);

  const storedSaleIds = indexSaleIds(tables, source);
  const orders = sortInLedgerOrder(selectPast(file.orders));
  const { convertOrder, countShortOrders } = createOrderConverter(
    tables,
    { ...choices, importId, source, outlet },
    context,
  );
  const stepSize = Math.max(Math.ceil(orders.length / MAX_STEP_COUNT), MIN_ORDERS_PER_STEP);
  for (let index = 0; index < orders.length; index += stepSize) {
    const drafts = orders.slice(index, index + stepSize).flatMap((order) => {
      const result = storedSaleIds.has(order.orderId) ? 'imported_already' : convertOrder(order);
      return typeof result === 'string' ? skipRecord(order, result) : result;
    });
    if (drafts.length > 0) next = applySaleChanges(next, { drafts }, context);
    yield index / orders.length;
  }

  const saleIds = indexSaleIds(next, source);
  const { getFacts } = collectImportFacts(tables.imports);
  const refunds = selectPast(file.refunds).flatMap((refund) => {
    const saleId = refund.saleKeys.map((key) => saleIds.get(key)).find(Boolean);
    if (!saleId)
      return skipRecord(refund, refund.kind === 'cancellation' ? 'cancelled' : 'sale_missing');
    if (refund.amount === 0) return skipRecord(refund, 'no_value');
    // A refund only grows, so a smaller amount comes from an older file.
    const isKnown = getFacts(saleId).refunds.some(
      (stored) => stored.id === refund.id && stored.amount >= refund.amount,
    );
    return isKnown
      ? skipRecord(refund, 'imported_already')
      : { ...refund, saleId, feesReturned: 0 };
  });
  const months = buildStatementMonths(
    tables.imports,
    selectPast(file.entries),
    saleIds,
    skipRecord,
  );
  const addedOrderCount = next.sales.length - tables.sales.length;

  const { startDate, endDate } = summarizeSalesFile(file);
  const period = startDate && endDate ? { startDate, endDate } : undefined;
  const record = parseRow(importSchema, {
    id: importId,
    source,
    date: today,
    period,
    outletId: outlet.id,
    returnsCandles,
    refunds,
    months,
  });
  next =
    addedOrderCount + refunds.length + months.length === 0
      ? tables
      : saveProductMatches(
          replaceImports(next, [...tables.imports, record], context),
          { ...choices, source },
          context,
        );

  const finalFacts = collectImportFacts(next.imports);
  const fullyRefundedIds = new Set(
    [...refunds, ...months.flatMap((month) => month.refunds)]
      .map(({ saleId }) => saleId)
      .filter((saleId) => {
        const sale = getRow(next, 'sales', saleId);
        return sumBy(sale.refunds ?? [], ({ amount }) => amount) === calculateAmountPaid(sale);
      }),
  );
  const isReduced = (saleId = '') =>
    fullyRefundedIds.has(saleId) &&
    finalFacts
      .getFacts(saleId)
      .refunds.some(
        (fact) =>
          fact.amount >
          (getRow(next, 'sales', saleId).refunds?.find((stored) => stored.id === fact.id)?.amount ??
            0),
      );
  for (const refund of refunds) if (isReduced(refund.saleId)) skipRecord(refund, 'refund_reduced');
  for (const entry of file.entries)
    if (entry.type === 'refund' && isReduced(saleIds.get(entry.orderId ?? '')))
      skipRecord(entry, 'refund_reduced');

  return {
    change: { previous: tables, next },
    skippedRows: listSkippedRows(),
    addedOrderCount,
    shortOrderCount: countShortOrders(),
    fullRefundCount: fullyRefundedIds.size,
  };
}
