import * as z from 'zod/mini';

import {
  ADJUSTMENT_REASONS,
  getRow,
  removeMovement,
  saveAdjustment,
  saveStockCount,
  type Material,
  type StockMovement,
  type Tables,
} from '@/domain';
import { createQuantityInput, type NumberSchemas } from '@/forms/number-schemas';
import { dateInputSchema } from '@/forms/text-schemas';
import { useCommandPreview } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { ADJUSTMENT_REASON_LABELS, listOptions } from '@/wording/labels';

import { useRecalculationOffer } from '../batches/use-recalculation-offer';
import { ChoiceField, DateField, DeleteAction, EditorScreen, QuantityField } from '../editors';
import { Card } from '../ui';

const MODE_OPTIONS = listOptions({ remove: 'Remove', add: 'Add', count: 'Set counted amount' });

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

function saveAdjustmentValues(
  tables: Tables,
  { mode, quantity, ...fields }: AdjustmentValues,
): Tables {
  if (mode === 'count') return saveStockCount(tables, { ...fields, countedQuantity: quantity });
  return saveAdjustment(tables, {
    ...fields,
    quantity: mode === 'add' ? quantity : -Math.abs(quantity),
  });
}

function getInitialMode(adjustment: StockMovement | undefined): AdjustmentValues['mode'] {
  if (adjustment?.countedQuantity !== undefined) return 'count';
  return adjustment && adjustment.quantity > 0 ? 'add' : 'remove';
}

export function AdjustmentEditor({
  material,
  adjustment,
}: {
  material: Material;
  adjustment?: StockMovement;
}) {
  const formatter = useFormatter();
  const { offerAfterChange } = useRecalculationOffer();
  const today = useToday();
  const ids = { id: useRecordId(adjustment?.id), materialId: material.id };
  const { form, control, schema, values, runAndClose } = useEditor(createSchema, {
    mode: getInitialMode(adjustment),
    quantity: createQuantityInput(
      formatter,
      material.unit,
      adjustment && (adjustment.countedQuantity ?? Math.abs(adjustment.quantity)),
    ),
    reason: adjustment?.reason ?? 'count_correction',
    date: adjustment?.date ?? today,
  });
  const parsed = schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveAdjustmentValues, parsed && { ...parsed, ...ids });

  return (
    <EditorScreen
      title={adjustment ? 'Edit adjustment' : 'Adjust stock'}
      subtitle={material.name}
      form={form}
      summary={{
        label: 'On hand after',
        value:
          previewTables &&
          formatter.formatQuantity(
            getRow(previewTables, 'materials', material.id).onHand,
            material.unit,
          ),
      }}
      onSave={(input) =>
        offerAfterChange(
          runAndClose(saveAdjustmentValues, { ...input, ...ids }, { message: 'Stock adjusted' }),
        )
      }
      headerActions={
        adjustment && (
          <DeleteAction
            label="Delete adjustment"
            onPress={() =>
              offerAfterChange(
                runAndClose(removeMovement, adjustment, {
                  message: 'Adjustment deleted',
                  canUndo: true,
                }),
              )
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
          hint={`${formatter.formatQuantity(material.onHand, material.unit)} on hand now.`}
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
