import { StyleSheet, Text, type TextProps } from 'react-native';

import { TEXT_STYLES, type ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { memoizeByIdentity, memoizeByValue } from '@/lib/memoize';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'center' | 'right';
  /** Uses tabular figures, so that amounts align in a column. */
  isNumeric?: boolean;
}

/** Large styles scale less, so that an amount still fits on one line. */
const MAX_FONT_SCALES: Partial<Record<keyof typeof TEXT_STYLES, number>> = {
  figure: 1.2,
  title: 1.4,
};

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  numeric: { fontVariant: ['tabular-nums'] },
});
const getColorStyles = memoizeByIdentity((colors: Record<ColorName, string>) =>
  memoizeByValue((name: ColorName) => StyleSheet.create({ text: { color: colors[name] } }).text),
);

export function AppText({
  variant = 'body',
  color = variant === 'caption' ? 'secondary' : 'text',
  align,
  isNumeric,
  style,
  ...props
}: AppTextProps) {
  const colors = useThemeColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        styles[variant],
        getColorStyles(colors)(color),
        align && styles[align],
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}
