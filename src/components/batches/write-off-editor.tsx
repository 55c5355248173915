import * as z from 'zod/mini';

import {
  calculateUnitsCost,
  getBatchName,
  removeWriteOff,
  saveWriteOff,
  WRITE_OFF_REASONS,
  type ProducedBatch,
  type WriteOff,
} from '@/domain';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { listOptions, WRITE_OFF_REASON_LABELS } from '@/messages/labels';

import {
  ChoiceField,
  CountField,
  DateField,
  dateInputSchema,
  DeleteAction,
  EditorScreen,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Card } from '../ui';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    quantity: numbers.candleCount,
    reason: z.enum(WRITE_OFF_REASONS),
    date: dateInputSchema,
  });
}

interface WriteOffEditorProps {
  batch: ProducedBatch;
  writeOff?: WriteOff;
  /** Prefills every remaining unit, with this reason. */
  remainderReason?: WriteOff['reason'];
}

export function WriteOffEditor({ batch, writeOff, remainderReason }: WriteOffEditorProps) {
  const tables = useTables();
  const { formatCurrency } = useFormatter();
  const today = useToday();
  const ids = { id: useRecordId(writeOff?.id), batchId: batch.id };
  const { form, control, schema, values, submitCommand } = useEditor(createSchema, {
    quantity: String(writeOff?.quantity ?? (remainderReason ? batch.unitsRemaining : 1)),
    reason: writeOff?.reason ?? remainderReason ?? 'tester',
    date: writeOff?.date ?? today,
  });
  const parsed = schema.safeParse(values).data;

  return (
    <EditorScreen
      title="Write off"
      subtitle={getBatchName(tables, batch)}
      form={form}
      summary={{
        label: 'Stock loss',
        value: parsed && formatCurrency(calculateUnitsCost(batch, parsed.quantity)),
      }}
      onSave={(fields) =>
        submitCommand(
          saveWriteOff,
          { ...ids, ...fields },
          {
            message: 'Write-off saved',
            errorFields: {
              insufficient_units: 'quantity',
              future_date: 'date',
              date_before_pour: 'date',
            },
          },
        )
      }
      headerActions={
        writeOff && (
          <DeleteAction
            label="Delete write-off"
            onPress={() =>
              submitCommand(removeWriteOff, ids, { message: 'Write-off deleted', canUndo: true })
            }
          />
        )
      }
    >
      <Card>
        <CountField
          control={control}
          name="quantity"
          label="Number of candles"
          hint={`${batch.unitsRemaining} left in this batch.`}
        />
        <ChoiceField
          control={control}
          name="reason"
          label="Reason"
          options={listOptions(WRITE_OFF_REASON_LABELS)}
        />
        <DateField control={control} name="date" label="Date" />
      </Card>
    </EditorScreen>
  );
}
