import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_FRAME, SIZES, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { Row } from './layout';

/** Excludes the bottom safe-area inset. */
export const ACTION_BAR_HEIGHT = SIZES.control + 2 * SPACING.md;

/** The bar at the bottom of a screen that holds its main actions. */
export function ActionBar({ children }: PropsWithChildren) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { ...CONTENT_FRAME, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
