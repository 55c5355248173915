import { useNavigation, type NativeStackNavigationProp } from 'expo-router';
import type { ParamListBase } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useFormState, type Control, type FieldValues } from 'react-hook-form';
import { Platform } from 'react-native';

/**
 * iOS can refuse a modal during a screen transition, and React Native does not retry it. There, an
 * initially open picker that mounts together with its form waits for the end of the transition.
 */
export function usePickerSheet<Values extends FieldValues>(
  control: Control<Values, unknown, FieldValues>,
  isInitiallyOpen: boolean,
) {
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  const { isReady: isFormMounted } = useFormState({ control });
  const [status, setStatus] = useState<'closed' | 'deferred' | 'open'>(() => {
    if (!isInitiallyOpen) return 'closed';
    return Platform.OS === 'ios' && !isFormMounted ? 'deferred' : 'open';
  });

  useEffect(() => {
    if (status !== 'deferred') return undefined;
    return navigation.addListener('transitionEnd', () =>
      setStatus(navigation.isFocused() ? 'open' : 'closed'),
    );
  }, [navigation, status]);

  return {
    isOpen: status === 'open',
    openSheet: () => setStatus('open'),
    closeSheet: () => setStatus('closed'),
  };
}
