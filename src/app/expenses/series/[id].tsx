import { useState } from 'react';

import { ExpenseSeriesEditor } from '@/components/expenses/expense-series-editor';
import { MissingRecordScreen } from '@/components/shell/missing-record-screen';
import { findExpenseSeries } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';
import { useTables } from '@/hooks/use-tables';

export default function ExpenseSeriesRoute() {
  // Held from mount, so that stopping the series does not replace the editor while it closes.
  const [series] = useState(findExpenseSeries(useTables(), useRouteParams().getText('id')));
  return series ? <ExpenseSeriesEditor series={series} /> : <MissingRecordScreen />;
}
