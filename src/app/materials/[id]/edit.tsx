import { MaterialEditor } from '@/components/inventory/material-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function MaterialEditorRoute() {
  return (
    <RecordRoute tableName="materials">
      {(material) => <MaterialEditor material={material} />}
    </RecordRoute>
  );
}
