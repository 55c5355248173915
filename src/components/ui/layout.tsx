import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes an equal share of the parent's free space. */
  isFlexible?: boolean;
}

export function Column({ gap, isFlexible, style, ...props }: ColumnProps) {
  return (
    <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />
  );
}

export function Row({
  gap = 'md',
  align = 'center',
  style,
  ...props
}: ColumnProps & { align?: 'center' | 'flex-start' | 'stretch' }) {
  return <Column gap={gap} style={[styles.row, { alignItems: align }, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  flexible: { flex: 1, minWidth: 0 },
});
