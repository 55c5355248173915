import { useRuntime } from '@/context/runtime';
import type { RecoveryReason } from '@/db/record-store';
import { useAsyncTask } from '@/hooks/use-async-task';

import { Banner, Button, EmptyView, ScrollScreen } from '../ui';
import { useBackupSharing } from './use-backup-sharing';
import { useRestore } from './use-restore';

const EXPLANATIONS: Record<RecoveryReason, { title: string; message: string }> = {
  unreadable: {
    title: 'Your records couldn’t be read',
    message: 'Nothing has been changed, and nothing will be until you choose.',
  },
  newer_format: {
    title: 'These records need a newer Pourbook',
    message: 'Update the app to open them. Nothing has been changed.',
  },
  snapshot_ahead: {
    title: 'Your latest changes may be missing',
    message:
      'Pourbook’s safety copy is newer than the records it found. This can happen after a phone loses power.',
  },
};

export function RecoveryScreen({ reason }: { reason: RecoveryReason }) {
  const { records, overlays } = useRuntime();
  const { shareRawData } = useBackupSharing();
  const { restoreFile, restoreSnapshot, errorMessage } = useRestore();
  const { runTask } = useAsyncTask();

  const confirmDiscard = (label: string, message: string, discardData: () => unknown) =>
    runTask('Couldn’t save. Free up some space and try again.', async () => {
      if (
        await overlays.showDialog({
          title: `${label}?`,
          message,
          actions: [{ value: 'confirm', label, variant: 'danger' }],
        })
      )
        await discardData();
    });

  return (
    <ScrollScreen title="Recover your records" placement="standalone">
      <EmptyView icon="medkit" {...EXPLANATIONS[reason]} />
      {errorMessage !== undefined && <Banner accent="danger" message={errorMessage} />}
      {records.hasSnapshot() && (
        <Button label="Restore the safety copy" onPress={restoreSnapshot} />
      )}
      {reason === 'snapshot_ahead' ? (
        <Button
          label="Keep the older records"
          variant="tinted"
          onPress={() =>
            confirmDiscard(
              'Keep the older records',
              'The newer changes in the safety copy will be lost.',
              () => records.replaceRecords(records.getTables()),
            )
          }
        />
      ) : (
        <Button label="Try again" variant="tinted" onPress={records.reloadState} />
      )}
      <Button label="Choose a backup file" variant="tinted" onPress={restoreFile} />
      <Button label="Share the raw data" variant="tinted" onPress={shareRawData} />
      <Button
        label="Start empty"
        variant="danger"
        onPress={() =>
          confirmDiscard(
            'Start empty',
            'This erases the records on this phone for good. Share the raw data first if you may need it.',
            records.eraseRecords,
          )
        }
      />
    </ScrollScreen>
  );
}
