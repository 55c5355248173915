import type { ReactNode } from 'react';

import { ActionBar, AppText, Button, Column } from '../ui';

export interface SaveBarProps {
  saveLabel?: string;
  saveVariant?: 'danger';
  /** The live total beside the save button. An absent `value` is shown as a dash. */
  summary?: { label: string; value: string | undefined };
  /** Something to know before saving, kept in view above the save button. */
  notice?: string;
  /** Replaces `notice`. For an error whose field can be out of view. */
  error?: string;
  secondaryButton?: ReactNode;
}

export function SaveBar({
  saveLabel = 'Save',
  saveVariant,
  summary,
  notice,
  error,
  secondaryButton,
  onPress,
}: SaveBarProps & { onPress(): void }) {
  const message = error ?? notice;
  return (
    <ActionBar notice={message ? { accent: error ? 'danger' : 'primary', message } : undefined}>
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
        onPress={onPress}
      />
    </ActionBar>
  );
}
