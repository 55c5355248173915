import { SaleList } from '@/components/sales/sale-list';
import { SALE_CHANNELS } from '@/domain';
import { usePeriodParams, useRouteParams } from '@/hooks/use-route-params';

export default function SalesRoute() {
  const { getRecord, getChoice, getText } = useRouteParams();
  return (
    <SaleList
      period={usePeriodParams()}
      channel={getChoice('channel', SALE_CHANNELS)}
      outletId={getText('outletId')}
      recipeId={getRecord('recipeId', 'recipes')?.id}
      batchId={getRecord('batchId', 'batches')?.id}
    />
  );
}
