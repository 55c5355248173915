import { useMemo } from 'react';
import { Platform } from 'react-native';
import * as z from 'zod/mini';

import { MAX_TITLE_LENGTH } from '@/constants/limits';
import {
  cancelSnooze,
  DEFAULT_REMINDER_TIME,
  endReminder,
  findRow,
  getBatchName,
  getOpenOccurrence,
  listReminderStatuses,
  removeReminder,
  reopenReminder,
  REPEAT_VALUES,
  saveReminder,
  type Reminder,
  type Repeat,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useNow } from '@/hooks/use-current-time';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import {
  getDatePart,
  getTimePart,
  shiftDate,
  type IsoDate,
  type LocalDateTime,
} from '@/lib/calendar';
import { sortByName } from '@/lib/text-search';
import { listOptions, REPEAT_LABELS } from '@/messages/labels';
import { formatLocalDateTime } from '@/messages/phrases';

import {
  ChoiceField,
  createRequiredTextSchema,
  DateField,
  dateInputSchema,
  DeleteAction,
  EditorScreen,
  PickerField,
  TextInputField,
  useEditor,
} from '../forms';
import { Banner, Button, Card } from '../ui';

function createSchema() {
  return z.object({
    title: createRequiredTextSchema(MAX_TITLE_LENGTH, 'Enter a title.'),
    date: dateInputSchema,
    time: z.string(),
    repeat: z.enum(REPEAT_VALUES),
    linkedId: z.string(),
  });
}

export function ReminderEditor({
  reminder,
  prefill,
}: {
  reminder?: Reminder;
  prefill?: Pick<Reminder, 'batchId' | 'materialId'>;
}) {
  const tables = useTables();
  const runCommand = useCommand();
  const now = useNow();
  const id = useRecordId(reminder?.id);
  const { batchId, materialId } = reminder ?? prefill ?? {};
  const material = findRow(tables, 'materials', materialId);
  const [status] = listReminderStatuses(reminder ? [reminder] : [], now);
  const dueAt =
    status?.dueAt ?? `${getDatePart(shiftDate(now, 1, 'day'))}T${DEFAULT_REMINDER_TIME}`;
  const isCureReminder = reminder?.kind === 'cure_ready';
  const { form, control, values, submitCommand } = useEditor(createSchema, {
    title: reminder?.title ?? (material ? `Restock ${material.name}` : ''),
    date: getDatePart(dueAt),
    time: getTimePart(dueAt),
    repeat: reminder?.repeat ?? 'none',
    linkedId: batchId ?? materialId ?? '',
  });
  const linkOptions = useMemo(
    () => [
      ...sortByName(tables.materials)
        .filter((row) => !row.archived || row.id === materialId)
        .map((row) => ({ value: row.id, label: row.name, caption: 'Material' })),
      ...tables.batches
        .toReversed()
        .map((row) => ({ value: row.id, label: getBatchName(tables, row), caption: 'Batch' })),
    ],
    [tables, materialId],
  );

  /** The fields show the due time. Untouched ones keep a series on its anchor, and a snooze in place. */
  function getFireTime(date: IsoDate, time: string, repeat: Repeat): LocalDateTime {
    const typed = `${date}T${time}`;
    if (repeat !== reminder?.repeat || date !== getDatePart(dueAt)) return typed;
    if (typed === dueAt) return reminder.fireAt;
    return repeat === 'none' ? typed : `${getDatePart(reminder.fireAt)}T${time}`;
  }

  return (
    <EditorScreen
      title={reminder ? 'Edit reminder' : 'Add reminder'}
      subtitle={isCureReminder ? reminder.title : undefined}
      form={form}
      onSave={({ title, date, time, repeat, linkedId }) =>
        submitCommand(
          saveReminder,
          {
            id,
            title,
            repeat,
            fireAt: getFireTime(date, time, repeat),
            batchId: findRow(tables, 'batches', linkedId)?.id,
            materialId: findRow(tables, 'materials', linkedId)?.id,
          },
          {
            message: 'Reminder saved',
            errorFields: { cure_date_range: 'date', batch_not_curing: 'date' },
          },
        )
      }
      headerActions={
        reminder && (
          <DeleteAction
            label="Delete reminder"
            onPress={() =>
              submitCommand(removeReminder, { id }, { message: 'Reminder deleted', canUndo: true })
            }
          />
        )
      }
      secondaryButton={
        reminder &&
        reminder.repeat !== 'none' &&
        !reminder.done && (
          <Button
            label="Stop repeating"
            variant="danger"
            onPress={() =>
              submitCommand(endReminder, { id }, { message: 'Reminder stopped', canUndo: true })
            }
          />
        )
      }
    >
      {reminder?.done && (
        <Banner
          message="This reminder is done and won’t alert you."
          action={{ label: 'Reopen', onPress: () => runCommand(reopenReminder, { id }) }}
        />
      )}
      {reminder && !reminder.done && dueAt === reminder.snoozedUntil && (
        <Banner
          accent="primary"
          message={`Snoozed from ${formatLocalDateTime(getOpenOccurrence(reminder, now))}.`}
          action={{ label: 'Cancel snooze', onPress: () => runCommand(cancelSnooze, { id }) }}
        />
      )}
      <Card>
        {!isCureReminder && (
          <TextInputField
            control={control}
            name="title"
            label="Title"
            autoFocus={!reminder && !material}
          />
        )}
        <DateField
          control={control}
          name="date"
          label="Date"
          hint={
            values.repeat === 'none' && `${values.date}T${values.time}` <= now
              ? 'This time has already passed.'
              : undefined
          }
        />
        <DateField
          control={control}
          name="time"
          label="Time"
          mode="time"
          hint={
            Platform.OS === 'android'
              ? 'Android may deliver it late, by an hour or more, to save battery.'
              : undefined
          }
        />
        {isCureReminder ? (
          <Banner
            accent="primary"
            message="The batch is marked cured at this time. Another date changes its cure days."
          />
        ) : (
          <>
            <ChoiceField
              control={control}
              name="repeat"
              label="Repeat"
              options={listOptions(REPEAT_LABELS)}
            />
            <PickerField
              control={control}
              name="linkedId"
              label="Batch or material"
              options={linkOptions}
              isOptional
            />
          </>
        )}
      </Card>
    </EditorScreen>
  );
}
