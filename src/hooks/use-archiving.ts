import { useRuntime } from '@/context/runtime';
import { DomainError, type Command } from '@/domain';
import { describeError } from '@/messages/error-messages';

import { useCommand } from './use-command';

interface ArchivableRecord {
  id: string;
  archived: boolean;
}

export function useArchiving(
  setArchived: Command<ArchivableRecord>,
  { id, archived }: ArchivableRecord,
) {
  const { overlays } = useRuntime();
  const runCommand = useCommand();
  const toggleArchived = () =>
    runCommand(
      setArchived,
      { id, archived: !archived },
      { message: archived ? 'Unarchived' : 'Archived', canUndo: true },
    );

  /** The error handler for a blocked delete. */
  function offerArchive(error: DomainError): boolean {
    void overlays
      .showDialog({
        title: 'This can’t be deleted',
        message: describeError(error),
        actions: archived ? [] : [{ value: 'archive', label: 'Archive instead' }],
      })
      .then((choice) => choice && toggleArchived());
    return true;
  }

  return {
    archiveAction: { label: archived ? 'Unarchive' : 'Archive', onPress: toggleArchived },
    offerArchive,
  };
}
