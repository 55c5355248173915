import { BurnTestEditor } from '@/components/burn-tests/burn-test-editor';
import { MissingRecordScreen } from '@/components/shell/missing-record-screen';
import { useRouteParams } from '@/hooks/use-route-params';

export default function NewBurnTestRoute() {
  const batch = useRouteParams().getRecord('batchId', 'batches');
  return batch ? <BurnTestEditor batchId={batch.id} /> : <MissingRecordScreen />;
}
