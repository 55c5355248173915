import { saveExpenseSeries, stopExpenseSeries, type SeriesStatus } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { EXPENSE_CATEGORY_LABELS, FREQUENCY_LABELS, listOptions } from '@/messages/labels';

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

export function ExpenseSeriesEditor({
  series: { seriesId, series: recurrence, nextDate },
}: {
  series: SeriesStatus;
}) {
  const today = useToday();
  const { formatAmountInput } = useFormatter();
  const { form, control, submitCommand } = useEditor(createSeriesSchema, {
    amount: formatAmountInput(recurrence.amount),
    category: recurrence.category,
    note: recurrence.note ?? '',
    frequency: recurrence.frequency ?? 'monthly',
    nextDate: nextDate ?? today,
  });
  return (
    <EditorScreen
      title="Repeating expense"
      form={form}
      onSave={(fields) =>
        submitCommand(
          saveExpenseSeries,
          { seriesId, ...fields },
          {
            message: 'Repeat saved',
            errorFields: { date_already_generated: 'nextDate' },
          },
        )
      }
      secondaryButton={
        <Button
          label="Stop repeating"
          variant="danger"
          onPress={() =>
            submitCommand(
              stopExpenseSeries,
              { seriesId },
              { message: 'Repeat stopped', canUndo: true },
            )
          }
        />
      }
    >
      <Banner
        accent="primary"
        message="Changes apply from the next date. Past expenses stay as they are."
      />
      <Card>
        <AmountField control={control} name="amount" label="Amount" />
        <ChoiceField
          control={control}
          name="frequency"
          label="Repeat"
          options={listOptions(FREQUENCY_LABELS)}
        />
        <DateField control={control} name="nextDate" label="Next date" />
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={listOptions(EXPENSE_CATEGORY_LABELS)}
        />
        <TextInputField control={control} name="note" label="Note (optional)" />
      </Card>
    </EditorScreen>
  );
}
