import { OutletEditor } from '@/components/outlets/outlet-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function OutletEditorRoute() {
  return (
    <RecordRoute tableName="outlets">{(outlet) => <OutletEditor outlet={outlet} />}</RecordRoute>
  );
}
