import { saveExpenseSeries, stopExpenseSeries, type ExpenseSeries } from '@/domain';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';
import { EXPENSE_CATEGORY_LABELS, FREQUENCY_LABELS, listOptions } from '@/wording/labels';

import { AmountField, ChoiceField, DateField, EditorScreen, TextInputField } from '../editors';
import { Banner, Button, Card } from '../ui';
import { createSeriesSchema } from './expense-form';

export function ExpenseSeriesEditor({
  series: { seriesId, recurrence, nextDate },
}: {
  series: ExpenseSeries;
}) {
  const { formatAmountInput } = useFormatter();
  const { form, control, runAndClose } = useEditor(createSeriesSchema, {
    amount: formatAmountInput(recurrence.amount),
    category: recurrence.category,
    note: recurrence.note ?? '',
    frequency: recurrence.frequency,
    nextDate,
  });
  return (
    <EditorScreen
      title="Repeating expense"
      form={form}
      onSave={(fields) =>
        runAndClose(
          saveExpenseSeries,
          { seriesId, ...fields },
          {
            message: 'Repeat saved',
            getErrorField: ({ code }) => code === 'date_already_generated' && 'nextDate',
          },
        )
      }
      secondaryButton={
        <Button
          label="Stop repeating"
          variant="danger"
          onPress={() =>
            runAndClose(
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
