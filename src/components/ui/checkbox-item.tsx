import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import type { LabeledAction } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { TouchTarget } from './touch-target';

export function CheckboxItem({
  label,
  isChecked,
  onPress,
}: LabeledAction & { isChecked: boolean }) {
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
        <AppText variant="strong" style={{ flex: 1 }}>
          {label}
        </AppText>
      </Row>
    </TouchTarget>
  );
}
