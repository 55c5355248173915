import { router } from 'expo-router';

import { getSeriesStatus, type ExpenseSeries } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDate } from '@/lib/calendar';
import { EXPENSE_CATEGORY_LABELS, FREQUENCY_LABELS } from '@/messages/labels';
import { truncateNote } from '@/messages/phrases';

import { ListItem } from '../ui';

export function ExpenseSeriesItem({ series }: { series: ExpenseSeries }) {
  const { seriesId, nextDate } = getSeriesStatus(series);
  const { formatCurrency } = useFormatter();
  return (
    <ListItem
      icon="repeat"
      title={truncateNote(series.note) ?? EXPENSE_CATEGORY_LABELS[series.category]}
      caption={
        series.frequency && nextDate
          ? `${FREQUENCY_LABELS[series.frequency]}, next on ${formatDate(nextDate)}`
          : 'Stopped'
      }
      value={formatCurrency(series.amount)}
      onPress={() => router.push(`/expenses/series/${seriesId}`)}
    />
  );
}
