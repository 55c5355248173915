import { useFieldArray, useFormState } from 'react-hook-form';

import { countBatchUnits, getBatchName, getRow, type Batch, type SellableBatch } from '@/domain';
import { useTables } from '@/hooks/use-tables';

import { AmountField, DeleteAction, StepperField, useNumberSchemas } from '../forms';
import { AppText, Card, FieldError, FieldRow, Row, Section, TouchTarget } from '../ui';
import type { SaleFormApi } from './sale-form';
import { SellableBatches } from './sellable-batches';
import { useSaleLineFactory } from './use-sale-line-factory';

export function SaleLineFields({
  form,
  batches,
}: {
  form: SaleFormApi;
  batches: readonly SellableBatch[];
}) {
  const { control } = form;
  const tables = useTables();
  const { candleCount } = useNumberSchemas();
  const createLine = useSaleLineFactory();
  const { fields, append, remove } = useFieldArray({ control, name: 'lines', keyName: 'fieldKey' });
  const lineErrors = useFormState({ control }).errors.lines;
  const emptyError = lineErrors?.root?.message ?? lineErrors?.message;
  const lines = form
    .getValues('lines')
    .map(({ batchId, qty }) => ({ batchId, qty: candleCount.safeParse(qty).data ?? 0 }));
  const countAddedUnits = (batchId: string) => countBatchUnits(lines, batchId);
  const hasUnitsToAdd = (batchId: string) =>
    batches.some(
      ({ batch, availableCount }) =>
        batch.id === batchId && countAddedUnits(batchId) < availableCount,
    );

  function stepQuantity(index: number, step: number) {
    const line = lines[index];
    if (!line || (step > 0 && !hasUnitsToAdd(line.batchId))) return;
    form.setValue(`lines.${index}.qty`, String(Math.max(line.qty + step, 1)), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  function addUnit(batch: Batch) {
    const index = lines.findLastIndex(({ batchId }) => batchId === batch.id);
    if (index < 0) append(createLine(batch));
    else stepQuantity(index, 1);
  }

  return (
    <>
      <Section title="Tap to add">
        <SellableBatches batches={batches} countAddedUnits={countAddedUnits} onAdd={addUnit} />
        {fields.length === 0 && emptyError !== undefined && <FieldError message={emptyError} />}
      </Section>
      {fields.length > 0 && (
        <Section title="In this sale">
          {fields.map((field, index) => {
            const batch = getRow(tables, 'batches', field.batchId);
            const batchName = getBatchName(tables, batch);
            return (
              <Card key={field.fieldKey} isCompact>
                <Row>
                  <AppText variant="strong" style={{ flex: 1 }}>
                    {batchName}
                  </AppText>
                  <DeleteAction label={`Remove ${batchName}`} onPress={() => remove(index)} />
                </Row>
                <FieldRow>
                  <StepperField
                    control={control}
                    name={`lines.${index}.qty`}
                    label="Quantity"
                    onStep={(step) => stepQuantity(index, step)}
                  />
                  <AmountField
                    control={control}
                    name={`lines.${index}.unitPrice`}
                    label="Price each"
                    autoFocus={field.unitPrice === ''}
                  />
                </FieldRow>
                {hasUnitsToAdd(batch.id) && (
                  <TouchTarget onPress={() => append({ ...createLine(batch), unitPrice: '' })}>
                    <AppText variant="label" color="primary">
                      Add one at another price
                    </AppText>
                  </TouchTarget>
                )}
              </Card>
            );
          })}
        </Section>
      )}
    </>
  );
}
