import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import type { LabeledAction } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { TouchTarget } from './touch-target';

export function CheckboxItem({
  label,
  caption,
  isChecked,
  onPress,
}: LabeledAction & { caption?: string; isChecked: boolean }) {
  return (
    <TouchTarget
      role="checkbox"
      aria-checked={isChecked}
      onPress={onPress}
      style={{ minHeight: SIZES.control, paddingHorizontal: SPACING.lg }}
    >
      <Row>
        <Icon
          name={isChecked ? 'checkbox' : 'square-outline'}
          color={isChecked ? 'primary' : 'secondary'}
          size={24}
        />
        <Column isFlexible style={{ paddingVertical: SPACING.sm }}>
          <AppText variant="strong">{label}</AppText>
          {caption !== undefined && <AppText variant="caption">{caption}</AppText>}
        </Column>
      </Row>
    </TouchTarget>
  );
}
