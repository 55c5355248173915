import * as z from 'zod/mini';

import {
  ADJUSTMENT_REASONS,
  getRow,
  removeMovement,
  saveAdjustment,
  saveStockCount,
  type Command,
  type Material,
  type StockCorrection,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { ADJUSTMENT_REASON_LABELS, listOptions } from '@/messages/labels';
import { describeAbsorbingCounts } from '@/messages/ledger-messages';

import {
  ChoiceField,
  DateField,
  dateInputSchema,
  DeleteAction,
  EditorScreen,
  QuantityField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Card } from '../ui';
import { useMaterialUnit } from './use-material-unit';

const MODE_OPTIONS = listOptions({ count: 'Set counted amount', remove: 'Remove', add: 'Add' });

function createSchema(numbers: NumberSchemas) {
  return z
    .object({
      mode: z.enum(['remove', 'add', 'count']),
      quantity: numbers.signedQuantity,
      reason: z.enum(ADJUSTMENT_REASONS),
      date: dateInputSchema,
    })
    .check(
      z.refine(({ mode, quantity }) => mode === 'count' || quantity !== 0, {
        path: ['quantity'],
        message: 'Enter more than 0.',
      }),
      z.refine(({ mode, quantity }) => mode === 'remove' || quantity >= 0, {
        path: ['quantity'],
        message: 'Leave out the minus sign, or choose Remove.',
      }),
    );
}

type AdjustmentValues = z.output<ReturnType<typeof createSchema>> & {
  id: string;
  materialId: string;
};

const saveAdjustmentValues: Command<AdjustmentValues> = (
  tables,
  { mode, quantity, ...fields },
  context,
) =>
  mode === 'count'
    ? saveStockCount(tables, { ...fields, countedQuantity: quantity }, context)
    : saveAdjustment(
        tables,
        { ...fields, quantity: mode === 'add' ? quantity : -Math.abs(quantity) },
        context,
      );

function getInitialValues(adjustment: StockCorrection | undefined) {
  if (adjustment?.type !== 'adjustment')
    return {
      mode: 'count',
      quantity: adjustment?.countedQuantity,
      reason: 'count_correction',
    } as const;
  const { quantity, reason } = adjustment;
  return { mode: quantity > 0 ? 'add' : 'remove', quantity: Math.abs(quantity), reason } as const;
}

export function AdjustmentEditor({
  material,
  adjustment,
}: {
  material: Material;
  adjustment?: StockCorrection;
}) {
  const tables = useTables();
  const formatter = useFormatter();
  const { createInput } = useMaterialUnit('stock');
  const initialValues = getInitialValues(adjustment);
  const today = useToday();
  const ids = { id: useRecordId(adjustment?.id), materialId: material.id };
  const { form, control, schema, values, submitCommand, submitStockCommand } = useEditor(
    createSchema,
    {
      ...initialValues,
      quantity: createInput(material.id, initialValues.quantity),
      date: adjustment?.date ?? today,
    },
  );
  const parsed = schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveAdjustmentValues, parsed && { ...parsed, ...ids });

  return (
    <EditorScreen
      title={adjustment ? 'Edit adjustment' : 'Adjust stock'}
      subtitle={material.name}
      form={form}
      notice={describeAbsorbingCounts(tables, previewTables)}
      summary={{
        label: 'On hand after',
        value:
          previewTables &&
          formatter.formatInUnit(
            getRow(previewTables, 'materials', material.id).onHand,
            material.displayUnit,
          ),
      }}
      onSave={(input) =>
        submitStockCommand(
          saveAdjustmentValues,
          { ...input, ...ids },
          {
            message: 'Stock adjusted',
            errorFields: { future_date: 'date', fractional_vessel: 'quantity' },
          },
        )
      }
      headerActions={
        adjustment && (
          <DeleteAction
            label="Delete adjustment"
            onPress={() =>
              submitCommand(removeMovement, adjustment, {
                message: 'Adjustment deleted',
                canUndo: true,
              })
            }
          />
        )
      }
    >
      <Card>
        <ChoiceField control={control} name="mode" label="Change" options={MODE_OPTIONS} />
        <QuantityField
          control={control}
          name="quantity"
          label="Quantity"
          hint={`${formatter.formatInUnit(material.onHand, material.displayUnit)} on hand now.`}
          autoFocus={!adjustment}
          onChangeText={(text) => {
            if (/^\s*[-−–]/.test(text)) form.setValue('mode', 'remove');
            if (/^\s*\+/.test(text)) form.setValue('mode', 'add');
          }}
        />
        {values.mode !== 'count' && (
          <ChoiceField
            control={control}
            name="reason"
            label="Reason"
            options={listOptions(ADJUSTMENT_REASON_LABELS)}
          />
        )}
        <DateField control={control} name="date" label="Date" />
      </Card>
    </EditorScreen>
  );
}
