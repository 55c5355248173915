import { router } from 'expo-router';

import type { SeriesStatus } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDate } from '@/lib/calendar';
import { EXPENSE_CATEGORY_LABELS, FREQUENCY_LABELS } from '@/messages/labels';
import { truncateNote } from '@/messages/phrases';

import { ListItem } from '../ui';

export function ExpenseSeriesItem({
  series: { seriesId, series: recurrence, nextDate },
}: {
  series: SeriesStatus;
}) {
  const { formatCurrency } = useFormatter();
  return (
    <ListItem
      icon="repeat"
      title={truncateNote(recurrence.note) ?? EXPENSE_CATEGORY_LABELS[recurrence.category]}
      caption={
        recurrence.frequency && nextDate
          ? `${FREQUENCY_LABELS[recurrence.frequency]}, next on ${formatDate(nextDate)}`
          : 'Stopped'
      }
      value={formatCurrency(recurrence.amount)}
      onPress={() => router.push(`/expenses/series/${seriesId}`)}
    />
  );
}
