import { useMemo, useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import * as z from 'zod/mini';

import { useRuntime } from '@/context/runtime';
import {
  calculateOrderTotal,
  canBecomeOpeningStock,
  getRow,
  markOpeningStock,
  removeSupplierOrder,
  saveSupplierOrder,
  type DomainErrorParameters,
  type Expense,
  type Purchase,
  type SupplierOrderInput,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useToday } from '@/hooks/use-current-time';
import { useFormatter } from '@/hooks/use-formatter';
import { useRecordId } from '@/hooks/use-record-id';
import { useTables } from '@/hooks/use-tables';
import { describeAbsorbingCounts } from '@/messages/ledger-messages';

import {
  AmountField,
  createQuantityInput,
  DateField,
  DeleteAction,
  EditorScreen,
  useEditor,
} from '../forms';
import { Banner, Button, Card, TextButton } from '../ui';
import { createPurchaseSchema } from './purchase-form';
import { CollapsedPurchaseLine, PurchaseLine } from './purchase-line';
import { PurchasePreview } from './purchase-preview';
import { useMaterialUnit } from './use-material-unit';

interface PurchaseEditorProps {
  order?: SupplierOrderInput;
  /** The line of `order` from whose history the editor was opened. */
  openedLine?: Purchase;
  replacedExpense?: Expense;
  prefill?: { materialId?: string; quantity?: number };
}

/** A longer order shows the fields of one line at a time. */
const MAX_EXPANDED_LINE_COUNT = 8;
/** The preview of a long or stored order can replay years of stock, so it waits for a pause in typing. */
const PREVIEW_DELAY_MS = 300;

/** Creates a supplier order, or edits one as it was printed. */
export function PurchaseEditor({
  order,
  openedLine,
  replacedExpense,
  prefill,
}: PurchaseEditorProps) {
  const { generateId } = useRuntime();
  const tables = useTables();
  const formatter = useFormatter();
  const { createInput } = useMaterialUnit('stock');
  const today = useToday();
  const id = useRecordId(order?.id);
  const firstLineId = useRecordId();
  const { materialId = '', quantity } = prefill ?? {};
  const firstBlankField = quantity === undefined ? 'quantity' : 'totalCost';
  const { form, control, schema, values, submitCommand, submitStockCommand } = useEditor(
    createPurchaseSchema,
    {
      lines: order?.lines.map((line) => ({
        id: line.id,
        materialId: line.materialId,
        quantity: createQuantityInput(
          formatter,
          getRow(tables, 'materials', line.materialId).unit,
          line.quantity,
          line.inputUnit,
        ),
        totalCost: formatter.formatAmountInput(line.totalCost),
      })) ?? [
        {
          id: firstLineId,
          materialId,
          quantity: createInput(materialId, quantity),
          totalCost: formatter.formatAmountInput(replacedExpense?.amount),
        },
      ],
      shippingAndTax: formatter.formatAmountInput(order?.shippingAndTax || undefined),
      date: (order ?? replacedExpense)?.date ?? today,
    },
  );
  const { fields, append, remove } = useFieldArray({ control, name: 'lines', keyName: 'fieldKey' });
  const isLong = fields.length > MAX_EXPANDED_LINE_COUNT;
  const [expandedLineId, setExpandedLineId] = useState(openedLine?.id);
  const lineErrors = form.formState.errors.lines;

  const createOrderInput = (output: z.output<typeof schema>): SupplierOrderInput => ({
    ...output,
    replacedExpenseId: replacedExpense?.id,
    id,
    lines: output.lines.map((line, index) => ({
      ...line,
      inputUnit: values.lines[index]?.quantity.unit,
    })),
  });
  const parsed = schema.safeParse(values).data;
  const previewTables = useCommandPreview(
    saveSupplierOrder,
    parsed && createOrderInput(parsed),
    isLong || order ? PREVIEW_DELAY_MS : 0,
  );

  const notice = useMemo(
    () => describeAbsorbingCounts(tables, previewTables),
    [tables, previewTables],
  );
  const errorFields = {
    future_date: 'date',
    fractional_vessel: (parameters: DomainErrorParameters) =>
      `lines.${parsed?.lines.findIndex((line) => line.materialId === parameters.materialId && line.quantity === parameters.quantity) ?? 0}.quantity` as const,
  } as const;

  const saveAsOpeningStock = (lineId: string) =>
    form.handleSubmit((output) =>
      submitCommand<SupplierOrderInput>(
        (current, input, context) =>
          markOpeningStock(
            saveSupplierOrder(current, input, context),
            { id: lineId, isOpeningStock: true },
            context,
          ),
        createOrderInput(output),
        { message: 'Saved as opening stock', canUndo: true, errorFields },
      ),
    );

  return (
    <EditorScreen
      title={order ? 'Edit purchase' : 'Add purchase'}
      form={form}
      notice={notice}
      summary={{
        label: 'Total paid',
        value: parsed && formatter.formatCurrency(calculateOrderTotal(parsed)),
      }}
      onSave={(output) =>
        submitStockCommand(saveSupplierOrder, createOrderInput(output), {
          message: 'Purchase saved',
          errorFields,
        })
      }
      headerActions={
        order && (
          <DeleteAction
            label="Delete purchase"
            onPress={() =>
              submitCommand(removeSupplierOrder, order, {
                message: 'Purchase deleted',
                canUndo: true,
              })
            }
          />
        )
      }
    >
      {replacedExpense && (
        <Banner
          accent="primary"
          message={`Saving replaces the expense of ${formatter.formatCurrency(replacedExpense.amount)}.`}
        />
      )}
      {fields.map((field, index) => {
        const line = values.lines[index] ?? field;
        return isLong && line.id !== expandedLineId ? (
          <CollapsedPurchaseLine
            key={field.fieldKey}
            lineId={line.id}
            materialId={line.materialId}
            quantityText={`${line.quantity.text} ${line.quantity.unit}`}
            costText={line.totalCost}
            hasError={lineErrors?.[index] !== undefined}
            onExpand={setExpandedLineId}
          />
        ) : (
          <PurchaseLine
            key={field.fieldKey}
            form={form}
            index={index}
            initialFocus={
              line.materialId === ''
                ? 'materialId'
                : line.id === firstLineId
                  ? firstBlankField
                  : undefined
            }
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          >
            <PurchasePreview
              tables={previewTables}
              movementId={line.id}
              unit={line.quantity.unit}
            />
          </PurchaseLine>
        );
      })}
      <Button
        label="Add another item"
        icon="add"
        variant="tinted"
        onPress={() => {
          const lineId = generateId();
          setExpandedLineId(lineId);
          append({ id: lineId, materialId: '', quantity: createInput(''), totalCost: '' });
        }}
      />
      <Card>
        <AmountField
          control={control}
          name="shippingAndTax"
          label="Shipping and tax (optional)"
          hint="Added to the cost of the items, split by their value."
        />
        <DateField control={control} name="date" label="Date" />
      </Card>
      {openedLine &&
        canBecomeOpeningStock(tables, openedLine) &&
        values.lines.some((line) => line.id === openedLine.id) && (
          <TextButton
            label={`Save ${getRow(tables, 'materials', openedLine.materialId).name} as opening stock instead`}
            onPress={saveAsOpeningStock(openedLine.id)}
          />
        )}
    </EditorScreen>
  );
}
