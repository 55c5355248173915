import { ImportDetail } from '@/components/imports/import-detail';
import { RecordRoute } from '@/components/shell/record-route';

export default function ImportDetailRoute() {
  return (
    <RecordRoute tableName="imports">{(record) => <ImportDetail record={record} />}</RecordRoute>
  );
}
