import { SaleReceipt } from '@/components/sales/sale-receipt';
import { RecordRoute } from '@/components/shell/record-route';

export default function SaleReceiptRoute() {
  return <RecordRoute tableName="sales">{(sale) => <SaleReceipt sale={sale} />}</RecordRoute>;
}
