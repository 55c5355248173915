import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, SPACING } from '@/constants/theme';
import { useFormatter } from '@/hooks/use-formatter';
import { listOptions, PAYMENT_LABELS } from '@/messages/labels';
import { describeAmounts } from '@/messages/phrases';

import { ChoiceField, NUMERIC_INPUT_PROPS, useCurrencyAffix } from '../forms';
import { ActionBar, AppText, Button, Column, Row, TextBox, TouchTarget } from '../ui';
import type { DraftAmounts } from './sale-amounts';
import { clearOtherDiscounts, type SaleFormApi } from './sale-form';

interface SaleFooterProps {
  form: SaleFormApi;
  amounts: DraftAmounts | undefined;
  hasPaymentChoice: boolean;
  error: string | undefined;
  onOpenExtras(): void;
  onSave(): void;
  onSaveAndNext?(): void;
}

export function SaleFooter({
  form,
  amounts,
  hasPaymentChoice,
  error,
  onOpenExtras,
  onSave,
  onSaveAndNext,
}: SaleFooterProps) {
  const { formatAmountInput, formatCurrency } = useFormatter();
  const [isCleared, setIsCleared] = useState(false);
  const computedTotal = formatAmountInput(amounts && Math.max(amounts.candleTotal, 0));
  const parts = {
    off: amounts?.discount,
    shipping: amounts?.shippingCharged,
    other: amounts?.otherAmount,
    tax: amounts?.tax,
    fees: amounts?.fees,
    postage: amounts?.postage,
  };
  const paidText =
    amounts &&
    amounts.paid !== amounts.candleTotal &&
    `Customer pays ${formatCurrency(amounts.paid)}`;
  const partsText = describeAmounts(parts, formatCurrency);

  return (
    <ActionBar notice={error ? { accent: 'danger', message: error } : undefined}>
      <Column isFlexible gap="sm" style={styles.content}>
        <Row>
          <TouchTarget onPress={onOpenExtras} style={styles.flexible}>
            <AppText variant="strong" color="primary" numberOfLines={1}>
              {paidText || 'Fees and more'}
            </AppText>
            {partsText !== '' && (
              <AppText variant="caption" numberOfLines={2}>
                {partsText}
              </AppText>
            )}
          </TouchTarget>
          {hasPaymentChoice && (
            <View style={styles.payment}>
              <ChoiceField
                control={form.control}
                name="paymentMethod"
                label="Paid by"
                isLabelHidden
                options={listOptions(PAYMENT_LABELS)}
              />
            </View>
          )}
        </Row>
        <Row gap="sm">
          <View style={styles.flexible}>
            <TextBox
              {...NUMERIC_INPUT_PROPS}
              {...useCurrencyAffix()}
              aria-label="Total"
              placeholder={computedTotal}
              value={form.getValues('total') || (isCleared ? '' : computedTotal)}
              onChangeText={(text) => {
                setIsCleared(text === '');
                clearOtherDiscounts(form, 'total');
                form.setValue('total', text, {
                  shouldDirty: true,
                  shouldValidate: form.formState.isSubmitted,
                });
              }}
              style={styles.total}
            />
          </View>
          {onSaveAndNext && (
            <Button
              label={'Save and\nnext'}
              variant="tinted"
              onPress={onSaveAndNext}
              style={styles.button}
            />
          )}
          <Button label="Save" onPress={onSave} style={styles.button} />
        </Row>
      </Column>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -SPACING.xs },
  flexible: { flex: 1 },
  payment: { width: 116 },
  total: { fontFamily: FONT_FAMILIES.bold, fontSize: 20 },
  button: { minWidth: '27%', paddingHorizontal: SPACING.sm },
});
