import {
  getRestartThreshold,
  getSeriesStatus,
  removeExpenseSeries,
  saveExpenseSeries,
  stopExpenseSeries,
  type ExpenseSeries,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { getNextOccurrence, type Frequency } from '@/lib/recurrence';
import { EXPENSE_CATEGORY_LABELS, FREQUENCY_LABELS, listOptions } from '@/messages/labels';
import { describeAddedEntries } from '@/messages/phrases';

import {
  AmountField,
  ChoiceField,
  DateField,
  EditorScreen,
  TextInputField,
  useEditor,
} from '../forms';
import { Banner, Button, Card } from '../ui';
import { createSeriesSchema } from './expense-form';
import { ExpenseOutletField } from './expense-outlet-field';
import { SeriesClockNotice } from './series-clock-notice';

export function ExpenseSeriesEditor({ series }: { series: ExpenseSeries }) {
  const tables = useTables();
  const today = useToday();
  const { formatAmountInput } = useFormatter();
  const { seriesId, nextDate } = getSeriesStatus(series);
  const isStopped = nextDate === undefined;
  const { form, control, schema, values, submitCommand } = useEditor(createSeriesSchema, {
    amount: formatAmountInput(series.amount),
    category: series.category,
    note: series.note ?? '',
    outletId: series.outletId ?? '',
    frequency: series.frequency ?? '',
    nextDate: nextDate ?? today,
  });
  const parsed = schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveExpenseSeries, parsed && { seriesId, ...parsed });

  function prefillRestartDate(frequency: Frequency | '') {
    if (!isStopped || !frequency || form.getFieldState('nextDate').isTouched) return;
    form.setValue(
      'nextDate',
      getNextOccurrence(
        { anchor: series.anchorDate, frequency },
        getRestartThreshold(tables, series, today),
      ),
    );
  }

  return (
    <EditorScreen
      title="Repeating expense"
      subtitle={isStopped ? 'Stopped' : undefined}
      form={form}
      notice={describeAddedEntries(tables, previewTables)}
      saveLabel={isStopped ? 'Restart' : 'Save'}
      onSave={(fields) =>
        submitCommand(
          saveExpenseSeries,
          { seriesId, ...fields },
          {
            message: 'Repeat saved',
            canUndo: true,
            errorFields: { date_already_generated: 'nextDate' },
          },
        )
      }
      secondaryButton={
        <Button
          label={isStopped ? 'Delete repeat' : 'Stop repeating'}
          variant="danger"
          onPress={() =>
            submitCommand(
              isStopped ? removeExpenseSeries : stopExpenseSeries,
              { seriesId },
              { message: isStopped ? 'Repeat deleted' : 'Repeat stopped', canUndo: true },
            )
          }
        />
      }
    >
      <SeriesClockNotice />
      <Banner
        accent="primary"
        message="Changes apply from the next date. Past expenses stay as they are."
      />
      <Card>
        <AmountField control={control} name="amount" label="Amount" />
        <ChoiceField<typeof values, Frequency | ''>
          control={control}
          name="frequency"
          label="Repeat"
          options={listOptions(FREQUENCY_LABELS)}
          onSelect={prefillRestartDate}
        />
        <DateField control={control} name="nextDate" label="Next date" />
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={listOptions(EXPENSE_CATEGORY_LABELS)}
        />
        <TextInputField control={control} name="note" label="Note (optional)" />
        <ExpenseOutletField control={control} name="outletId" />
      </Card>
    </EditorScreen>
  );
}
