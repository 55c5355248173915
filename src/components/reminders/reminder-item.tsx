import { router } from 'expo-router';

import { SPACING } from '@/constants/theme';
import {
  completeReminder,
  getBatchName,
  getRow,
  reopenReminder,
  snoozeReminder,
  type ReminderStatus,
  type SnoozeInterval,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useTables } from '@/hooks/use-tables';
import { listOptions, REPEAT_LABELS } from '@/messages/labels';
import { formatLocalDateTime, joinCaption } from '@/messages/phrases';
import { openReminderLink } from '@/navigation/actions';

import { AppText, Icon, IconAction, Row, TouchTarget, useMenu } from '../ui';

const SNOOZE_OPTIONS = listOptions<SnoozeInterval>({
  hour: 'For an hour',
  day: 'For a day',
  week: 'For a week',
});

export function ReminderItem({
  status: { reminder, dueAt, state },
  isLinkHidden,
}: {
  status: ReminderStatus;
  isLinkHidden?: boolean;
}) {
  const tables = useTables();
  const runCommand = useCommand();
  const showMenu = useMenu();
  const { id, title, repeat, batchId, materialId } = reminder;
  const linkedName = batchId
    ? getBatchName(tables, getRow(tables, 'batches', batchId))
    : materialId && getRow(tables, 'materials', materialId).name;
  const linkName = isLinkHidden ? undefined : linkedName;
  const isDone = state === 'done';

  function toggleDone() {
    if (isDone) runCommand(reopenReminder, { id }, { message: 'Reminder reopened' });
    else
      runCommand(
        completeReminder,
        { id },
        {
          message: repeat === 'none' ? 'Reminder done' : 'Done for now. It will repeat.',
          canUndo: true,
        },
      );
  }

  const showSnoozeMenu = () =>
    showMenu(
      'Snooze',
      SNOOZE_OPTIONS.map(({ label, value }) => ({
        label,
        onPress: () =>
          runCommand(
            snoozeReminder,
            { id, interval: value },
            { message: 'Reminder snoozed', canUndo: true },
          ),
      })),
    );

  return (
    <Row testID="list-item" gap="xs" style={{ paddingHorizontal: SPACING.sm }}>
      <TouchTarget
        role="checkbox"
        aria-checked={isDone}
        aria-label={title}
        onPress={toggleDone}
        style={{ alignItems: 'center' }}
      >
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          color={isDone ? 'success' : 'secondary'}
          size={26}
        />
      </TouchTarget>
      <TouchTarget
        onPress={() => router.push(`/reminders/${id}`)}
        style={{ flex: 1, paddingVertical: SPACING.md }}
      >
        <AppText variant="strong" color={isDone ? 'secondary' : 'text'}>
          {title}
        </AppText>
        <AppText variant="caption" color={state === 'overdue' ? 'danger' : 'secondary'}>
          {joinCaption(
            state === 'overdue' && 'Overdue',
            state === 'upcoming' && dueAt === reminder.snoozedUntil && 'Snoozed',
            formatLocalDateTime(dueAt),
            repeat !== 'none' && REPEAT_LABELS[repeat],
            !reminder.kind && linkName,
          )}
        </AppText>
      </TouchTarget>
      {linkName !== undefined && (
        <IconAction
          icon={batchId ? 'flame-outline' : 'cube-outline'}
          label={`Open ${linkName}`}
          onPress={() => openReminderLink(reminder)}
        />
      )}
      {!isDone && (
        <IconAction icon="alarm-outline" label={`Snooze ${title}`} onPress={showSnoozeMenu} />
      )}
    </Row>
  );
}
