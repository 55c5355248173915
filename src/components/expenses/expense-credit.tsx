import { removeExpense, type Expense } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { formatDate } from '@/lib/calendar';
import { navigateBack } from '@/navigation/actions';

import { DeleteAction } from '../forms';
import { FigureCard, ScrollScreen } from '../ui';

/** An imported month whose credits exceed its charges. The expense editor takes no negative amount. */
export function ExpenseCredit({ expense }: { expense: Expense }) {
  const runCommand = useCommand();
  const { formatCurrency } = useFormatter();
  const deleteCredit = () =>
    runCommand(removeExpense, expense, {
      message: 'Credit deleted',
      canUndo: true,
      closesScreen: true,
      onSuccess: navigateBack,
    });
  return (
    <ScrollScreen
      title="Credit"
      subtitle={formatDate(expense.date)}
      headerActions={<DeleteAction label="Delete credit" onPress={deleteCredit} />}
    >
      <FigureCard
        label={expense.note ?? ''}
        value={formatCurrency(-expense.amount)}
        caption="This month’s statement gave back more than it charged, which lowers your expenses."
      />
    </ScrollScreen>
  );
}
