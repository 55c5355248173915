import { AppText } from './app-text';
import type { LabeledAction } from './button';
import { Icon, type GlyphName } from './icon';
import { Row } from './layout';
import { TouchTarget } from './touch-target';

/** A secondary action that takes little room. */
export function TextButton({ label, icon, onPress }: LabeledAction & { icon?: GlyphName }) {
  return (
    <TouchTarget onPress={() => onPress()}>
      <Row gap="xs">
        {icon && <Icon name={icon} color="primary" />}
        <AppText variant="strong" color="primary" style={{ flexShrink: 1 }}>
          {label}
        </AppText>
      </Row>
    </TouchTarget>
  );
}
