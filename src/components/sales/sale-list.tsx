import { router } from 'expo-router';
import { useMemo } from 'react';

import {
  calculateSalesProfit,
  findRow,
  getBatchName,
  selectSales,
  type SaleFilter,
} from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { CHANNEL_LABELS } from '@/messages/labels';
import { formatCount, formatPeriod, joinCaption } from '@/messages/phrases';

import { Banner, createDatedSections, FigureCard, ListScreen } from '../ui';
import { SaleListItem } from './sale-list-item';

const ADD_ACTION = { label: 'New sale', onPress: () => router.push('/sales/new') };

export function SaleList({ period, channel, recipeId, batchId }: SaleFilter) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const sales = useMemo(
    () => selectSales(tables, { period, channel, recipeId, batchId }),
    [tables, period, channel, recipeId, batchId],
  );
  const sections = useMemo(() => createDatedSections(sales, 'day'), [sales]);
  const totals = useMemo(() => calculateSalesProfit(tables, sales), [tables, sales]);
  const batch = findRow(tables, 'batches', batchId);
  const filterText = joinCaption(
    period && formatPeriod(period),
    channel && CHANNEL_LABELS[channel],
    findRow(tables, 'recipes', recipeId)?.name,
    batch && getBatchName(tables, batch),
  );

  return (
    <ListScreen
      title="Sales"
      header={
        <>
          {filterText !== '' && (
            <Banner
              accent="primary"
              message={filterText}
              action={{ label: 'Show all sales', onPress: () => router.replace('/sales') }}
            />
          )}
          {sales.length > 0 && (
            <FigureCard
              label={`Revenue from ${formatCount(sales.length, 'sale')}`}
              value={formatCurrency(totals.revenue)}
              caption={`Less ${formatCurrency(totals.fees)} fees and ${formatCurrency(totals.costOfGoodsSold)} cost leaves ${formatCurrency(totals.profit)} before expenses.`}
            />
          )}
        </>
      }
      sections={sections}
      getSectionTitle={({ key, items }) => ({
        title: formatDate(key, 'ddd D MMM YYYY'),
        value: formatCurrency(calculateSalesProfit(tables, items).revenue),
      })}
      getItemKey={(sale) => sale.id}
      renderItem={(sale) => <SaleListItem sale={sale} />}
      emptyView={{
        icon: 'cash',
        title: filterText ? 'No sales here' : 'No sales yet',
        message: 'Record a sale to see what your candles earn.',
        action: ADD_ACTION,
      }}
      addAction={ADD_ACTION}
    />
  );
}
