import { useState } from 'react';

import { useRuntime } from '@/context/runtime';
import { parseBackup, readBackupFile, type Backup } from '@/db/backup-format';
import { FormatError } from '@/db/format-error';
import { dateSchema, hasRecords } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';
import { useFormatter } from '@/hooks/use-formatter';
import { getDatePart, toLocalDateTime } from '@/lib/calendar';
import { describeError } from '@/messages/error-messages';
import { TABLE_LABELS } from '@/messages/labels';
import { describeStockChanges, STOCK_CHANGE_MESSAGE } from '@/messages/ledger-messages';
import { formatLocalDateTime } from '@/messages/phrases';

const COUNTED_TABLE_NAMES = [
  'materials',
  'movements',
  'recipes',
  'batches',
  'sales',
  'expenses',
  'reminders',
] as const;

/** Validates a backup file or the snapshot, asks for confirmation, and replaces the records. */
export function useRestore() {
  const { services, records, overlays, calculateDigest } = useRuntime();
  const formatter = useFormatter();
  const { isRunning, runTask } = useAsyncTask();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function confirmRestore(
    { createdAt, isModified, tables, stockChanges }: Backup,
    isFile: boolean,
  ) {
    const createdTime = createdAt && toLocalDateTime(new Date(createdAt));
    const paragraphs = [
      isModified && 'This file was changed after it was saved, so its figures may be wrong.',
      `${createdTime ? `This copy is from ${formatLocalDateTime(createdTime)}` : 'This is the newest readable copy in the raw data'}. It replaces everything in the app, and that can’t be undone.`,
      stockChanges.length > 0 && STOCK_CHANGE_MESSAGE,
    ];
    const { tables: current, recoveryReason } = records.state.getState();
    const areCurrentCountsKnown = !recoveryReason || hasRecords(current);
    const choice = await overlays.showDialog({
      title: isModified ? 'Restore a changed file?' : 'Replace your records?',
      message: paragraphs.filter(Boolean).join('\n\n'),
      details: [
        ...describeStockChanges(tables, stockChanges, formatter),
        ...COUNTED_TABLE_NAMES.map((name) => ({
          label: TABLE_LABELS[name],
          value: `${areCurrentCountsKnown ? `${current[name].length} now → ` : ''}${tables[name].length}`,
        })),
      ],
      actions: [{ value: 'restore', label: 'Replace my records', variant: 'danger' }],
    });
    if (!choice) return;
    const lastBackupDate = dateSchema.safeParse(
      isFile && createdTime && getDatePart(createdTime),
    ).data;
    records.replaceRecords(tables, lastBackupDate ? { lastBackupDate } : undefined);
    overlays.showToast({ message: 'Records restored' });
  }

  const runRestore = (loadBackup: () => Promise<Backup | undefined>, isFile = false) =>
    runTask('Couldn’t read or store the backup, so nothing was changed. Try again.', async () => {
      setErrorMessage(undefined);
      try {
        const backup = await loadBackup();
        if (backup) await confirmRestore(backup, isFile);
      } catch (error) {
        if (!(error instanceof FormatError)) throw error;
        setErrorMessage(describeError(error));
      }
    });

  return {
    errorMessage,
    isRestoring: isRunning,
    restoreFile: () =>
      runRestore(
        () =>
          services.files.pickFile().then((file) => file && readBackupFile(file, calculateDigest)),
        true,
      ),
    restoreSnapshot: () => runRestore(() => services.files.readSnapshot().then(parseBackup)),
  };
}
