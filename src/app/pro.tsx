import { Paywall } from '@/components/pro/paywall';
import { useRouteParams } from '@/hooks/use-route-params';
import { PRO_REASON_MESSAGES } from '@/messages/error-messages';

export default function ProRoute() {
  const reason = useRouteParams().getText('reason');
  return (
    <Paywall
      reasonMessage={Object.entries(PRO_REASON_MESSAGES).find(([name]) => name === reason)?.[1]}
    />
  );
}
