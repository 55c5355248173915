import { useState } from 'react';

import { MAX_BACKUP_BYTES } from '@/constants/limits';
import { useRuntime } from '@/context/runtime';
import { createBackupText } from '@/db/backup-format';
import { FormatError } from '@/db/format-error';
import { findChangedBusinessTable, updateInstallation, type Tables } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';
import { useCommand } from '@/hooks/use-command';
import { formatFileTimestamp, toIsoDate } from '@/lib/calendar';
import { yieldToEventLoop } from '@/lib/task-queue';
import { FILE_FAILURE_MESSAGE } from '@/messages/error-messages';
import type { TextFile } from '@/services/types';

export function useBackupSharing() {
  const { services, records, overlays, calculateDigest } = useRuntime();
  const { isRunning, runTask } = useAsyncTask();
  const runCommand = useCommand();
  const [sharedTables, setSharedTables] = useState<Tables>();

  const createJsonFile = (baseName: string, content: string): TextFile => ({
    name: `${baseName}-${formatFileTimestamp(services.clock.getNow())}.json`,
    mimeType: 'application/json',
    content,
  });

  function recordBackup(savedTables: Tables) {
    const today = toIsoDate(services.clock.getNow());
    const hasChanged = findChangedBusinessTable(savedTables, records.getTables()) !== undefined;
    setSharedTables(undefined);
    runCommand(
      updateInstallation,
      { lastBackupDate: today, unsavedSinceDate: hasChanged ? today : undefined },
      { message: 'Backup saved' },
    );
  }

  const runBackup = (deliverFile: (file: TextFile, tables: Tables) => Promise<void>) =>
    runTask(FILE_FAILURE_MESSAGE, async () => {
      await yieldToEventLoop();
      const tables = records.getTables();
      try {
        const content = await createBackupText(tables, services.clock.getNow(), calculateDigest);
        await deliverFile(createJsonFile('pourbook-backup', content), tables);
      } catch (error) {
        if (!(error instanceof FormatError)) throw error;
        overlays.showToast({
          message: `No backup was made: your records are over ${MAX_BACKUP_BYTES / 1e6} MB, too large to restore. Export them instead.`,
          isError: true,
        });
      }
    });

  return {
    isSharing: isRunning,
    shareBackup: () =>
      runBackup(async (file, tables) => {
        await services.files.shareFile(file);
        setSharedTables(tables);
      }),
    /** Present after a share, because a share sheet does not report whether a copy was saved. */
    confirmShare: sharedTables && (() => recordBackup(sharedTables)),
    saveBackupToDirectory: () =>
      runBackup(async (file, tables) => {
        if (await services.files.saveFilesToDirectory([file])) recordBackup(tables);
      }),
    shareRawData: () =>
      runTask(FILE_FAILURE_MESSAGE, () =>
        services.files.shareFile(createJsonFile('pourbook-raw-data', records.readRawData())),
      ),
  };
}
