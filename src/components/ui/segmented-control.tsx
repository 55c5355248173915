import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/motion';
import { RADII, SHADOWS } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';
import { TouchTarget } from './touch-target';

export interface ChoiceProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

const INDICATOR_INSET = 3;

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useThemeColors();
  const selectedIndex = options.findIndex((option) => option.value === value);
  const position = useDerivedValue(() => withSpring(selectedIndex, SPRING_CONFIG));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${position.get() * 100}%` }],
  }));
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.secondaryTint }]}
    >
      <Animated.View
        style={[styles.indicatorSlot, { width: `${100 / options.length}%` }, slideStyle]}
      >
        <View style={[styles.indicator, { backgroundColor: colors.selectedSegment }]} />
      </Animated.View>
      {options.map((option) => (
        <TouchTarget
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <AppText
            variant="label"
            align="center"
            color={option.value === value ? 'primary' : 'secondary'}
          >
            {option.label}
          </AppText>
        </TouchTarget>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: RADII.control, overflow: 'hidden' },
  indicatorSlot: { position: 'absolute', top: 0, bottom: 0, padding: INDICATOR_INSET },
  indicator: { flex: 1, borderRadius: RADII.control - INDICATOR_INSET, boxShadow: SHADOWS.card },
  segment: { flex: 1, padding: INDICATOR_INSET + 1 },
});
