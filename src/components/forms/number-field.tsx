import type { FieldValues } from 'react-hook-form';

import { useFormatter } from '@/hooks/use-formatter';

import { AppText, type TextBoxProps } from '../ui';
import type { FieldBinding } from './field-binding';
import { TextInputField } from './text-input-field';

type NumberFieldProps<Values extends FieldValues> = FieldBinding<Values, string> & TextBoxProps;

export const NUMERIC_INPUT_PROPS: TextBoxProps = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  autoCorrect: false,
  autoComplete: 'off',
};

function renderAffix(text: string | undefined) {
  return text !== undefined && <AppText color="secondary">{text}</AppText>;
}

export function useCurrencyAffix(): TextBoxProps {
  const { currencySymbol, isSymbolTrailing } = useFormatter().options;
  return { [isSymbolTrailing ? 'trailing' : 'leading']: renderAffix(currencySymbol) };
}

/** Holds the text as typed. The editor's schema converts it with `createNumberSchemas`. */
export function NumberField<Values extends FieldValues>({
  suffix,
  ...props
}: NumberFieldProps<Values> & { suffix?: string }) {
  return <TextInputField {...NUMERIC_INPUT_PROPS} trailing={renderAffix(suffix)} {...props} />;
}

export function AmountField<Values extends FieldValues>(props: NumberFieldProps<Values>) {
  return <NumberField {...useCurrencyAffix()} {...props} />;
}

export function CountField<Values extends FieldValues>(
  props: NumberFieldProps<Values> & { suffix?: string },
) {
  return <NumberField inputMode="numeric" {...props} />;
}
