import { listReminderStatuses, selectPendingReminders, type Reminder } from '@/domain';
import { useNow } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';

import { ItemGroup, Section, type LabeledAction } from '../ui';
import { NotificationBanner } from './notification-banner';
import { ReminderItem } from './reminder-item';

/** Lists the pending ones of `reminders`, earliest first. Renders nothing without any. */
export function PendingReminders({
  reminders,
  maxCount,
  action,
  isLinkHidden,
}: {
  isLinkHidden?: boolean;
  reminders: readonly Reminder[];
  maxCount?: number;
  action?: LabeledAction;
}) {
  const statuses = listReminderStatuses(selectPendingReminders(reminders), useNow())
    .filter(({ state }) => state !== 'done')
    .slice(0, maxCount);
  if (statuses.length === 0) return null;
  return (
    <Section title="Reminders" action={action}>
      <NotificationBanner />
      <ItemGroup>
        {statuses.map((status) => (
          <ReminderItem key={status.reminder.id} status={status} isLinkHidden={isLinkHidden} />
        ))}
      </ItemGroup>
    </Section>
  );
}

export function LinkedReminders({ recordId }: { recordId: string }) {
  return (
    <PendingReminders
      isLinkHidden
      reminders={useTables().reminders.filter(
        ({ batchId, materialId }) => batchId === recordId || materialId === recordId,
      )}
    />
  );
}
