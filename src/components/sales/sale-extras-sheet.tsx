import { useFormatter } from '@/hooks/use-formatter';
import type { MinorUnits } from '@/lib/decimal';
import { listOptions, TAX_MODE_LABELS } from '@/messages/labels';

import { AmountField, ChoiceField, NumberField, TextInputField } from '../forms';
import { FieldRow, FormSheet } from '../ui';
import type { DraftAmounts } from './sale-amounts';
import { clearOtherDiscounts, type SaleFormApi } from './sale-form';

export const EXTRA_FIELD_NAMES = [
  'discount',
  'discountPercent',
  'shippingCharged',
  'postage',
  'otherAmount',
  'fees',
  'tax',
  'note',
] as const;

interface SaleExtrasSheetProps {
  form: SaleFormApi;
  amounts: DraftAmounts | undefined;
  onClose(): void;
}

export function SaleExtrasSheet({ form, amounts, onClose }: SaleExtrasSheetProps) {
  const { control } = form;
  const { formatAmountInput } = useFormatter();
  const formatComputed = (amount: MinorUnits | undefined) => formatAmountInput(amount || undefined);
  return (
    <FormSheet title="Fees and more" onClose={onClose}>
      <FieldRow>
        <AmountField
          control={control}
          name="fees"
          label="Fees"
          placeholder={formatComputed(amounts?.fees)}
        />
        <AmountField control={control} name="otherAmount" label="Tips and other items" />
      </FieldRow>
      <FieldRow>
        <AmountField control={control} name="shippingCharged" label="Shipping charged" />
        <AmountField control={control} name="postage" label="Postage you paid" />
      </FieldRow>
      <FieldRow>
        <AmountField
          control={control}
          name="discount"
          label="Discount"
          placeholder={formatComputed(amounts?.discount)}
          onChange={() => clearOtherDiscounts(form, 'discount')}
        />
        <NumberField
          control={control}
          name="discountPercent"
          label="Discount in percent"
          suffix="%"
          onChange={() => clearOtherDiscounts(form, 'discountPercent')}
        />
      </FieldRow>
      <AmountField
        control={control}
        name="tax"
        label="Tax collected"
        placeholder={formatComputed(amounts?.tax)}
      />
      <ChoiceField
        control={control}
        name="taxMode"
        label="Tax is"
        isLabelHidden
        options={listOptions(TAX_MODE_LABELS)}
      />
      <TextInputField control={control} name="note" label="Note" />
    </FormSheet>
  );
}
