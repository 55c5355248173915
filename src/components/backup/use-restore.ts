import { useState } from 'react';

import { useRuntime } from '@/context/runtime';
import { BackupError, parseBackup, readBackupFile, type Backup } from '@/db/backup-format';
import { RECORD_TABLE_NAMES } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';
import { toLocalDateTime } from '@/lib/calendar';
import { describeRefusal } from '@/wording/error-messages';
import { TABLE_LABELS } from '@/wording/labels';
import { formatLocalDateTime } from '@/wording/phrases';

/** Validates a backup file or the snapshot, asks for confirmation, and replaces the records. */
export function useRestore() {
  const { services, records, overlays } = useRuntime();
  const { isRunning, runTask } = useAsyncTask();
  const [refusal, setRefusal] = useState<string>();

  async function confirmRestore({ createdAt, tables }: Backup) {
    const { tables: current, recoveryReason } = records.state.getState();
    const areCurrentCountsKnown = !recoveryReason || recoveryReason === 'snapshot_ahead';
    const choice = await overlays.showDialog({
      title: 'Replace your records?',
      message: `This copy is from ${formatLocalDateTime(toLocalDateTime(new Date(createdAt)))}. It replaces everything in the app, and that can’t be undone.`,
      details: RECORD_TABLE_NAMES.map((name) => ({
        label: TABLE_LABELS[name],
        value: `${areCurrentCountsKnown ? `${current[name].length} now → ` : ''}${tables[name].length}`,
      })),
      actions: [{ value: 'restore', label: 'Replace my records', variant: 'danger' }],
    });
    if (!choice) return;
    records.replaceRecords(tables);
    overlays.showToast({ message: 'Records restored' });
  }

  const runRestore = (loadBackup: () => Promise<Backup | undefined>) =>
    runTask('Couldn’t read or store the backup, so nothing was changed. Try again.', async () => {
      setRefusal(undefined);
      try {
        const backup = await loadBackup();
        if (backup) await confirmRestore(backup);
      } catch (error) {
        if (!(error instanceof BackupError)) throw error;
        setRefusal(describeRefusal(error));
      }
    });

  return {
    refusal,
    isRestoring: isRunning,
    restoreFile: () =>
      runRestore(() => services.files.pickFile().then((file) => file && readBackupFile(file))),
    restoreSnapshot: () => runRestore(() => services.files.readSnapshot().then(parseBackup)),
  };
}
