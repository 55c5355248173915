import { listReminderStatuses, type ReminderStatus } from '@/domain';
import { useNow } from '@/hooks/use-current-time';
import { usePaywall } from '@/hooks/use-paywall';
import { useTables } from '@/hooks/use-tables';

import { ListScreen } from '../ui';
import { NotificationBanner } from './notification-banner';
import { ReminderItem } from './reminder-item';

export function ReminderList() {
  const tables = useTables();
  const { openLimitedEditor } = usePaywall();
  const statuses = listReminderStatuses(tables.reminders, useNow());
  const filterByState = (state: ReminderStatus['state']) =>
    statuses.filter((status) => status.state === state);
  const action = {
    label: 'Add reminder',
    onPress: () => openLimitedEditor('reminder_limit', '/reminders/new'),
  };
  return (
    <ListScreen
      title="Reminders"
      header={<NotificationBanner />}
      sections={[
        { key: 'Overdue', items: filterByState('overdue') },
        { key: 'Upcoming', items: filterByState('upcoming') },
        { key: 'Done', items: filterByState('done').reverse() },
      ]}
      getItemKey={({ reminder, state }) => `${reminder.id}:${state}`}
      renderItem={(status) => <ReminderItem status={status} />}
      emptyView={{
        icon: 'notifications',
        title: 'No reminders yet',
        message: 'Get a nudge when a batch has cured or it’s time to restock.',
        action,
      }}
      addAction={action}
    />
  );
}
