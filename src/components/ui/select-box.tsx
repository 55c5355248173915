import { INPUT_FONT, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import type { LabeledAction } from './button';
import { InputBox } from './field-frame';
import { Icon } from './icon';
import { TouchTarget } from './touch-target';

interface SelectBoxProps extends LabeledAction {
  text: string;
  isPlaceholder?: boolean;
  hasError?: boolean;
  numberOfLines?: number;
}

/** Shows the selected option as a field. `onPress` opens the options. */
export function SelectBox({
  label,
  text,
  isPlaceholder,
  hasError,
  numberOfLines,
  onPress,
}: SelectBoxProps) {
  return (
    <TouchTarget aria-label={`${label}, ${text}`} onPress={() => onPress()}>
      <InputBox hasError={hasError}>
        <AppText
          color={isPlaceholder ? 'secondary' : 'text'}
          numberOfLines={numberOfLines}
          style={[INPUT_FONT, { flex: 1, paddingVertical: SPACING.sm }]}
        >
          {text}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </InputBox>
    </TouchTarget>
  );
}
