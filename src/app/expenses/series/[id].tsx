import { ExpenseSeriesEditor } from '@/components/expenses/expense-series-editor';
import { MissingRecordScreen } from '@/components/shell/missing-record-screen';
import { findExpenseSeries } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';
import { useTables } from '@/hooks/use-tables';

export default function ExpenseSeriesRoute() {
  const series = findExpenseSeries(useTables(), useRouteParams().getText('id'));
  return series ? <ExpenseSeriesEditor series={series} /> : <MissingRecordScreen />;
}
