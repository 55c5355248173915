import type { FieldValues } from 'react-hook-form';

import { FieldFrame, TextBox, type FieldFrameProps, type TextBoxProps } from '../ui';
import { useFieldBinding, type FieldBinding } from './field-binding';

export function LabeledTextBox({
  frameProps,
  ...inputProps
}: TextBoxProps & { frameProps: FieldFrameProps }) {
  return (
    <FieldFrame {...frameProps}>
      <TextBox
        aria-label={frameProps.label}
        accessibilityHint={frameProps.error ?? frameProps.hint}
        hasError={frameProps.error !== undefined}
        {...inputProps}
      />
    </FieldFrame>
  );
}

export function TextInputField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  ...inputProps
}: FieldBinding<Values, string> & TextBoxProps) {
  const { value, setValue, frameProps } = useFieldBinding<Values, string>({
    control,
    name,
    label,
    hint,
  });
  return (
    <LabeledTextBox frameProps={frameProps} value={value} onChangeText={setValue} {...inputProps} />
  );
}
