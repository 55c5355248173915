import { BatchNotesEditor } from '@/components/batches/batch-notes-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function BatchNotesEditorRoute() {
  return (
    <RecordRoute tableName="batches">{(batch) => <BatchNotesEditor batch={batch} />}</RecordRoute>
  );
}
