import { router } from 'expo-router';

import { updateInstallation } from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useTables } from '@/hooks/use-tables';
import { countDaysBetween } from '@/lib/calendar';

import { Column, IconAction, Row, TextButton } from '../ui';

const MAX_UNSAVED_DAYS = 30;

/** One line, once changes have gone 30 days without a backup. Dismissing starts the count again. */
export function BackupNotice() {
  const { unsavedSinceDate } = useTables().installation;
  const today = useToday();
  const runCommand = useCommand();
  if (!unsavedSinceDate || countDaysBetween(unsavedSinceDate, today) < MAX_UNSAVED_DAYS)
    return null;
  return (
    <Row gap="xs">
      <Column isFlexible>
        <TextButton
          icon="save-outline"
          label="It’s time to save a backup"
          onPress={() => router.push('/backup')}
        />
      </Column>
      <IconAction
        icon="close"
        label="Dismiss backup notice"
        onPress={() => runCommand(updateInstallation, { unsavedSinceDate: today })}
      />
    </Row>
  );
}
