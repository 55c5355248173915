import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes an equal share of the parent's free space. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps) {
  return <View style={[gap && gapStyles[gap], isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({
  gap = 'md',
  align = 'center',
  style,
  ...props
}: ColumnProps & { align?: 'center' | 'flex-start' | 'stretch' }) {
  return (
    <Column
      gap={gap}
      style={[styles.row, align !== 'center' && { alignItems: align }, style]}
      {...props}
    />
  );
}

const gapStyles = StyleSheet.create(
  Object.fromEntries(Object.entries(SPACING).map(([name, gap]) => [name, { gap }])),
);
const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
});
