import { router } from 'expo-router';

import type { ExpenseSeries } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDate } from '@/lib/calendar';
import { EXPENSE_CATEGORY_LABELS, FREQUENCY_LABELS } from '@/wording/labels';
import { truncateNote } from '@/wording/phrases';

import { ListItem } from '../ui';

export function ExpenseSeriesItem({
  series: { seriesId, recurrence, nextDate },
}: {
  series: ExpenseSeries;
}) {
  const { formatCurrency } = useFormatter();
  return (
    <ListItem
      icon="repeat"
      title={truncateNote(recurrence.note) ?? EXPENSE_CATEGORY_LABELS[recurrence.category]}
      caption={`${FREQUENCY_LABELS[recurrence.frequency]}, next on ${formatDate(nextDate)}`}
      value={formatCurrency(recurrence.amount)}
      onPress={() => router.push(`/expenses/series/${seriesId}`)}
    />
  );
}
