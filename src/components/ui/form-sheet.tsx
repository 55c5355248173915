import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

import { BottomSheet } from './bottom-sheet';
import { Button } from './button';

/** A sheet of fields that scrolls above its actions. */
export function FormSheet({
  title,
  actions,
  onClose,
  children,
}: PropsWithChildren<{ title: string; actions?: ReactNode; onClose(): void }>) {
  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ gap: SPACING.md, padding: 1, paddingBottom: SPACING.sm }}
      >
        {children}
      </ScrollView>
      {actions ?? <Button label="Done" onPress={onClose} />}
    </BottomSheet>
  );
}
