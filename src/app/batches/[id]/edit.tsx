import { BatchEditor } from '@/components/batches/batch-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function BatchEditorRoute() {
  return <RecordRoute tableName="batches">{(batch) => <BatchEditor batch={batch} />}</RecordRoute>;
}
