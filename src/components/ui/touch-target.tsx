import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '@/constants/theme';
import { recordPress } from '@/context/last-press';

interface TouchTargetProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Each of several quick taps counts, as on a stepper. */
  isRepeatable?: boolean;
}

/** A pressable of at least the minimum touch size that dims while pressed. Cheap enough for list rows. */
export function TouchTarget({ style, isRepeatable, onPress, ...props }: TouchTargetProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      onPress={(event) => {
        if (!isRepeatable) recordPress(event);
        onPress?.(event);
      }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
});
