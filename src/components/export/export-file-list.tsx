import { SPACING } from '@/constants/theme';
import { useRuntime } from '@/context/runtime';
import type { CsvFile } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';
import type { Period } from '@/lib/calendar';
import { FILE_FAILURE_MESSAGE } from '@/messages/error-messages';
import { TABLE_LABELS } from '@/messages/labels';
import { formatCount, formatPeriod } from '@/messages/phrases';
import type { TextFile } from '@/services/types';

import {
  ActionBar,
  Button,
  Column,
  IconAction,
  ItemGroup,
  ListItem,
  Row,
  ScrollScreen,
} from '../ui';

interface ExportFileListProps {
  files: readonly (CsvFile & TextFile)[];
  period: Period;
  onClose(): void;
}

/** A share sheet takes one file, so each file has its own Share button. */
export function ExportFileList({ files, period, onClose }: ExportFileListProps) {
  const { services, overlays } = useRuntime();
  const { isRunning, runTask } = useAsyncTask();

  async function saveAllFiles() {
    if (await services.files.saveFilesToDirectory(files))
      overlays.showToast({ message: `${files.length} files saved` });
  }

  return (
    <ScrollScreen
      title="Your files"
      subtitle={formatPeriod(period)}
      footer={
        <ActionBar>
          <Button label="Change" variant="tinted" onPress={onClose} />
          <Button
            label="Save all"
            isFlexible
            isBusy={isRunning}
            onPress={() =>
              runTask('Couldn’t save every file there. Try another folder.', saveAllFiles)
            }
          />
        </ActionBar>
      }
    >
      <ItemGroup>
        {files.map((file) => (
          <Row key={file.name} style={{ paddingRight: SPACING.md }}>
            <Column isFlexible>
              <ListItem
                icon="document-text"
                title={TABLE_LABELS[file.exportName]}
                caption={formatCount(file.rowCount, 'row')}
              />
            </Column>
            <IconAction
              icon="share-outline"
              accent="primary"
              label={`Share ${TABLE_LABELS[file.exportName]}`}
              onPress={() => runTask(FILE_FAILURE_MESSAGE, () => services.files.shareFile(file))}
            />
          </Row>
        ))}
      </ItemGroup>
    </ScrollScreen>
  );
}
