import { BurnTestEditor } from '@/components/burn-tests/burn-test-editor';
import { RecordRoute } from '@/components/shell/record-route';

export default function BurnTestEditorRoute() {
  return (
    <RecordRoute tableName="burnTests">
      {(burnTest) => <BurnTestEditor batchId={burnTest.batchId} burnTest={burnTest} />}
    </RecordRoute>
  );
}
