import { useRuntime } from '@/context/runtime';
import { createCureReminderInput, getRow, isPendingCureReminder, saveReminder } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useNow } from '@/hooks/use-current-time';
import { formatLocalDateTime } from '@/messages/phrases';

export function useCureReminderOffer(batchId: string) {
  const { overlays, records, generateId } = useRuntime();
  const runCommand = useCommand();
  const now = useNow();

  /** Returns nothing when the batch has a cure reminder already, or its cure time has passed. */
  function findOfferedReminder() {
    const tables = records.getTables();
    const batch = getRow(tables, 'batches', batchId);
    const input = createCureReminderInput(tables, batch, generateId());
    const hasReminder = tables.reminders.some((reminder) =>
      isPendingCureReminder(reminder, batchId),
    );
    return batch.status === 'poured' && input.fireAt > now && !hasReminder ? input : undefined;
  }

  async function offerCureReminder(): Promise<void> {
    const input = findOfferedReminder();
    if (!input) return;
    const choice = await overlays.showDialog({
      title: 'Remind you when it’s cured?',
      message: `You’ll get a reminder on ${formatLocalDateTime(input.fireAt)}, and the batch will be marked cured.`,
      actions: [{ value: 'accept', label: 'Remind me' }],
      dismissLabel: 'No thanks',
    });
    if (choice) runCommand(saveReminder, input, { message: 'Reminder saved' });
  }

  return { findOfferedReminder, offerCureReminder };
}
