import { useTables } from '@/hooks/use-tables';
import { formatLastBackup } from '@/messages/phrases';

import { AppText, Banner, Button, Card, ScrollScreen, Section } from '../ui';
import { useBackupSharing } from './use-backup-sharing';
import { useRestore } from './use-restore';

export function BackupScreen() {
  const { installation } = useTables();
  const { shareBackup, confirmShare, saveBackupToDirectory, isSharing } = useBackupSharing();
  const { restoreFile, isRestoring, errorMessage } = useRestore();
  return (
    <ScrollScreen title="Backup and restore">
      <Section title="Back up" value={formatLastBackup(installation)}>
        <Card>
          <AppText>
            Your records are only on this phone. Save a backup somewhere else, such as your cloud
            drive or email, so that they survive a lost phone.
          </AppText>
          <Button
            label="Save a backup"
            icon="share-outline"
            isBusy={isSharing}
            onPress={shareBackup}
          />
          <Button
            label="Save to a folder"
            icon="folder-outline"
            variant="tinted"
            isDisabled={isSharing}
            onPress={saveBackupToDirectory}
          />
          {confirmShare && (
            <Banner
              accent="primary"
              message="Did you save or send the file? Pourbook can’t see that."
              action={{ label: 'Yes, it’s saved', onPress: confirmShare }}
            />
          )}
        </Card>
      </Section>
      <Section title="Restore">
        <Card>
          {errorMessage ? (
            <Banner accent="danger" message={errorMessage} />
          ) : (
            <AppText>
              Restoring replaces everything in the app. You’ll see what the backup holds before
              anything changes.
            </AppText>
          )}
          <Button
            label="Choose a backup file"
            icon="folder-open-outline"
            variant="tinted"
            isBusy={isRestoring}
            onPress={restoreFile}
          />
        </Card>
      </Section>
    </ScrollScreen>
  );
}
