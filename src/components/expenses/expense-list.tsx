import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import { calculateExpenseTotal, type ExpenseCategory } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { ALL_TIME, filterByPeriod, formatDate, type Period } from '@/lib/calendar';
import { sortByKey } from '@/lib/collections';
import { filterByQuery } from '@/lib/text-search';
import { EXPENSE_CATEGORY_LABELS, listOptions } from '@/messages/labels';
import { formatCount, formatPeriod, joinCaption, truncateNote } from '@/messages/phrases';

import {
  Banner,
  createDatedSections,
  ExpandableGroup,
  FilterChips,
  ItemGroup,
  ListItem,
  ListScreen,
  NO_MATCHES,
  SearchBox,
  Section,
  ValueRow,
  type GlyphName,
} from '../ui';
import { CategoryBreakdown } from './category-breakdown';
import { ExpenseSeriesItem } from './expense-series-item';
import { SeriesClockNotice } from './series-clock-notice';

const FILTER_OPTIONS = listOptions({ all: 'All', ...EXPENSE_CATEGORY_LABELS });
const CATEGORY_ICONS: Record<ExpenseCategory, GlyphName> = {
  booth_fee: 'storefront',
  shipping_supplies: 'cube',
  postage: 'mail',
  advertising: 'megaphone',
  insurance: 'shield-checkmark',
  equipment: 'construct',
  software: 'laptop',
  travel: 'car',
  other: 'receipt',
};

export function ExpenseList({
  period,
  initialCategory,
}: {
  period?: Period;
  initialCategory?: ExpenseCategory;
}) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<ExpenseCategory | 'all'>(initialCategory ?? 'all');
  const [isBreakdownOpen, setIsBreakdownOpen] = useState(false);
  const seriesList = sortByKey(
    tables.expenseSeries.filter((series) => category === 'all' || series.category === category),
    ({ frequency }) => Number(!frequency),
  );
  const inPeriod = useMemo(
    () => filterByPeriod(tables.expenses, period ?? ALL_TIME),
    [tables.expenses, period],
  );
  const expenses = filterByQuery(
    inPeriod.filter((expense) => category === 'all' || expense.category === category),
    query,
    (expense) => `${expense.note ?? ''} ${EXPENSE_CATEGORY_LABELS[expense.category]}`,
  );
  const addAction = {
    label: 'Add expense',
    onPress: () =>
      router.push({ pathname: '/expenses/new', params: category === 'all' ? {} : { category } }),
  };

  return (
    <ListScreen
      title="Expenses"
      header={
        tables.expenses.length + tables.expenseSeries.length > 0 && (
          <>
            <SeriesClockNotice />
            {period && (
              <Banner
                accent="primary"
                message={formatPeriod(period)}
                action={{ label: 'Show all expenses', onPress: () => router.replace('/expenses') }}
              />
            )}
            <SearchBox label="Search notes" query={query} onChange={setQuery} />
            <FilterChips<typeof category>
              label="Category"
              options={FILTER_OPTIONS}
              value={category}
              onChange={setCategory}
            />
            {expenses.length > 0 && (
              <Section
                title="Total"
                action={{
                  label: isBreakdownOpen ? 'Hide categories' : 'By category',
                  onPress: () => setIsBreakdownOpen(!isBreakdownOpen),
                }}
              >
                <ItemGroup>
                  <ValueRow
                    isTotal
                    title={formatCount(expenses.length, 'expense')}
                    value={formatCurrency(calculateExpenseTotal(expenses))}
                  />
                </ItemGroup>
                {isBreakdownOpen && (
                  <CategoryBreakdown expenses={expenses} onSelect={setCategory} />
                )}
              </Section>
            )}
            {seriesList.length > 0 && query === '' && (
              <Section title="Repeating">
                <ExpandableGroup
                  items={seriesList}
                  renderItem={(series) => <ExpenseSeriesItem key={series.id} series={series} />}
                />
              </Section>
            )}
          </>
        )
      }
      sections={createDatedSections(expenses, 'month')}
      getSectionTitle={({ key, items }) => ({
        title: formatDate(`${key}-01`, 'MMMM YYYY'),
        value: formatCurrency(calculateExpenseTotal(items)),
      })}
      getItemKey={(expense) => expense.id}
      renderItem={(expense) => (
        <ListItem
          icon={CATEGORY_ICONS[expense.category]}
          accent="warning"
          title={EXPENSE_CATEGORY_LABELS[expense.category]}
          caption={joinCaption(formatDate(expense.date, 'D MMM'), truncateNote(expense.note))}
          value={formatCurrency(expense.amount)}
          onPress={() => router.push(`/expenses/${expense.id}`)}
        />
      )}
      emptyView={
        tables.expenses.length > 0
          ? NO_MATCHES
          : {
              icon: 'wallet',
              title: 'No expenses yet',
              message: 'Booth fees, shipping supplies and tools all come off your profit.',
              action: addAction,
            }
      }
      addAction={addAction}
    />
  );
}
