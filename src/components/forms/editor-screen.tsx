import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import { ErrorViewsContext } from '@/context/error-views';

import {
  ActionBar,
  AppText,
  Button,
  Column,
  Screen,
  ScreenContent,
  useStickyFooter,
  type ScreenProps,
} from '../ui';

interface EditorScreenProps<Input extends FieldValues, Output> extends Omit<ScreenProps, 'footer'> {
  form: UseFormReturn<Input, unknown, Output>;
  onSave(values: Output): unknown;
  saveLabel?: string;
  saveVariant?: 'danger';
  /** The live total beside the save button. An absent `value` is shown as a dash. */
  summary?: { label: string; value: string | undefined };
  /** Something to know before saving, kept in view above the save button. */
  notice?: string;
  secondaryButton?: ReactNode;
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
  saveLabel = 'Save',
  saveVariant,
  summary,
  notice,
  secondaryButton,
  children,
  ...screenProps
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

  const { footer, bottomOffset } = useStickyFooter(
    <ActionBar notice={notice ? { accent: 'primary', message: notice } : undefined}>
      {summary && (
        <Column accessible style={{ flexGrow: 1, flexShrink: 1 }}>
          <AppText variant="caption">{summary.label}</AppText>
          <AppText testID="editor-summary" variant="heading" isNumeric>
            {summary.value ?? '–'}
          </AppText>
        </Column>
      )}
      {secondaryButton}
      <Button
        label={saveLabel}
        variant={saveVariant}
        isFlexible={!summary}
        style={summary && { minWidth: '45%' }}
        onPress={form.handleSubmit((values) => onSave(values))}
      />
    </ActionBar>,
  );

  return (
    <Screen {...screenProps} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={bottomOffset}
        keyboardShouldPersistTaps="handled"
      >
        <View ref={contentRef} collapsable={false}>
          <ErrorViewsContext value={errorViews}>
            <ScreenContent>{children}</ScreenContent>
          </ErrorViewsContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}
