import { MaterialDetail } from '@/components/inventory/material-detail';
import { RecordRoute } from '@/components/shell/record-route';

export default function MaterialDetailRoute() {
  return (
    <RecordRoute tableName="materials">
      {(material) => <MaterialDetail material={material} />}
    </RecordRoute>
  );
}
