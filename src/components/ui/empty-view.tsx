import { SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Button, type LabeledAction } from './button';
import { IconTile, type GlyphName } from './icon';
import { Column } from './layout';
import { TextButton } from './text-button';

export interface EmptyViewProps {
  icon: GlyphName;
  title: string;
  message: string;
  action?: LabeledAction;
  secondaryAction?: LabeledAction;
}

export const NO_MATCHES: EmptyViewProps = {
  icon: 'search',
  title: 'Nothing matches',
  message: 'Try another search or filter.',
};

export function EmptyView({ icon, title, message, action, secondaryAction }: EmptyViewProps) {
  return (
    <Column
      gap="lg"
      style={{ alignItems: 'center', paddingVertical: SPACING.xl, paddingHorizontal: SPACING.lg }}
    >
      <IconTile name={icon} size={64} />
      <Column gap="xs" style={{ maxWidth: 360 }}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {action && <Button {...action} style={{ minWidth: 200 }} />}
      {secondaryAction && <TextButton {...secondaryAction} />}
    </Column>
  );
}
