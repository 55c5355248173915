import { Redirect } from 'expo-router';

import { WriteOffEditor } from '@/components/batches/write-off-editor';
import { MissingRecordScreen } from '@/components/shell/missing-record-screen';
import { isProduced, WRITE_OFF_REASONS } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function WriteOffRoute() {
  const { getText, getChoice, getRecord } = useRouteParams();
  const batch = getRecord('id', 'batches');
  const burnTest = getRecord('writeOffId', 'burnTests');
  if (burnTest) return <Redirect href={`/burn-tests/${burnTest.id}`} />;
  if (!batch || !isProduced(batch)) return <MissingRecordScreen />;
  return (
    <WriteOffEditor
      batch={batch}
      writeOff={batch.writeOffs.find(({ id }) => id === getText('writeOffId'))}
      remainderReason={getChoice('remainderReason', WRITE_OFF_REASONS)}
    />
  );
}
