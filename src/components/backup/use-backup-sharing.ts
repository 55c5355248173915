import { useRuntime } from '@/context/runtime';
import { serializeBackup } from '@/db/backup-format';
import { useAsyncTask } from '@/hooks/use-async-task';
import { formatFileTimestamp } from '@/lib/calendar';
import { FILE_FAILURE_MESSAGE } from '@/messages/error-messages';

export function useBackupSharing() {
  const { services, records } = useRuntime();
  const { isRunning, runTask } = useAsyncTask();

  const shareJson = (baseName: string, getContent: (now: Date) => string) =>
    runTask(FILE_FAILURE_MESSAGE, () => {
      const now = services.clock.getNow();
      return services.files.shareFile({
        name: `${baseName}-${formatFileTimestamp(now)}.json`,
        mimeType: 'application/json',
        content: getContent(now),
      });
    });

  return {
    isSharing: isRunning,
    shareBackup: () =>
      shareJson('pourbook-backup', (now) => serializeBackup(records.getTables(), now)),
    shareRawData: () => shareJson('pourbook-raw-data', records.readRawData),
  };
}
