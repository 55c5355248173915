import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import * as z from 'zod/mini';

import {
  calculatePriceMargin,
  calculateSuggestedPrice,
  DEFAULT_PRICING,
  getOutletFeeRates,
  saveSettings,
} from '@/domain';
import { useCommand } from '@/hooks/use-command';
import { useFormatter } from '@/hooks/use-formatter';
import { useTables } from '@/hooks/use-tables';
import { roundQuantity, type MinorUnits } from '@/lib/decimal';
import { sortByName } from '@/lib/text-search';
import { INCOMPLETE_COST_LABEL } from '@/messages/labels';
import { formatMargin } from '@/messages/phrases';

import { AmountField, NumberField, useNumberSchemas } from '../forms';
import { Banner, Button, FieldRow, ItemGroup, TextButton, useMenu, ValueRow } from '../ui';

interface PriceHelperProps {
  /** Absent while the recipe's fields are invalid. */
  unitCost: MinorUnits | undefined;
  ownPrice: MinorUnits | undefined;
  isCostIncomplete: boolean;
  onAccept(price: MinorUnits): void;
}

/** Has its own form, because its inputs are a setting and must not block saving the recipe. */
export function PriceHelper({ unitCost, ownPrice, isCostIncomplete, onAccept }: PriceHelperProps) {
  const { settings, outlets } = useTables();
  const { pricing = DEFAULT_PRICING } = settings;
  const showMenu = useMenu();
  const runCommand = useCommand();
  const { formatCurrency, formatAmountInput, formatNumberInput } = useFormatter();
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
  const { control, setValue } = useForm({
    resolver: zodResolver(schema),
    mode: 'onChange',
    defaultValues: {
      marginPercent: formatNumberInput(pricing.marginPercent),
      labor: formatAmountInput(pricing.labor || undefined),
      feePercent: pricing.feePercent ? formatNumberInput(pricing.feePercent) : '',
      fixedFee: formatAmountInput(pricing.fixedFee || undefined),
    },
  });
  const input = schema.safeParse(useWatch({ control })).data;
  const costs = input && unitCost !== undefined ? { ...input, unitCost } : undefined;
  const price = costs && calculateSuggestedPrice(costs);
  const outletActions = sortByName(outlets).flatMap((outlet) => {
    const { feePercent, fixedFee } = getOutletFeeRates(outlet, 'card', 1);
    if (outlet.archived || feePercent + fixedFee === 0) return [];
    const onPress = () => {
      setValue('feePercent', formatNumberInput(roundQuantity(feePercent)));
      setValue('fixedFee', formatAmountInput(fixedFee));
    };
    return { label: outlet.name, onPress };
  });
  const storeInput = useEffectEvent(() => {
    if (input && JSON.stringify(input) !== JSON.stringify(pricing))
      runCommand(saveSettings, { pricing: input }, { isSilent: true });
  });
  useEffect(() => () => storeInput(), []);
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
      {outletActions.length > 0 && (
        <TextButton
          label="Take the fees of a market or shop"
          onPress={() => showMenu('Fees of', outletActions)}
        />
      )}
      {costs && price === undefined && (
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
            {costs && ownPrice ? (
              <ValueRow
                title={`At your ${formatCurrency(ownPrice)}`}
                caption="After labor and fees"
                value={formatMargin(calculatePriceMargin(ownPrice, costs))}
              />
            ) : null}
          </ItemGroup>
          <Button label="Use this price" variant="tinted" onPress={() => onAccept(price)} />
        </>
      )}
    </>
  );
}
