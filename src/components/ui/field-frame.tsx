import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';
import { FieldError } from './field-error';
import { Column } from './layout';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  /** For a control whose value says what it is. The label is still its accessible name. */
  isLabelHidden?: boolean;
}

/** Places a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isLabelHidden,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="label" color="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? <AppText variant="caption">{hint}</AppText> : null}
    </Column>
  );
}

/** Places fields side by side, or stacks them where each would be too narrow for a long amount. */
export function FieldRow({ children }: PropsWithChildren) {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

export function InputBox({
  isFocused,
  hasError,
  children,
}: PropsWithChildren<{ isFocused?: boolean; hasError?: boolean }>) {
  const colors = useThemeColors();
  const activeColor = hasError ? colors.danger : colors.primary;
  const borderColor = hasError || isFocused ? activeColor : colors.fieldBorder;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor },
        isFocused && { boxShadow: `0 0 0 1px ${activeColor}` },
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexBasis: 140 },
  box: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
});
