import { router, type ErrorBoundaryProps } from 'expo-router';

import { useBackupSharing } from '../backup/use-backup-sharing';
import { Button, EmptyView, ScrollScreen } from '../ui';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { shareBackup, isSharing } = useBackupSharing();

  async function openDashboard() {
    if (router.canDismiss()) router.dismissTo('/');
    else await retry();
  }

  return (
    <ScrollScreen title="Something went wrong" placement="standalone">
      <EmptyView
        icon="warning"
        title="This screen couldn’t be shown"
        message="Your saved records haven’t been changed."
      />
      <Button label="Back to the dashboard" onPress={openDashboard} />
      <Button label="Save a backup" variant="tinted" isBusy={isSharing} onPress={shareBackup} />
    </ScrollScreen>
  );
}
