import { useMemo, useState } from 'react';

import { calculateYearSummary, listRecordYears } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import {
  ADJUSTMENT_REASON_LABELS,
  ESTIMATE_DISCLAIMER,
  EXPENSE_CATEGORY_LABELS,
  WRITE_OFF_REASON_LABELS,
} from '@/messages/labels';

import { EmptyView, FigureCard, FilterChips, ScrollScreen, Section } from '../ui';
import { DeductionList } from './deduction-list';

const LOSS_LABELS = {
  ...WRITE_OFF_REASON_LABELS,
  ...ADJUSTMENT_REASON_LABELS,
  damaged: 'Damaged candles',
  damage: 'Damaged materials',
};

export function YearSummary() {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const years = useMemo(() => listRecordYears(tables).map(String), [tables]);
  const [selectedYear, setSelectedYear] = useState<string>();
  const year = selectedYear ?? years[0];
  const summary = useMemo(
    () => (year ? calculateYearSummary(tables, Number(year)) : undefined),
    [tables, year],
  );
  if (!year || !summary) {
    return (
      <ScrollScreen title="Year summary">
        <EmptyView
          icon="calendar"
          title="No records yet"
          message="Each year with a sale, purchase or expense gets a summary here."
        />
      </ScrollScreen>
    );
  }

  const { stock, profit, costOfGoodsSold, stockLosses } = summary;
  return (
    <ScrollScreen title="Year summary">
      <FilterChips
        label="Year"
        options={years.map((value) => ({ value, label: value }))}
        value={year}
        onChange={setSelectedYear}
      />
      <FigureCard
        label={`Estimated profit in ${year}`}
        value={formatCurrency(profit)}
        color={profit < 0 ? 'danger' : 'primary'}
        caption={`${ESTIMATE_DISCLAIMER} This is not a tax form.`}
      />
      <Section title="Revenue">
        <DeductionList
          additions={{ Sales: summary.sales, 'Shipping and other income': summary.otherIncome }}
          deductions={{
            Discounts: summary.discounts,
            'Tax in your prices': summary.includedTax,
            Refunds: summary.refunds,
          }}
          totalLabel="Revenue"
          total={summary.revenue}
        />
      </Section>
      <Section title="Costs">
        <DeductionList
          deductions={{
            'Fees and postage': summary.fees,
            'Cost of goods sold': costOfGoodsSold,
            ...Object.fromEntries(
              summary.expensesByCategory.map(({ category, amount }) => [
                `Expenses: ${EXPENSE_CATEGORY_LABELS[category].toLowerCase()}`,
                amount,
              ]),
            ),
          }}
          totalLabel="Profit"
          total={profit}
        />
      </Section>
      <Section title="Not in the profit">
        <DeductionList
          additions={Object.fromEntries(
            summary.lossesByReason.map(({ reason, amount }) => [LOSS_LABELS[reason], amount]),
          )}
          totalLabel="Stock losses"
          total={stockLosses}
        />
        <DeductionList totalLabel="Tax collected" total={summary.tax} />
      </Section>
      <Section title="Stock" value="At cost">
        <DeductionList
          additions={{
            'Value at the start': stock.startValue,
            'Opening stock and existing candles': stock.openingValue,
            Purchases: stock.purchases,
          }}
          deductions={{
            'Cost of goods sold': costOfGoodsSold,
            'Stock losses': stockLosses,
            'Other: found stock, use below zero, rounding': -stock.other,
          }}
          totalLabel="Value at the end"
          total={stock.endValue}
        />
      </Section>
      <Section title="Profit by month">
        <DeductionList
          additions={Object.fromEntries(
            summary.months.map((month) => [
              formatDate(month.period.startDate, 'MMMM'),
              month.profit,
            ]),
          )}
          totalLabel={year}
          total={profit}
        />
      </Section>
    </ScrollScreen>
  );
}
