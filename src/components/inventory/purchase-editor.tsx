import { useFieldArray } from 'react-hook-form';

import { useRuntime } from '@/context/runtime';
import {
  calculateOrderTotal,
  removeMovement,
  saveSupplierOrder,
  type StockMovement,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command';
import { useToday } from '@/hooks/use-current-time';
import { useEditor } from '@/hooks/use-editor';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';

import { useRecalculationOffer } from '../batches/use-recalculation-offer';
import { AmountField, DateField, DeleteAction, EditorScreen, QuantityField } from '../editors';
import { Button, Card, FieldRow } from '../ui';
import { MaterialPickerField } from './material-picker-field';
import { createPurchaseSchema } from './purchase-form';
import { PurchasePreview } from './purchase-preview';
import { useMaterialUnit } from './use-material-unit';

interface PurchaseEditorProps {
  purchase?: StockMovement;
  prefill?: { materialId?: string; quantity?: number };
}

/** Creates a supplier order of one or more lines, or edits one stored purchase. */
export function PurchaseEditor({ purchase, prefill }: PurchaseEditorProps) {
  const { generateId } = useRuntime();
  const { formatAmountInput, formatCurrency } = useFormatter();
  const { createInput, changeMaterial } = useMaterialUnit();
  const { offerAfterChange } = useRecalculationOffer();
  const today = useToday();
  const firstLineId = useRecordId(purchase?.id);
  const { materialId = '', quantity } = purchase ?? prefill ?? {};
  const { form, control, schema, values, runAndClose } = useEditor(createPurchaseSchema, {
    lines: [
      {
        id: firstLineId,
        materialId,
        quantity: createInput(materialId, quantity),
        totalCost: formatAmountInput(purchase?.totalCost),
      },
    ],
    shippingAndTax: '',
    date: purchase?.date ?? today,
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'lines', keyName: 'fieldKey' });
  const order = schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveSupplierOrder, order);

  return (
    <EditorScreen
      title={purchase ? 'Edit purchase' : 'Add purchase'}
      form={form}
      summary={{ label: 'Total paid', value: order && formatCurrency(calculateOrderTotal(order)) }}
      onSave={(input) =>
        offerAfterChange(runAndClose(saveSupplierOrder, input, { message: 'Purchase saved' }))
      }
      headerActions={
        purchase && (
          <DeleteAction
            label="Delete purchase"
            onPress={() =>
              offerAfterChange(
                runAndClose(removeMovement, purchase, {
                  message: 'Purchase deleted',
                  canUndo: true,
                }),
              )
            }
          />
        )
      }
    >
      {fields.map((field, index) => (
        <Card key={field.fieldKey}>
          <MaterialPickerField
            control={control}
            name={`lines.${index}.materialId`}
            label="Material"
            isInitiallyOpen={field.materialId === ''}
            onSelect={(selectedId) =>
              form.setValue(
                `lines.${index}.quantity`,
                changeMaterial(form.getValues(`lines.${index}.quantity`), selectedId),
              )
            }
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
          <FieldRow>
            <QuantityField
              control={control}
              name={`lines.${index}.quantity`}
              label="Quantity"
              autoFocus={index === 0 && prefill?.materialId !== undefined}
            />
            <AmountField control={control} name={`lines.${index}.totalCost`} label="Total cost" />
          </FieldRow>
          {previewTables && (
            <PurchasePreview
              tables={previewTables}
              movementId={field.id}
              hasShipping={order?.shippingAndTax !== 0}
            />
          )}
        </Card>
      ))}
      {!purchase && (
        <Button
          label="Add another item"
          icon="add"
          variant="tinted"
          onPress={() =>
            append({ id: generateId(), materialId: '', quantity: createInput(''), totalCost: '' })
          }
        />
      )}
      <Card>
        {!purchase && (
          <AmountField
            control={control}
            name="shippingAndTax"
            label="Shipping and tax (optional)"
            hint="Added to the cost of the items, split by their value."
          />
        )}
        <DateField control={control} name="date" label="Date" />
      </Card>
    </EditorScreen>
  );
}
