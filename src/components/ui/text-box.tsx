import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { INPUT_FONT, SIZES, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { InputBox } from './field-frame';

export interface TextBoxProps extends TextInputProps {
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextBox({
  hasError,
  leading,
  trailing,
  autoFocus,
  selectTextOnFocus,
  ...inputProps
}: TextBoxProps) {
  const colors = useThemeColors();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const selectionLength = selectTextOnFocus ? inputProps.value?.length : undefined;
  // Android's selectTextOnFocus selects again at the next layout, so a digit replaces the previous one.
  const isAndroid = Platform.OS === 'android';

  function handleFocus() {
    setIsFocused(true);
    if (isAndroid && selectionLength) inputRef.current?.setSelection(0, selectionLength);
  }

  return (
    <InputBox isFocused={isFocused} hasError={hasError}>
      {leading}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.secondary}
        cursorColor={colors.primary}
        {...inputProps}
        selectTextOnFocus={selectTextOnFocus && !isAndroid}
        // On iOS autoFocus ignores selectTextOnFocus, so typing would append to a prefilled value.
        autoFocus={autoFocus && !selectionLength}
        onFocus={handleFocus}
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
