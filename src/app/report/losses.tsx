import { StockLossList } from '@/components/profit/stock-loss-list';
import { usePeriodParams } from '@/hooks/use-route-params';

export default function StockLossesRoute() {
  return <StockLossList period={usePeriodParams()} />;
}
