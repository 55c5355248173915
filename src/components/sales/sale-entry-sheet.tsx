import { formatBatchNumber, getRow, isListedBatch, listSellableBatches, type Sale } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import type { MinorUnits } from '@/lib/decimal';

import { LabeledTextBox, NUMERIC_INPUT_PROPS, useCurrencyAffix, useNumberSchemas } from '../forms';
import { Button, ChipGroup, FieldFrame, FormSheet, Row, TextButton } from '../ui';
import type { SaleEntry } from './sale-form';

interface SaleEntrySheetProps {
  entry: SaleEntry;
  listPrice: MinorUnits | undefined;
  /** False where prices are not the maker's own, as in wholesale. */
  canKeepPrice: boolean;
  storedSale: Sale | undefined;
  onChange(fields: Partial<SaleEntry>): void;
  onAddAnother(): void;
  onClose(): void;
}

export function SaleEntrySheet({
  entry,
  listPrice,
  canKeepPrice,
  storedSale,
  onChange,
  onAddAnother,
  onClose,
}: SaleEntrySheetProps) {
  const tables = useTables();
  const { formatAmountInput } = useFormatter();
  const price = useNumberSchemas().optionalAmount.safeParse(entry.unitPrice);
  const batchOptions = listSellableBatches(tables, storedSale)
    .filter(({ batch }) => batch.recipeId === entry.recipeId && isListedBatch(batch))
    .map(({ batch, availableCount }) => ({
      value: batch.id,
      label: `${formatBatchNumber(batch)} · ${availableCount} left`,
    }));
  const closeWithChoice = (keepsPrice: boolean) => () => {
    onChange({ keepsPrice });
    onClose();
  };
  const offersToKeep = listPrice === undefined && canKeepPrice && entry.key === entry.recipeId;

  return (
    <FormSheet
      title={getRow(tables, 'recipes', entry.recipeId).name}
      onClose={onClose}
      actions={
        offersToKeep ? (
          <Row>
            <Button
              label="Just this once"
              variant="tinted"
              isFlexible
              onPress={closeWithChoice(false)}
            />
            <Button
              label="Keep as its price"
              isFlexible
              isDisabled={!price.data}
              onPress={closeWithChoice(true)}
            />
          </Row>
        ) : undefined
      }
    >
      <LabeledTextBox
        key={entry.key}
        {...NUMERIC_INPUT_PROPS}
        {...useCurrencyAffix()}
        frameProps={{ label: 'Price each', error: price.error?.issues[0]?.message }}
        placeholder={formatAmountInput(listPrice)}
        autoFocus={listPrice === undefined || entry.key !== entry.recipeId}
        value={entry.unitPrice}
        onChangeText={(unitPrice) => onChange({ unitPrice, keepsPrice: false })}
      />
      {(batchOptions.length > 1 || entry.batchId !== '') && (
        <FieldFrame label="Batch">
          <ChipGroup
            label="Batch"
            options={[{ value: '', label: 'Oldest first' }, ...batchOptions]}
            value={entry.batchId}
            onChange={(batchId) => onChange({ batchId })}
          />
        </FieldFrame>
      )}
      {(listPrice ?? price.data) !== undefined && (
        <TextButton icon="add" label="Add one at another price" onPress={onAddAnother} />
      )}
    </FormSheet>
  );
}
