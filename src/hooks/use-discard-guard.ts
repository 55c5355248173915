import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useRuntime } from '@/context/runtime';

/** Asks before the screen closes with unsaved work, until `markSaved` is called. */
export function useDiscardGuard(hasChanges: boolean) {
  const { overlays } = useRuntime();
  const navigation = useNavigation();
  const isSavedRef = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isSavedRef.current ||
      (await overlays.showDialog({
        title: 'Discard your changes?',
        actions: [{ label: 'Discard', value: 'discard', variant: 'danger' }],
        dismissLabel: 'Keep editing',
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
  return { isSaved: () => isSavedRef.current, markSaved: () => void (isSavedRef.current = true) };
}
