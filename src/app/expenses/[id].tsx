import { ExpenseCredit } from '@/components/expenses/expense-credit';
import { ExpenseEditor } from '@/components/expenses/expense-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function ExpenseEditorRoute() {
  return (
    <RecordRoute tableName="expenses">
      {(expense) =>
        expense.amount < 0 ? (
          <ExpenseCredit expense={expense} />
        ) : (
          <ExpenseEditor expense={expense} />
        )
      }
    </RecordRoute>
  );
}
