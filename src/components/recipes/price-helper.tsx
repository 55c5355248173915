import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import { calculateSuggestedPrice } from '@/domain';
import { useFormatter } from '@/hooks/use-formatter';
import type { MinorUnits } from '@/lib/decimal';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';

import { AmountField, NumberField, useNumberSchemas } from '../forms';
import { Banner, Button, FieldRow, ItemGroup, ValueRow } from '../ui';

interface PriceHelperProps {
  unitCost: MinorUnits;
  isCostIncomplete: boolean;
  onAccept(price: MinorUnits): void;
}

/** Has its own form, because its inputs are not stored and must not block saving the recipe. */
export function PriceHelper({ unitCost, isCostIncomplete, onAccept }: PriceHelperProps) {
  const { formatCurrency } = useFormatter();
  const { amountOrZero, percentOrZero } = useNumberSchemas();
  const schema = useMemo(
    () =>
      z.object({
        marginPercent: percentOrZero,
        labor: amountOrZero,
        feePercent: percentOrZero,
        fixedFee: amountOrZero,
      }),
    [amountOrZero, percentOrZero],
  );
  const { control } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: { marginPercent: '50', labor: '', feePercent: '', fixedFee: '' },
  });
  const input = schema.safeParse(useWatch({ control })).data;
  const price = input && calculateSuggestedPrice({ ...input, unitCost });
  return (
    <>
      <FieldRow>
        <NumberField control={control} name="marginPercent" label="Profit margin" suffix="%" />
        <AmountField control={control} name="labor" label="Labor per candle" />
      </FieldRow>
      <FieldRow>
        <NumberField control={control} name="feePercent" label="Selling fee" suffix="%" />
        <AmountField control={control} name="fixedFee" label="Fixed fee" />
      </FieldRow>
      {input && price === undefined && (
        <Banner message="Margin and selling fee must add up to less than 100%." />
      )}
      {price !== undefined && (
        <>
          <ItemGroup>
            <ValueRow
              isTotal
              title="Suggested price"
              caption="Your labor counts only here, not in profit."
              value={formatCurrency(price)}
              valueCaption={isCostIncomplete ? INCOMPLETE_COST_LABEL : undefined}
            />
          </ItemGroup>
          <Button label="Use this price" variant="tinted" onPress={() => onAccept(price)} />
        </>
      )}
    </>
  );
}
