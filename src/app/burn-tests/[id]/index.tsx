import { BurnTestDetail } from '@/components/burn-tests/burn-test-detail';
import { RecordRoute } from '@/components/shell/record-route';

export default function BurnTestDetailRoute() {
  return (
    <RecordRoute tableName="burnTests">
      {(burnTest) => <BurnTestDetail burnTest={burnTest} />}
    </RecordRoute>
  );
}
