import { router } from 'expo-router';
import * as z from 'zod/mini';

import { importMaterials, readMaterialSheet } from '@/domain';
import { formatCount } from '@/messages/phrases';

import { EditorScreen, TextInputField, useEditor } from '../forms';
import { AppText, Button, Card, Screen } from '../ui';
import { MaterialImportPreview } from './material-import-preview';
import { ProgressFooter } from './progress-footer';
import { useImportReader } from './use-import-reader';

function createSchema() {
  return z.object({ text: z.string().check(z.regex(/\S/, 'Paste some rows, or choose a file.')) });
}

export function MaterialImportScreen() {
  const {
    result: sheet,
    progress,
    errorMessage,
    readFile,
    readPastedText,
    cancelReading,
  } = useImportReader(readMaterialSheet);
  const { form, control, submitCommand } = useEditor(
    createSchema,
    { text: '' },
    { hasOtherChanges: sheet !== undefined },
  );
  const title = 'Import materials';

  if (sheet) {
    return (
      <MaterialImportPreview
        sheet={sheet}
        onConfirm={(materials) =>
          submitCommand(importMaterials, materials, {
            message: `${formatCount(materials.length, 'material')} imported`,
            canUndo: true,
            navigate: () => router.dismissTo('/inventory'),
          })
        }
      />
    );
  }
  if (progress !== undefined)
    return (
      <Screen
        title={title}
        footer={<ProgressFooter label="Reading" ratio={progress} onCancel={cancelReading} />}
      />
    );
  return (
    <EditorScreen
      title={title}
      form={form}
      saveLabel="Read pasted rows"
      error={errorMessage}
      onSave={({ text }) => readPastedText(text)}
    >
      <Card>
        <AppText color="secondary">
          One material per row, with the columns in any order. Only the name is required. You can
          check and correct every row before anything is added.
        </AppText>
        <Button
          label="Choose a CSV file"
          icon="document-text"
          variant="tinted"
          onPress={readFile}
        />
      </Card>
      <Card>
        <TextInputField
          control={control}
          name="text"
          label="Or paste rows from a spreadsheet"
          placeholder={'Soy wax, 10 lb, 28.50\nAmber jar, 24, 31.20'}
          multiline
          autoCorrect={false}
          style={{ height: 160 }}
        />
      </Card>
    </EditorScreen>
  );
}
