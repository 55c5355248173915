import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { INPUT_FONT, SIZES, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { InputBox } from './field-frame';

export interface TextBoxProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextBox({ hasError, leading, trailing, ...inputProps }: TextBoxProps) {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { color: colors.text },
          inputProps.multiline && styles.multiline,
          inputProps.style,
        ]}
      />
      {trailing}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  // InputBox draws the focus indicator.
  input: {
    ...INPUT_FONT,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, paddingVertical: SPACING.md, textAlignVertical: 'top' },
});
