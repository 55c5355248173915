import { SaleEditor } from '@/components/sales/sale-editor';
import { RANGES } from '@/constants/limits';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewSaleRoute() {
  const { getRecord, getNumber } = useRouteParams();
  const batch = getRecord('batchId', 'batches');
  return <SaleEditor prefill={batch && { batch, qty: getNumber('qty', RANGES.candleCount) }} />;
}
