import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { IconAction } from './icon-action';
import { TextBox } from './text-box';

interface StepperProps {
  /** Names what is counted. */
  label: string;
  value: string;
  hasError?: boolean;
  onChange(value: string): void;
}

/** A whole number from 0 that can be stepped or typed. */
export function Stepper({ label, value, hasError, onChange }: StepperProps) {
  const renderButton = (step: 1 | -1) => (
    <View style={step < 0 ? styles.leading : styles.trailing}>
      <IconAction
        isRepeatable
        icon={step < 0 ? 'remove' : 'add'}
        label={`One ${step < 0 ? 'fewer' : 'more'}, ${label}`}
        onPress={() => onChange(String(Math.max((Number.parseInt(value, 10) || 0) + step, 0)))}
      />
    </View>
  );
  return (
    <View style={styles.frame}>
      <TextBox
        aria-label={`Quantity, ${label}`}
        inputMode="numeric"
        placeholder="0"
        selectTextOnFocus
        maxFontSizeMultiplier={1.2}
        value={value}
        hasError={hasError}
        onChangeText={onChange}
        style={styles.input}
        leading={renderButton(-1)}
        trailing={renderButton(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZES.rowField },
  input: { textAlign: 'center', marginHorizontal: -SPACING.xs },
  leading: { marginLeft: -SPACING.md },
  trailing: { marginRight: -SPACING.md },
});
