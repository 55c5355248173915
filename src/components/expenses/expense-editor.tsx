import { router } from 'expo-router';

import { useRuntime } from '@/context/runtime';
import {
  findExpenseSeries,
  findIndependentSeries,
  findRow,
  listSeriesEntries,
  removeExpense,
  removeExpenseSeries,
  saveExpense,
  type Command,
  type Expense,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { formatDate } from '@/lib/calendar';
import { EXPENSE_CATEGORY_LABELS, listOptions, REPEAT_LABELS } from '@/messages/labels';
import { describeAddedEntries } from '@/messages/phrases';

import {
  AmountField,
  ChoiceField,
  DateField,
  DeleteAction,
  EditorScreen,
  TextInputField,
  useEditor,
} from '../forms';
import { Banner, Button, Card, ItemGroup, Section } from '../ui';
import { createExpenseSchema } from './expense-form';
import { ExpenseOutletField } from './expense-outlet-field';
import { ExpenseSeriesItem } from './expense-series-item';

interface ExpenseEditorProps {
  expense?: Expense;
  prefill?: Partial<Omit<Expense, 'id' | 'seriesId'>>;
}

const removeWithSeries: Command<Expense & { seriesId: string }> = (tables, expense, context) =>
  removeExpenseSeries(removeExpense(tables, expense, context), expense, context);

export function ExpenseEditor({ expense, prefill }: ExpenseEditorProps) {
  const { overlays } = useRuntime();
  const source = expense ?? prefill;
  const tables = useTables();
  const { formatAmountInput } = useFormatter();
  const today = useToday();
  const id = useRecordId(expense?.id);
  const series = findIndependentSeries(tables, expense);
  const { form, control, schema, values, submitCommand } = useEditor(createExpenseSchema, {
    amount: formatAmountInput(source?.amount),
    category:
      source?.category ??
      tables.expenses.findLast(({ seriesId }) => !seriesId)?.category ??
      'other',
    date: source?.date ?? today,
    note: source?.note ?? '',
    outletId: source?.outletId ?? '',
    repeat: (!series && findRow(tables, 'expenseSeries', expense?.seriesId)?.frequency) || 'none',
  });
  const parsed = values.repeat === 'none' ? undefined : schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveExpense, parsed && { id, ...parsed });
  const notice = describeAddedEntries(tables, previewTables, id);
  const isDeferred = previewTables !== undefined && !findRow(previewTables, 'expenses', id);

  async function deleteExpense(deleted: Expense) {
    const { seriesId } = findExpenseSeries(tables, deleted.seriesId) ?? {};
    const choice =
      seriesId && listSeriesEntries(tables, seriesId).length === 1
        ? await overlays.showDialog({
            title: 'Delete its repeat too?',
            actions: [
              { value: 'both', label: 'Delete both', variant: 'danger' },
              { value: 'entry', label: 'Only this expense', variant: 'tinted' },
            ],
          })
        : 'entry';
    if (choice === 'entry')
      submitCommand(removeExpense, deleted, { message: 'Expense deleted', canUndo: true });
    if (choice === 'both' && seriesId)
      submitCommand(
        removeWithSeries,
        { ...deleted, seriesId },
        { message: 'Expense and its repeat deleted', canUndo: true },
      );
  }

  return (
    <EditorScreen
      title={expense ? 'Edit expense' : 'Add expense'}
      form={form}
      notice={notice}
      onSave={(fields) =>
        submitCommand(
          saveExpense,
          { id, ...fields },
          {
            message: isDeferred
              ? `Repeat saved. It starts on ${formatDate(fields.date)}.`
              : 'Expense saved',
            canUndo: notice !== undefined,
          },
        )
      }
      headerActions={
        expense && <DeleteAction label="Delete expense" onPress={() => deleteExpense(expense)} />
      }
      secondaryButton={
        expense && (
          <Button
            label="Duplicate"
            variant="tinted"
            onPress={() => router.replace(`/expenses/new?sourceId=${id}`)}
          />
        )
      }
    >
      <Card>
        <AmountField control={control} name="amount" label="Amount" autoFocus={!expense} />
        <ChoiceField
          control={control}
          name="category"
          label="Category"
          options={listOptions(EXPENSE_CATEGORY_LABELS)}
        />
        <DateField control={control} name="date" label="Date" />
        <TextInputField control={control} name="note" label="Note (optional)" />
        {!series && (
          <ChoiceField
            control={control}
            name="repeat"
            label="Repeat"
            options={listOptions(REPEAT_LABELS)}
          />
        )}
        <ExpenseOutletField control={control} name="outletId" />
      </Card>
      {series && (
        <Section title="Change or stop the repeat">
          <ItemGroup>
            <ExpenseSeriesItem series={series.series} />
          </ItemGroup>
        </Section>
      )}
      <Banner
        accent="primary"
        message="Wax, jars and other materials are already in your candle costs. Entered here, they’d count twice."
        action={{
          label: 'Add purchase instead',
          onPress: () =>
            router.replace({ pathname: '/purchases/new', params: { expenseId: expense?.id } }),
        }}
      />
    </EditorScreen>
  );
}
