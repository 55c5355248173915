import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { PRESSED_SCALE, SPRING_CONFIG } from '@/constants/motion';
import { recordPress } from '@/context/last-press';
import { logFailure } from '@/lib/logging';

const ScalablePressable = Animated.createAnimatedComponent(Pressable);

interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
}

/** Reanimated skips the spring when the system's reduced-motion setting is on. */
export function SpringPressable({ style, onPress, ...props }: SpringPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return (
    <ScalablePressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      onPress={(event) => {
        recordPress(event);
        impactAsync(ImpactFeedbackStyle.Light).catch((error: unknown) =>
          logFailure('impactAsync', error),
        );
        onPress();
      }}
      style={[style, animatedStyle]}
      {...props}
    />
  );
}
