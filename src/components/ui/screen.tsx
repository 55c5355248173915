import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_FRAME, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';
import { navigateBack } from '@/navigation/actions';

import { AppText } from './app-text';
import { IconAction } from './icon-action';
import { Column, Row } from './layout';

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A `tab` screen has no back button and sits above the tab bar; `standalone` is outside navigation. */
  placement?: 'stack' | 'tab' | 'standalone';
  headerActions?: ReactNode;
  /** Stays in view between the title and the content. */
  toolbar?: ReactNode;
  footer?: ReactNode;
}

const MAX_LARGE_TITLE_LENGTH = 22;

export function Screen({
  title,
  subtitle,
  placement = 'stack',
  headerActions,
  toolbar,
  footer,
  children,
}: ScreenProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = placement === 'tab' || footer ? 0 : insets.bottom;
  return (
    <Column
      isFlexible
      style={{
        backgroundColor: colors.page,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom,
      }}
    >
      <Row gap="sm" style={[styles.header, placement === 'stack' && styles.stackHeader]}>
        {placement === 'stack' && (
          <IconAction icon="chevron-back" label="Back" onPress={navigateBack} />
        )}
        <Column isFlexible>
          <AppText
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {title}
          </AppText>
          {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        </Column>
        {headerActions}
      </Row>
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      <Column isFlexible>{children}</Column>
      {footer}
    </Column>
  );
}

/** The centered, padded column inside a scroll view. */
export function ScreenContent({ children }: PropsWithChildren) {
  return <View style={styles.content}>{children}</View>;
}

export function ScrollScreen({ children, ...screenProps }: ScreenProps) {
  return (
    <Screen {...screenProps}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
        <ScreenContent>{children}</ScreenContent>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    ...CONTENT_FRAME,
    minHeight: 64,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  toolbar: {
    ...CONTENT_FRAME,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  stackHeader: { paddingLeft: SPACING.xs },
  content: {
    ...CONTENT_FRAME,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});
