import { Children, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

export function Card({ isCompact, style, ...props }: ViewProps & { isCompact?: boolean }) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.card, borderColor: colors.border },
        isCompact && styles.compact,
        style,
      ]}
      {...props}
    />
  );
}

/** One row of a card. Rows draw their own edges so that a virtualized list can compose them. */
export function CardSegment({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{ isFirst: boolean; isLast: boolean }>) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.segment,
        { backgroundColor: colors.card, borderColor: colors.border },
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

/** A card whose children are separated by dividers. */
export function ItemGroup({ children }: PropsWithChildren) {
  const items = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {items.map((item, index) => (
        <CardSegment key={item.key} isFirst={index === 0} isLast={index === items.length - 1}>
          {item}
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: SHADOWS.card,
  },
  compact: { gap: SPACING.xs, paddingVertical: SPACING.md },
  group: { borderRadius: RADII.card, boxShadow: SHADOWS.card },
  segment: { borderWidth: StyleSheet.hairlineWidth, borderTopWidth: 0 },
  firstSegment: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  lastSegment: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
