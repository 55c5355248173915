import { SIZES, type AccentName } from '@/constants/theme';

import type { LabeledAction } from './button';
import { Icon, IconTile, type GlyphName } from './icon';
import { TouchTarget } from './touch-target';

/** An icon-only button; `label` is its accessible name. */
export function IconAction({
  icon,
  label,
  accent,
  isRepeatable,
  onPress,
}: LabeledAction & { icon: GlyphName; isRepeatable?: boolean; accent?: AccentName }) {
  return (
    <TouchTarget
      aria-label={label}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={{ alignItems: 'center' }}
    >
      {accent ? (
        <IconTile name={icon} accent={accent} size={SIZES.touchTarget} />
      ) : (
        <Icon name={icon} color="text" size={24} />
      )}
    </TouchTarget>
  );
}
