// Each function maps a row to records whose keys, in order, are the CSV header.
import { allocateAmount } from '@/lib/allocation';
import type { CsvCell } from '@/lib/csv';
import type { MinorUnits } from '@/lib/decimal';
import { memoizeByValue } from '@/lib/memoize';

import { getBatchName } from '../ledger/cure-reminders';
import { calculateRevenue, splitPosting, type SalePosting } from '../ledger/sale-postings';
import { getSeriesStatus } from '../queries/expense-series';
import { countPostingUnits, sumPostings } from '../reports/postings';
import { calculateYearSummary } from '../reports/year-summary';
import type { Expense, ExpenseSeries } from '../schemas/expense';
import type { ImportRecord, ProductMatch } from '../schemas/import';
import type { Outlet } from '../schemas/outlet';
import { getRow } from '../schemas/rows';
import type { SaleLine } from '../schemas/sale';
import type { RecordTables } from '../schemas/tables';
import { createAmountCell, createDateCell, findOutletName } from './csv-cells';

/** `unit_price` is after discount and included tax. A line that does not divide into cents takes two records. */
export function createSaleLineRecords(tables: RecordTables, postings: readonly SalePosting[]) {
  const getName = memoizeByValue((id: string) =>
    getBatchName(tables, getRow(tables, 'batches', id)),
  );
  const records: Record<string, CsvCell>[] = [];
  for (const posting of postings) {
    if (posting.refund) continue;
    const rows: Omit<SaleLine, 'id'>[] = [];
    // The fees are split over the rows below, not over the parts.
    splitPosting({ ...posting, fees: 0 }).forEach(({ lines, revenue }) => {
      if (!lines[0]) return;
      const { batchId, qty } = lines[0];
      const unitPrice = Math.floor(revenue / qty);
      const higherCount = revenue % qty;
      if (higherCount > 0) rows.push({ batchId, qty: higherCount, unitPrice: unitPrice + 1 });
      rows.push({ batchId, qty: qty - higherCount, unitPrice });
    });
    const fees = allocateAmount(
      posting.fees,
      rows.map(({ qty, unitPrice }) => qty * unitPrice),
    );
    rows.forEach(({ batchId, qty, unitPrice }, index) =>
      records.push({
        date: createDateCell(posting.date),
        channel: posting.sale.channel,
        batch: getName(batchId),
        qty,
        unit_price: createAmountCell(unitPrice),
        fees: createAmountCell(fees[index]),
      }),
    );
  }
  return records;
}

export function createSaleTotalRecord(tables: RecordTables, posting: SalePosting) {
  const { sale, refund, date, revenue, tax, fees, postage } = posting;
  const { costOfGoodsSold, profit } = sumPostings(tables, [posting]);
  const { lines = [], discount = 0, shippingCharged = 0, otherAmount = 0 } = refund ? {} : sale;
  return {
    sale_id: sale.id,
    date: createDateCell(date),
    type: refund ? 'refund' : 'sale',
    channel: sale.channel,
    outlet: findOutletName(tables, sale.outletId),
    payment: sale.paymentMethod,
    note: sale.note,
    qty: countPostingUnits([posting]),
    candles: createAmountCell(calculateRevenue(lines)),
    discount: createAmountCell(discount),
    shipping_charged: createAmountCell(shippingCharged),
    other_amount: createAmountCell(otherAmount),
    tax: createAmountCell(tax),
    tax_included: sale.isTaxIncluded ?? false,
    paid: createAmountCell(revenue + tax),
    revenue: createAmountCell(revenue),
    fees: createAmountCell(fees),
    postage: createAmountCell(postage),
    cost_of_goods: createAmountCell(costOfGoodsSold),
    profit: createAmountCell(profit),
    source: sale.origin?.source,
    order_id: sale.origin?.orderId,
  };
}

export function createImportRecord({ id, date, source, period }: ImportRecord) {
  return {
    id,
    date: createDateCell(date),
    source,
    start_date: createDateCell(period?.startDate),
    end_date: createDateCell(period?.endDate),
  };
}

export function createMatchRecord(
  tables: RecordTables,
  { source, productKey, recipeId, candlesPerItem }: ProductMatch,
) {
  return {
    source,
    product: productKey,
    recipe: recipeId && getRow(tables, 'recipes', recipeId).name,
    candles_per_item: recipeId && candlesPerItem,
  };
}

export function createOutletRecord(outlet: Outlet) {
  return {
    id: outlet.id,
    name: outlet.name,
    channel: outlet.channel,
    price_pct: outlet.pricePercent,
    commission_pct: outlet.commissionPercent,
    fee_per_candle: createAmountCell(outlet.feePerCandle),
    card_fee_pct: outlet.cardFeePercent,
    card_fee_fixed: createAmountCell(outlet.cardFeeFixed),
    tax_pct: outlet.taxPercent,
    tax_included: outlet.isTaxIncluded ?? false,
    archived: outlet.archived,
  };
}

export function createExpenseRecord(
  tables: RecordTables,
  { id, date, category, amount, note, seriesId, outletId }: Expense,
) {
  return {
    id,
    date: createDateCell(date),
    category,
    amount: createAmountCell(amount),
    note,
    repeat: seriesId && getRow(tables, 'expenseSeries', seriesId).frequency,
    outlet: findOutletName(tables, outletId),
  };
}

export function createSeriesRecord(tables: RecordTables, series: ExpenseSeries) {
  return {
    id: series.id,
    repeat: series.frequency ?? 'stopped',
    next_date: createDateCell(getSeriesStatus(series).nextDate),
    category: series.category,
    amount: createAmountCell(series.amount),
    note: series.note,
    outlet: findOutletName(tables, series.outletId),
  };
}

export function createYearRecords(tables: RecordTables, year: number) {
  const summary = calculateYearSummary(tables, year);
  const { stock, costOfGoodsSold, stockLosses } = summary;
  const sections = {
    income: {
      sales: summary.sales,
      discounts: summary.discounts,
      shipping_and_other: summary.otherIncome,
      included_tax: summary.includedTax,
      refunds: summary.refunds,
      revenue: summary.revenue,
      tax_collected: summary.tax,
    },
    profit: {
      fees_and_postage: summary.fees,
      cost_of_goods: costOfGoodsSold,
      expenses: summary.expenses,
      profit: summary.profit,
    },
    expenses: Object.fromEntries(
      summary.expensesByCategory.map(({ category, amount }) => [category, amount]),
    ),
    stock_losses: Object.fromEntries(
      summary.lossesByReason.map(({ reason, amount }) => [reason, amount]),
    ),
    monthly_profit: Object.fromEntries(
      summary.months.map(({ profit }, index) => [`month_${index + 1}`, profit]),
    ),
    stock: {
      start_value: stock.startValue,
      opening_stock: stock.openingValue,
      purchases: stock.purchases,
      cost_of_goods: costOfGoodsSold,
      stock_losses: stockLosses,
      other: stock.other,
      end_value: stock.endValue,
    },
  };
  return Object.entries(sections).flatMap(([section, items]) =>
    Object.entries<MinorUnits>(items).map(([item, amount]) => ({
      year,
      section,
      item,
      amount: createAmountCell(amount),
    })),
  );
}
