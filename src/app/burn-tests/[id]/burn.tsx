import { BurnEditor } from '@/components/burn-tests/burn-editor';
import { RecordRoute } from '@/components/shell/record-route';
import { MAX_LINE_COUNT } from '@/constants/limits';
import { useRouteParams } from '@/hooks/use-route-params';

export default function BurnEditorRoute() {
  const index = useRouteParams().getNumber('index', { min: 0, max: MAX_LINE_COUNT });
  return (
    <RecordRoute tableName="burnTests">
      {(burnTest) => <BurnEditor burnTest={burnTest} index={index} />}
    </RecordRoute>
  );
}
