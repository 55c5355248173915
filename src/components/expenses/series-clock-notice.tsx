import {
  catchUpExpenseSeries,
  listDueDates,
  listFutureEntries,
  needsCatchUpConfirmation,
  removeFutureSeriesEntries,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { sumBy } from '@/lib/collections';
import { formatCount } from '@/messages/phrases';

import { AppText, Banner, Button, Card, Row } from '../ui';

/** Asks before a long catch-up, and offers to remove entries dated after today: both signs of a wrong clock. */
export function SeriesClockNotice() {
  const tables = useTables();
  const today = useToday();
  const runCommand = useCommand();
  const overdueSeries = tables.expenseSeries.filter((series) =>
    needsCatchUpConfirmation(series, today),
  );
  const dueCount = sumBy(overdueSeries, (series) => listDueDates(series, today).length);
  const futureCount = sumBy(
    tables.expenseSeries,
    (series) => listFutureEntries(tables, series, today).length,
  );
  const catchUp = (addsEntries: boolean) =>
    runCommand(
      catchUpExpenseSeries,
      { addsEntries },
      { message: addsEntries ? 'Expenses added' : 'Expenses skipped', canUndo: true },
    );

  if (dueCount > 0) {
    return (
      <Card>
        <AppText variant="heading">Is today {formatDate(today)}?</AppText>
        <AppText color="secondary">
          If so, {formatCount(dueCount, 'repeating expense')} fell due, over more than a year. If
          not, correct your phone’s date.
        </AppText>
        <Row>
          <Button label="Skip them" variant="tinted" isFlexible onPress={() => catchUp(false)} />
          <Button label="Add them" isFlexible onPress={() => catchUp(true)} />
        </Row>
      </Card>
    );
  }
  return (
    futureCount > 0 && (
      <Banner
        message={`Repeats added ${formatCount(futureCount, 'expense')} dated after today.`}
        action={{
          label: 'Remove until due',
          onPress: () =>
            runCommand(removeFutureSeriesEntries, undefined, {
              message: `${formatCount(futureCount, 'expense')} removed`,
              canUndo: true,
            }),
        }}
      />
    )
  );
}
