import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_FRAME, SIZES, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { Banner, type BannerProps } from './banner';
import { Row } from './layout';

/** Excludes the bottom safe-area inset. */
export const ACTION_BAR_HEIGHT = SIZES.control + 2 * SPACING.md;

/** The bar at the bottom of a screen that holds its main actions, and a `notice` about them. */
export function ActionBar({ notice, children }: PropsWithChildren<{ notice?: BannerProps }>) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      {notice && (
        <View style={styles.notice}>
          <Banner {...notice} />
        </View>
      )}
      <Row style={styles.content}>{children}</Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  notice: { ...CONTENT_FRAME, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  content: { ...CONTENT_FRAME, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
