import { MovementEditor } from '@/components/inventory/movement-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function MovementEditorRoute() {
  return (
    <RecordRoute tableName="movements">
      {(movement) => <MovementEditor movement={movement} />}
    </RecordRoute>
  );
}
