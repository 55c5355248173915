import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { TOAST_DURATION_MS } from '@/constants/motion';
import { CONTENT_FRAME, RADII, SHADOWS, SIZES, SPACING } from '@/constants/theme';
import { useRuntime } from '@/context/runtime';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { ACTION_BAR_HEIGHT, AppText, Icon, Row, TouchTarget } from '../ui';

/** Clears the tab bar or action bar, and a floating button above it. */
const BOTTOM_OFFSET = ACTION_BAR_HEIGHT + SIZES.control + SPACING.md;

export function ToastHost() {
  const { overlays } = useRuntime();
  // A toast waits for an open dialog, so that its Undo stays available afterwards.
  const toast = useStore(overlays.state, (state) => (state.dialog ? undefined : state.toast));
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = !toast.isError && !toast.actions;
    const timer = setTimeout(
      overlays.hideToast,
      isConfirmation ? TOAST_DURATION_MS / 2 : TOAST_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, overlays]);

  if (!toast) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom + SIZES.control }}
      style={[styles.frame, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <View
        role="status"
        style={[styles.toast, { backgroundColor: toast.isError ? colors.danger : colors.text }]}
      >
        <Row isFlexible gap="sm" style={styles.message}>
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="page" />
          <AppText color="page" style={styles.text}>
            {toast.message}
          </AppText>
        </Row>
        {toast.actions?.map(({ label, onPress }) => (
          <TouchTarget key={label} onPress={() => onPress()}>
            <AppText variant="heading" color="page" align="right">
              {label}
            </AppText>
          </TouchTarget>
        ))}
      </View>
    </KeyboardStickyView>
  );
}

// Only the buttons take touches; the rest pass through to the screen.
const styles = StyleSheet.create({
  frame: {
    ...CONTENT_FRAME,
    position: 'absolute',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.control,
    boxShadow: SHADOWS.floating,
    pointerEvents: 'box-none',
  },
  message: { paddingVertical: SPACING.md, pointerEvents: 'none' },
  text: { flex: 1 },
});
