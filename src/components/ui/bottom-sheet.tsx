import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_DURATION_MS } from '@/constants/motion';
import { CONTENT_FRAME, RADII, SPACING } from '@/constants/theme';
import { recordPress } from '@/context/last-press';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';
import { IconAction } from './icon-action';
import { Row } from './layout';
import { TapGuard } from './tap-guard';

/**
 * Open while mounted. The native modal is not animated, because iOS ignores a presentation or a
 * navigation that starts during a modal transition.
 */
export function BottomSheet({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose(): void }>) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue<number>(SPACING.xxl);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    Keyboard.dismiss();
    offset.set(withTiming(0, { duration: SHEET_DURATION_MS }));
  }, [offset]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => onClose()}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.container,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + SPACING.xxl },
        ]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={(event) => {
            recordPress(event);
            onClose();
          }}
          style={[StyleSheet.absoluteFill, styles.backdrop]}
        />
        <Animated.View
          style={[
            styles.sheet,
            {
              backgroundColor: colors.page,
              boxShadow: `0 0 0 1px ${colors.border}`,
              paddingBottom: insets.bottom + SPACING.lg,
            },
            slideStyle,
          ]}
        >
          <Row>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <IconAction icon="close" label="Close" onPress={onClose} />
          </Row>
          {children}
        </Animated.View>
        <TapGuard />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CONTENT_FRAME,
    flexShrink: 1,
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  backdrop: { outlineWidth: 0, outlineStyle: 'solid' },
  title: { flex: 1 },
});
