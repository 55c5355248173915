import { PROFIT_PERIOD_CHOICES } from '@/components/profit/period-control';
import { ProfitReport } from '@/components/profit/profit-report';
import { usePeriodParams, useRouteParams } from '@/hooks/use-route-params';

export default function ReportRoute() {
  return (
    <ProfitReport
      initialChoice={useRouteParams().getChoice('choice', PROFIT_PERIOD_CHOICES)}
      initialPeriod={usePeriodParams()}
    />
  );
}
