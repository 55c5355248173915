import { ReplacementEditor } from '@/components/inventory/replacement-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function ReplacementEditorRoute() {
  return (
    <RecordRoute tableName="materials">
      {(material) => <ReplacementEditor material={material} />}
    </RecordRoute>
  );
}
