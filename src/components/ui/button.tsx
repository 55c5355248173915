import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';
import { Icon, type GlyphName } from './icon';
import { SpringPressable } from './spring-pressable';

const VARIANT_COLORS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tinted: { foreground: 'primary', background: 'primaryTint' },
  neutral: { foreground: 'text', background: 'secondaryTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
} as const;

export interface LabeledAction {
  label: string;
  onPress(): void;
}

interface ButtonProps extends LabeledAction {
  variant?: keyof typeof VARIANT_COLORS;
  icon?: GlyphName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Grows to fill a row. */
  isFlexible?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  isFlexible,
  style,
}: ButtonProps) {
  const colors = useThemeColors();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <SpringPressable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        isFlexible && styles.flexible,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      ) : (
        icon && <Icon name={icon} color={foreground} />
      )}
      <AppText variant="strong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
