import { router } from 'expo-router';
import { useMemo, useState } from 'react';

import {
  findRow,
  getBatchName,
  getRow,
  indexById,
  selectPostings,
  sumPostings,
  type RecordTables,
  type SaleFilter,
  type SalePosting,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { usePeriodSelection } from '@/hooks/use-period-selection';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { memoizeByValue } from '@/lib/memoize';
import { filterByQuery } from '@/lib/text-search';
import { CHANNEL_LABELS } from '@/messages/labels';
import { formatCount, joinCaption } from '@/messages/phrases';

import { OutletFilter } from '../outlets/outlet-filter';
import { PeriodControl } from '../profit/period-control';
import { Banner, createDatedSections, FigureCard, ListScreen, NO_MATCHES, SearchBox } from '../ui';
import { getPostingKey, PostingItem } from './posting-item';

const ADD_ACTION = { label: 'New sale', onPress: () => router.push('/sales/new') };
const PERIOD_CHOICES = ['all_time', 'this_month', 'this_year', 'custom'] as const;

function searchPostings(tables: RecordTables, postings: readonly SalePosting[], query: string) {
  const getProductName = memoizeByValue(
    (batchId: string) =>
      getRow(tables, 'recipes', getRow(tables, 'batches', batchId).recipeId).name,
  );
  const outlets = indexById(tables.outlets);
  return filterByQuery(postings, query, ({ sale }) => {
    const texts = [
      CHANNEL_LABELS[sale.channel],
      outlets.get(sale.outletId ?? '')?.name,
      sale.note,
      sale.origin?.orderId,
    ];
    sale.lines.forEach(({ batchId }) => texts.push(getProductName(batchId)));
    return texts;
  });
}

export function SaleList({
  period: initialPeriod,
  outletId: initialOutletId,
  channel,
  recipeId,
  batchId,
}: SaleFilter) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const [query, setQuery] = useState('');
  const [outletId, setOutletId] = useState(initialOutletId);
  const selection = usePeriodSelection({
    initialChoice: initialPeriod ? 'custom' : 'all_time',
    initialPeriod,
    isCustomAllowed: true,
  });
  const { period } = selection;
  const filtered = useMemo(
    () => selectPostings(tables, { period, outletId, channel, recipeId, batchId }),
    [tables, period, outletId, channel, recipeId, batchId],
  );
  const postings = useMemo(
    () => searchPostings(tables, filtered, query),
    [tables, filtered, query],
  );
  const sections = useMemo(() => createDatedSections(postings, 'day'), [postings]);
  const totals = useMemo(() => sumPostings(tables, postings), [tables, postings]);
  const batch = findRow(tables, 'batches', batchId);
  const filterText = joinCaption(
    channel && CHANNEL_LABELS[channel],
    findRow(tables, 'recipes', recipeId)?.name,
    batch && getBatchName(tables, batch),
  );
  const saleCount = sumBy(postings, ({ refund }) => Number(!refund));

  return (
    <ListScreen
      title="Sales"
      header={
        tables.sales.length > 0 && (
          <>
            <SearchBox label="Search sales" query={query} onChange={setQuery} />
            <PeriodControl choices={PERIOD_CHOICES} selection={selection} />
            <OutletFilter outlets={tables.outlets} outletId={outletId} onChange={setOutletId} />
            {filterText !== '' && (
              <Banner
                accent="primary"
                message={filterText}
                action={{ label: 'Show all sales', onPress: () => router.replace('/sales') }}
              />
            )}
            {postings.length > 0 && (
              <FigureCard
                label={`Revenue from ${formatCount(saleCount, 'sale')}`}
                value={formatCurrency(totals.revenue)}
                caption={`Less ${formatCurrency(totals.fees)} fees and ${formatCurrency(totals.costOfGoodsSold)} cost leaves ${formatCurrency(totals.profit)} before expenses.`}
              />
            )}
          </>
        )
      }
      sections={sections}
      getSectionTitle={({ key: date, items }) => {
        const [firstOutletId, ...others] = new Set(items.map(({ sale }) => sale.outletId));
        return {
          title: formatDate(date, 'ddd D MMM YYYY'),
          value: formatCurrency(sumBy(items, ({ revenue }) => revenue)),
          action: {
            label: 'See day',
            onPress: () =>
              router.push({
                pathname: '/sales/day',
                params: { date, outletId: others.length === 0 ? firstOutletId : undefined },
              }),
          },
        };
      }}
      getItemKey={getPostingKey}
      renderItem={(posting) => <PostingItem posting={posting} />}
      emptyView={
        tables.sales.length > 0
          ? NO_MATCHES
          : {
              icon: 'cash',
              title: 'No sales yet',
              message: 'Record a sale to see what your candles earn.',
              action: ADD_ACTION,
            }
      }
      addAction={ADD_ACTION}
    />
  );
}
