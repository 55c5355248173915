import type { GestureResponderEvent } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** The window position of a press whose second tap would be unintended, while one can follow. */
export const lastPressStore = createStore<{ position?: { x: number; y: number } }>(() => ({}));

/** `event` has no position when the press came from a keyboard or a screen reader. */
export function recordPress(event: GestureResponderEvent | undefined): void {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  if (x && y) lastPressStore.setState({ position: { x, y } });
}
