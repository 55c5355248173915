import { Paywall } from '@/components/pro/paywall';
import { RANGES } from '@/constants/limits';
import { countExcessRecords } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';
import { useTables } from '@/hooks/use-tables';
import { describeFreeLimit } from '@/messages/error-messages';

export default function ProRoute() {
  const { getChoice, getNumber } = useRouteParams();
  const tables = useTables();
  const reason = getChoice('reason', ['recipe_limit', 'reminder_limit', 'custom_period']);
  if (reason === 'custom_period')
    return <Paywall reasonMessage="Custom periods are part of Pro." />;
  const addedCount = getNumber('addedCount', RANGES.candleCount);
  return (
    <Paywall
      reasonMessage={
        reason && describeFreeLimit(reason, countExcessRecords(tables, reason, addedCount))
      }
    />
  );
}
