import { router } from 'expo-router';

import { findIndependentSeries, findRow, removeExpense, saveExpense, type Expense } from '@/domain';
import { useCommandPreview } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { EXPENSE_CATEGORY_LABELS, listOptions, REPEAT_LABELS } from '@/messages/labels';
import { formatCount } from '@/messages/phrases';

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
import { ExpenseSeriesItem } from './expense-series-item';

/** `source` is an expense to duplicate: the copy is dated today and does not repeat. */
export function ExpenseEditor({
  expense,
  source = expense,
}: {
  expense?: Expense;
  source?: Expense;
}) {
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
    date: expense?.date ?? today,
    note: source?.note ?? '',
    repeat: (!series && findRow(tables, 'expenseSeries', expense?.seriesId)?.frequency) || 'none',
  });
  const parsed = values.repeat === 'none' ? undefined : schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveExpense, parsed && { id, ...parsed });
  const generatedCount =
    previewTables?.expenses.slice(tables.expenses.length).filter((added) => added.id !== id)
      .length ?? 0;

  return (
    <EditorScreen
      title={expense ? 'Edit expense' : 'Add expense'}
      form={form}
      onSave={(fields) =>
        submitCommand(
          saveExpense,
          { id, ...fields },
          { message: 'Expense saved', canUndo: generatedCount > 0 },
        )
      }
      headerActions={
        expense && (
          <DeleteAction
            label="Delete expense"
            onPress={() =>
              submitCommand(
                removeExpense,
                { id },
                {
                  message: 'Expense deleted',
                  canUndo: true,
                },
              )
            }
          />
        )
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
            hint={
              generatedCount > 0
                ? `Also adds ${formatCount(generatedCount, 'expense')} due since that date.`
                : undefined
            }
          />
        )}
      </Card>
      {series && (
        <Section title="Change or stop the repeat">
          <ItemGroup>
            <ExpenseSeriesItem series={series} />
          </ItemGroup>
        </Section>
      )}
      <Banner
        accent="primary"
        message="Wax, jars and other materials are already in your candle costs. Entered here, they’d count twice."
        action={{ label: 'Add purchase instead', onPress: () => router.replace('/purchases/new') }}
      />
    </EditorScreen>
  );
}
