import { useEffect } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { DOUBLE_TAP_INTERVAL_MS } from '@/constants/motion';
import { lastPressStore } from '@/context/last-press';

const GUARD_SIZE = 56;

/**
 * Briefly covers the spot of the last press, so that a double tap acts once and cannot hit a control
 * that moves under the finger. Taps anywhere else go through.
 */
export function TapGuard() {
  const { position } = useStore(lastPressStore);
  useEffect(() => {
    if (!position) return undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    // The interval starts at the next frame, so that a slow render does not use it up.
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(
        () => lastPressStore.setState({ position: undefined }),
        DOUBLE_TAP_INTERVAL_MS,
      );
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [position]);
  if (!position) return null;
  return (
    <View
      testID="tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={{
        position: 'absolute',
        left: position.x - GUARD_SIZE / 2,
        top: position.y - GUARD_SIZE / 2,
        right: 0,
        bottom: 0,
        maxWidth: GUARD_SIZE,
        maxHeight: GUARD_SIZE,
      }}
    />
  );
}
