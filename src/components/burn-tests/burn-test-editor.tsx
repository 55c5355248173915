import { router } from 'expo-router';
import * as z from 'zod/mini';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { getBatchName, getRow, listBatchCostLines, saveBurnTest, type BurnTest } from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';

import {
  createQuantityInput,
  createRequiredTextSchema,
  DateField,
  dateInputSchema,
  EditorScreen,
  noteInputSchema,
  QuantityField,
  TextInputField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Banner, Card } from '../ui';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    wick: createRequiredTextSchema(MAX_NAME_LENGTH, 'Enter the wick.'),
    startWeightG: numbers.optionalPositiveQuantity,
    date: dateInputSchema,
    verdict: noteInputSchema,
  });
}

export function BurnTestEditor({ batchId, burnTest }: { batchId: string; burnTest?: BurnTest }) {
  const tables = useTables();
  const formatter = useFormatter();
  const today = useToday();
  const id = useRecordId(burnTest?.id);
  const pouredWick = listBatchCostLines(tables, batchId)
    .map(({ materialId }) => getRow(tables, 'materials', materialId))
    .find(({ category }) => category === 'wick');
  const { form, control, submitCommand } = useEditor(createSchema, {
    wick: burnTest?.wick ?? pouredWick?.name ?? '',
    startWeightG: createQuantityInput(formatter, 'g', burnTest?.startWeightG),
    date: burnTest?.date ?? today,
    verdict: burnTest?.verdict ?? '',
  });
  return (
    <EditorScreen
      title={burnTest ? 'Edit burn test' : 'New burn test'}
      subtitle={getBatchName(tables, getRow(tables, 'batches', batchId))}
      form={form}
      onSave={(fields) =>
        submitCommand(
          saveBurnTest,
          { id, batchId, burns: burnTest?.burns ?? [], ...fields },
          {
            navigate: burnTest ? undefined : () => router.replace(`/burn-tests/${id}`),
            errorFields: {
              future_date: 'date',
              date_before_pour: 'date',
              burn_before_start: 'date',
              weight_increased: 'startWeightG',
            },
          },
        )
      }
    >
      {!burnTest && (
        <Banner accent="primary" message="This takes one candle from the batch as a tester." />
      )}
      <Card>
        <TextInputField control={control} name="wick" label="Wick tried" />
        <QuantityField
          control={control}
          name="startWeightG"
          label="Starting weight"
          hint="With its vessel, as you’ll weigh it after each burn."
        />
        <DateField control={control} name="date" label="Started" />
        {burnTest && (
          <TextInputField control={control} name="verdict" label="Your verdict" multiline />
        )}
      </Card>
    </EditorScreen>
  );
}
