import { SalesDay } from '@/components/sales/sales-day';
import { dateSchema } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useRouteParams } from '@/hooks/use-route-params';

export default function SalesDayRoute() {
  const { getText, getRecord } = useRouteParams();
  const today = useToday();
  return (
    <SalesDay
      date={dateSchema.safeParse(getText('date')).data ?? today}
      initialOutletId={getRecord('outletId', 'outlets')?.id}
    />
  );
}
