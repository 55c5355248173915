import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRuntime } from '@/context/runtime';
import { navigateBack } from '@/navigation/actions';

/** Closes the paywall and resumes the action that opened it, once `isPro`. Leaving drops the action. */
export function useInterruptedAction(isPro: boolean): void {
  const { overlays } = useRuntime();
  const isFocused = useIsFocused();

  useEffect(() => {
    const { interruptedAction } = overlays.state.getState();
    if (!isPro || !isFocused || !interruptedAction) return;
    overlays.state.setState({ interruptedAction: undefined });
    overlays.showToast({ message: 'You have Pro' });
    navigateBack();
    interruptedAction();
  }, [isPro, isFocused, overlays]);

  useEffect(() => () => overlays.state.setState({ interruptedAction: undefined }), [overlays]);
}
