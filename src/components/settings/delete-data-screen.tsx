import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm } from 'react-hook-form';
import * as z from 'zod/mini';

import { useRuntime } from '@/context/runtime';
import { useAsyncTask } from '@/hooks/use-async-task';

import { useBackupSharing } from '../backup/use-backup-sharing';
import { EditorScreen, TextInputField } from '../forms';
import { Banner, Button, Card } from '../ui';

const schema = z.object({
  confirmation: z
    .string()
    .check(z.refine((text) => text.trim().toUpperCase() === 'DELETE', 'Type the word DELETE.')),
});

export function DeleteDataScreen() {
  const { services, records, overlays, scheduler } = useRuntime();
  const { shareBackup, isSharing } = useBackupSharing();
  const { runTask } = useAsyncTask();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { confirmation: '' } });

  async function deleteAllData() {
    await records.eraseRecords();
    services.files.deleteCachedExports();
    // Waiting for the queue prevents a reconciliation in progress from scheduling after the clear.
    await scheduler.reconcileNotifications();
    await services.notifications.clearNotifications();
    overlays.showToast({ message: 'All data deleted' });
    router.dismissTo('/');
  }

  return (
    <EditorScreen
      title="Delete all data"
      form={form}
      saveLabel="Delete all data"
      saveVariant="danger"
      onSave={() =>
        runTask('Couldn’t finish deleting. Some data may remain, so try again.', deleteAllData)
      }
    >
      <Banner
        accent="danger"
        message="This erases every record, reminder and setting on this phone, and can’t be undone. Pro, and files you saved elsewhere, are kept."
      />
      <Button
        label="Save a backup first"
        variant="tinted"
        isBusy={isSharing}
        onPress={shareBackup}
      />
      <Card>
        <TextInputField
          control={form.control}
          name="confirmation"
          label="Type DELETE to confirm"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
    </EditorScreen>
  );
}
