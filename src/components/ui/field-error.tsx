import { use, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { ErrorViewsContext } from '@/context/error-views';

import { AppText } from './app-text';

export function FieldError({ message }: { message: string }) {
  const errorViews = use(ErrorViewsContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return undefined;
    errorViews?.add(view);
    return () => void errorViews?.delete(view);
  }, [errorViews]);

  return (
    <View ref={viewRef} collapsable={false} role="alert" aria-live="polite">
      <AppText variant="label" color="danger">
        {message}
      </AppText>
    </View>
  );
}
