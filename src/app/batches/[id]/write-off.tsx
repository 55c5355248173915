import { WriteOffEditor } from '@/components/batches/write-off-editor';
import { MissingRecordScreen } from '@/components/shell/missing-record-screen';
import { RecordRoute } from '@/components/shell/record-route';
import { isProduced, WRITE_OFF_REASONS } from '@/domain';
import { useRouteParams } from '@/hooks/use-route-params';

export default function WriteOffRoute() {
  const { getText, getChoice } = useRouteParams();
  return (
    <RecordRoute tableName="batches">
      {(batch) =>
        !isProduced(batch) ? (
          <MissingRecordScreen />
        ) : (
          <WriteOffEditor
            batch={batch}
            writeOff={batch.writeOffs.find(({ id }) => id === getText('writeOffId'))}
            remainderReason={getChoice('remainderReason', WRITE_OFF_REASONS)}
          />
        )
      }
    </RecordRoute>
  );
}
