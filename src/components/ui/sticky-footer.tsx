import { useState, type ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/constants/theme';

import { ACTION_BAR_HEIGHT } from './action-bar';

/** Keeps `content` above the keyboard. `bottomOffset` is the room that a focused field needs above that. */
export function useStickyFooter(content: ReactNode) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(ACTION_BAR_HEIGHT);
  const footer = (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={({ nativeEvent: { layout } }) => {
        const measured = layout.height - insets.bottom;
        if (Math.abs(measured - height) > SPACING.sm) setHeight(measured);
      }}
    >
      {content}
    </KeyboardStickyView>
  );
  return { footer, bottomOffset: height + SPACING.xxl };
}
