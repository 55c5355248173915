import * as z from 'zod/mini';

import {
  getRow,
  markOpeningStock,
  removeMovement,
  saveOpeningStock,
  type Material,
  type OpeningStock,
} from '@/domain';
import { useCommandPreview } from '@/hooks/use-command-preview';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { describeAbsorbingCounts } from '@/messages/ledger-messages';

import {
  AmountField,
  createQuantityInput,
  DateField,
  dateInputSchema,
  DeleteAction,
  EditorScreen,
  QuantityField,
  useEditor,
  type NumberSchemas,
} from '../forms';
import { Card, TextButton } from '../ui';

function createSchema(numbers: NumberSchemas) {
  return z.object({
    quantity: numbers.positiveQuantity,
    totalCost: numbers.amount,
    date: dateInputSchema,
  });
}

export function OpeningStockEditor({
  material,
  openingStock,
}: {
  material: Material;
  openingStock: OpeningStock;
}) {
  const tables = useTables();
  const formatter = useFormatter();
  const { form, control, schema, values, submitCommand } = useEditor(createSchema, {
    quantity: createQuantityInput(
      formatter,
      material.unit,
      openingStock.quantity,
      openingStock.inputUnit,
    ),
    totalCost: formatter.formatAmountInput(openingStock.totalCost),
    date: openingStock.date,
  });
  const createCommandInput = (fields: z.output<typeof schema>) => ({
    ...openingStock,
    ...fields,
    inputUnit: values.quantity.unit,
  });
  const parsed = schema.safeParse(values).data;
  const previewTables = useCommandPreview(saveOpeningStock, parsed && createCommandInput(parsed));
  const previewed = previewTables && getRow(previewTables, 'materials', material.id);
  const submitFields =
    (command: typeof saveOpeningStock, message: string) => (fields: z.output<typeof schema>) =>
      submitCommand(command, createCommandInput(fields), {
        message,
        errorFields: { future_date: 'date', fractional_vessel: 'quantity' },
      });

  return (
    <EditorScreen
      title="Opening stock"
      subtitle={material.name}
      form={form}
      notice={describeAbsorbingCounts(tables, previewTables)}
      summary={{
        label: 'On hand after',
        value: previewed && formatter.formatInUnit(previewed.onHand, previewed.displayUnit),
      }}
      onSave={submitFields(saveOpeningStock, 'Opening stock saved')}
      headerActions={
        <DeleteAction
          label="Delete opening stock"
          onPress={() =>
            submitCommand(removeMovement, openingStock, {
              message: 'Opening stock deleted',
              canUndo: true,
            })
          }
        />
      }
    >
      <Card>
        <QuantityField control={control} name="quantity" label="Amount you had" />
        <AmountField control={control} name="totalCost" label="What that amount cost" />
        <DateField
          control={control}
          name="date"
          label="Date"
          hint="Stock and its cost start again from this amount on this date."
        />
      </Card>
      <TextButton
        label="Save as a purchase instead"
        onPress={form.handleSubmit(submitFields(saveAsPurchase, 'Saved as a purchase'))}
      />
    </EditorScreen>
  );
}

const saveAsPurchase: typeof saveOpeningStock = (tables, input, context) =>
  markOpeningStock(
    saveOpeningStock(tables, input, context),
    { id: input.id, isOpeningStock: false },
    context,
  );
