import { ExpenseSeriesEditor } from '@/components/expenses/expense-series-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function ExpenseSeriesEditorRoute() {
  return (
    <RecordRoute tableName="expenseSeries">
      {(series) => <ExpenseSeriesEditor series={series} />}
    </RecordRoute>
  );
}
