import { RefundEditor } from '@/components/sales/refund-editor';
import { RecordRoute } from '@/components/shell/record-route';
import { useRouteParams } from '@/hooks/use-route-params';

export default function RefundRoute() {
  const refundId = useRouteParams().getText('refundId');
  return (
    <RecordRoute tableName="sales">
      {(sale) => (
        <RefundEditor sale={sale} refund={sale.refunds?.find(({ id }) => id === refundId)} />
      )}
    </RecordRoute>
  );
}
