import { AppText, Banner, Button, Card, ScrollScreen, Section } from '../ui';
import { useBackupSharing } from './use-backup-sharing';
import { useRestore } from './use-restore';

export function BackupScreen() {
  const { shareBackup, isSharing } = useBackupSharing();
  const { restoreFile, isRestoring, errorMessage } = useRestore();
  return (
    <ScrollScreen title="Backup and restore">
      <Section title="Back up">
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
