import { memo, type PropsWithChildren } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import * as z from 'zod/mini';

import { findRow } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';

import { AmountField, QuantityField, useNumberSchemas } from '../forms';
import { Card, Column, FieldError, FieldRow, ItemGroup, ListItem } from '../ui';
import { MaterialPickerField } from './material-picker-field';
import { createPurchaseSchema } from './purchase-form';
import { useMaterialUnit } from './use-material-unit';

type PurchaseSchema = ReturnType<typeof createPurchaseSchema>;

interface PurchaseLineProps extends PropsWithChildren {
  form: UseFormReturn<z.input<PurchaseSchema>, unknown, z.output<PurchaseSchema>>;
  index: number;
  initialFocus: 'materialId' | 'quantity' | 'totalCost' | undefined;
  onRemove?(): void;
}

export function PurchaseLine({ form, index, initialFocus, onRemove, children }: PurchaseLineProps) {
  const { control } = form;
  const { changeMaterial } = useMaterialUnit('stock');
  const quantityName = `lines.${index}.quantity` as const;
  return (
    <Card>
      <MaterialPickerField
        control={control}
        name={`lines.${index}.materialId`}
        label="Material"
        isForPurchase
        isInitiallyOpen={initialFocus === 'materialId'}
        onSelect={(selectedId) =>
          form.setValue(quantityName, changeMaterial(form.getValues(quantityName), selectedId))
        }
        onRemove={onRemove}
      />
      <FieldRow>
        <QuantityField
          control={control}
          name={quantityName}
          label="Quantity"
          autoFocus={initialFocus === 'quantity'}
        />
        <AmountField
          control={control}
          name={`lines.${index}.totalCost`}
          label="Total cost"
          autoFocus={initialFocus === 'totalCost'}
        />
      </FieldRow>
      {children}
    </Card>
  );
}

interface CollapsedLineProps {
  lineId: string;
  materialId: string;
  quantityText: string;
  costText: string;
  hasError: boolean;
  onExpand(lineId: string): void;
}

export const CollapsedPurchaseLine = memo(function CollapsedPurchaseLine({
  lineId,
  materialId,
  quantityText,
  costText,
  hasError,
  onExpand,
}: CollapsedLineProps) {
  const { formatCurrency } = useFormatter();
  const material = findRow(useTables(), 'materials', materialId);
  const cost = useNumberSchemas().amount.safeParse(costText).data;
  return (
    <Column gap="xs">
      <ItemGroup>
        <ListItem
          title={material?.name ?? 'No material'}
          caption={quantityText}
          value={cost === undefined ? costText : formatCurrency(cost)}
          onPress={() => onExpand(lineId)}
        />
      </ItemGroup>
      {hasError && <FieldError message="Tap this line to complete it." />}
    </Column>
  );
});
