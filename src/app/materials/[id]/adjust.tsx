import { AdjustmentEditor } from '@/components/inventory/adjustment-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function AdjustmentEditorRoute() {
  return (
    <RecordRoute tableName="materials">
      {(material) => <AdjustmentEditor material={material} />}
    </RecordRoute>
  );
}
