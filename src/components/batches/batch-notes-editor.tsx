import * as z from 'zod/mini';

import { getBatchName, saveBatchReview, type Batch } from '@/domain';
import { useTables } from '@/hooks/use-tables';

import { EditorScreen, noteInputSchema, TextInputField, useEditor } from '../forms';
import { Card } from '../ui';

const createSchema = () => z.object({ resultNotes: noteInputSchema });

export function BatchNotesEditor({ batch }: { batch: Batch }) {
  const tables = useTables();
  const { form, control, submitCommand } = useEditor(createSchema, {
    resultNotes: batch.resultNotes ?? '',
  });
  return (
    <EditorScreen
      title="Batch notes"
      subtitle={getBatchName(tables, batch)}
      form={form}
      onSave={(fields) => submitCommand(saveBatchReview, { ...batch, ...fields })}
    >
      <Card>
        <TextInputField
          control={control}
          name="resultNotes"
          label="How did it turn out?"
          hint="Tops, scent, burn, and what to change next time."
          multiline
          autoFocus
        />
      </Card>
    </EditorScreen>
  );
}
