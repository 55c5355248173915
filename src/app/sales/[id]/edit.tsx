import { SaleEditor } from '@/components/sales/sale-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function SaleEditorRoute() {
  return <RecordRoute tableName="sales">{(sale) => <SaleEditor sale={sale} />}</RecordRoute>;
}
