import { useEffect, useRef, useState } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ErrorViewsContext } from '@/context/error-views';

import {
  InputScrollView,
  Screen,
  ScreenContent,
  StickyFooter,
  StickyFooterScope,
  type ScreenProps,
} from '../ui';
import { SaveBar, type SaveBarProps } from './save-bar';

interface EditorScreenProps<Input extends FieldValues, Output>
  extends Omit<ScreenProps, 'footer'>, SaveBarProps {
  form: UseFormReturn<Input, unknown, Output>;
  onSave(values: Output): unknown;
}

/** Keeps the field and label above an error visible. */
const ERROR_SCROLL_MARGIN = 140;

function measureOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) =>
    view.measureLayout(
      ancestor,
      (_left, top) => resolve(top),
      () => resolve(0),
    ),
  );
}

export function EditorScreen<Input extends FieldValues, Output>({
  form,
  onSave,
  children,
  ...props
}: EditorScreenProps<Input, Output>) {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  const { submitCount } = useFormState({ control: form.control });

  useEffect(() => {
    const content = contentRef.current;
    if (!content || errorViews.size === 0) return;
    void Promise.all(Array.from(errorViews, (view) => measureOffset(view, content))).then(
      (offsets) =>
        scrollRef.current?.scrollTo({
          y: Math.max(Math.min(...offsets) - ERROR_SCROLL_MARGIN, 0),
          animated: false,
        }),
    );
  }, [submitCount, errorViews]);

  const footer = (
    <StickyFooter>
      <SaveBar {...props} onPress={form.handleSubmit((values) => onSave(values))} />
    </StickyFooter>
  );

  return (
    <StickyFooterScope>
      <Screen {...props} footer={footer}>
        <InputScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false}>
            <ErrorViewsContext value={errorViews}>
              <ScreenContent>{children}</ScreenContent>
            </ErrorViewsContext>
          </View>
        </InputScrollView>
      </Screen>
    </StickyFooterScope>
  );
}
