import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

import { useRuntime } from '@/context/runtime';
import { buildCsvFiles, EXPORT_NAMES, type CsvFile, type ExportName } from '@/domain';
import { useAsyncTask } from '@/hooks/use-async-task';
import { usePeriodSelection } from '@/hooks/use-period-selection';
import { formatFileTimestamp } from '@/lib/calendar';
import { yieldToEventLoop } from '@/lib/task-queue';
import { FILE_FAILURE_MESSAGE } from '@/messages/error-messages';
import { TABLE_LABELS } from '@/messages/labels';
import type { TextFile } from '@/services/types';

import { PeriodControl } from '../profit/period-control';
import { ActionBar, AppText, Button, CheckboxItem, ItemGroup, ScrollScreen, Section } from '../ui';
import { ExportFileList } from './export-file-list';

export function ExportScreen() {
  const { services, records, overlays } = useRuntime();
  const { isRunning, runTask } = useAsyncTask();
  const selection = usePeriodSelection({ initialChoice: 'all_time', isCustomAllowed: true });
  const [selectedNames, setSelectedNames] = useState<readonly ExportName[]>(EXPORT_NAMES);
  const [files, setFiles] = useState<(CsvFile & TextFile)[]>([]);
  const isEverythingSelected = selectedNames.length === EXPORT_NAMES.length;

  const [progress, setProgress] = useState(0);
  usePreventRemove(files.length > 0, () => setFiles([]));

  async function exportFiles() {
    if (selectedNames.length === 0)
      return overlays.showToast({ message: 'Tick at least one kind of record.', isError: true });
    if (selection.isReversed)
      return overlays.showToast({ message: 'The To date is before the From date.', isError: true });
    const timestamp = formatFileTimestamp(services.clock.getNow());
    const tables = records.getTables();
    const built: typeof files = [];
    for (const [index, exportName] of selectedNames.entries()) {
      setProgress(index / selectedNames.length);
      await yieldToEventLoop();
      const name = `pourbook-${exportName.replaceAll('_', '-')}-${timestamp}.csv`;
      for (const file of buildCsvFiles(tables, [exportName], selection.period))
        built.push({ ...file, name, mimeType: 'text/csv' });
    }
    if (built.length > 1) return setFiles(built);
    return built[0]
      ? services.files.shareFile(built[0])
      : overlays.showToast({ message: 'Nothing to export', isError: true });
  }

  if (files.length > 0) {
    return <ExportFileList files={files} period={selection.period} onClose={() => setFiles([])} />;
  }

  return (
    <ScrollScreen
      title="Export"
      subtitle="CSV files for your spreadsheet or accountant"
      footer={
        <ActionBar>
          <Button
            label={isRunning ? `Exporting, ${Math.round(progress * 100)}%` : 'Export'}
            isFlexible
            isBusy={isRunning}
            onPress={() => runTask(FILE_FAILURE_MESSAGE, exportFiles)}
          />
        </ActionBar>
      }
    >
      <PeriodControl
        choices={['all_time', 'this_month', 'this_year', 'custom']}
        selection={selection}
      />
      <Section
        title="Include"
        action={{
          label: isEverythingSelected ? 'Select none' : 'Select all',
          onPress: () => setSelectedNames(isEverythingSelected ? [] : EXPORT_NAMES),
        }}
      >
        <ItemGroup>
          {EXPORT_NAMES.map((name) => (
            <CheckboxItem
              key={name}
              label={TABLE_LABELS[name]}
              isChecked={selectedNames.includes(name)}
              onPress={() =>
                setSelectedNames(
                  EXPORT_NAMES.filter(
                    (other) => selectedNames.includes(other) !== (other === name),
                  ),
                )
              }
            />
          ))}
        </ItemGroup>
        <AppText variant="caption">
          Lists without dates, such as materials and recipes, are exported whole.
        </AppText>
      </Section>
    </ScrollScreen>
  );
}
