import { PourEditor } from '@/components/batches/pour-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function PourEditorRoute() {
  return <RecordRoute tableName="batches">{(batch) => <PourEditor batch={batch} />}</RecordRoute>;
}
