import { useStore } from 'zustand';

import { useRuntime } from '@/context/runtime';
import type { RecoveryReason } from '@/db/record-store';
import type { Tables } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';

import { Banner, Button, EmptyView, ScrollScreen } from '../ui';
import { ConflictingCopies } from './conflicting-copies';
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
  conflict: {
    title: 'Two copies of your records differ',
    message:
      'One of them was damaged, and Pourbook can’t tell which. Nothing will be changed until you choose.',
  },
  replica_ahead: {
    title: 'Your latest changes couldn’t be read',
    message: 'An older copy of your records is intact. Nothing will be changed until you choose.',
  },
  snapshot_ahead: {
    title: 'Your latest changes may be missing',
    message:
      'Pourbook’s safety copy is newer than the records it found. This can happen after a phone loses power.',
  },
};

export function RecoveryScreen({ reason }: { reason: RecoveryReason }) {
  const { records, overlays } = useRuntime();
  const { tables, conflictingTables } = useStore(records.state);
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

  function retryLoading() {
    records.reloadState();
    if (records.state.getState().recoveryReason)
      overlays.showToast({ message: 'Your records still can’t be opened.', isError: true });
  }

  const confirmKeep = (label: string, kept: Tables) =>
    confirmDiscard(label, 'Changes that only the other copy holds will be lost.', () =>
      records.replaceRecords(kept),
    );

  return (
    <ScrollScreen title="Recover your records" placement="standalone">
      <EmptyView icon="medkit" {...EXPLANATIONS[reason]} />
      {errorMessage !== undefined && <Banner accent="danger" message={errorMessage} />}
      {records.hasSnapshot() && (
        <Button label="Restore the safety copy" onPress={restoreSnapshot} />
      )}
      {conflictingTables && (
        <ConflictingCopies copies={[tables, conflictingTables]} onKeep={confirmKeep} />
      )}
      {reason === 'snapshot_ahead' || reason === 'replica_ahead' ? (
        <Button
          label="Keep the older records"
          variant="tinted"
          onPress={() => confirmKeep('Keep the older records', tables)}
        />
      ) : (
        <Button label="Try again" variant="tinted" onPress={retryLoading} />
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
