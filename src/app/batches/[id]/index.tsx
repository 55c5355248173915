import { BatchDetail } from '@/components/batches/batch-detail';
import { RecordRoute } from '@/components/shell/record-route';

export default function BatchDetailRoute() {
  return <RecordRoute tableName="batches">{(batch) => <BatchDetail batch={batch} />}</RecordRoute>;
}
