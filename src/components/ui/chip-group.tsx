import { ScrollView, StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';
import type { ChoiceProps } from './segmented-control';
import { TouchTarget } from './touch-target';

export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>) {
  const colors = useThemeColors();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <TouchTarget
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.chip,
              { backgroundColor: isSelected ? colors.primary : colors.secondaryTint },
            ]}
          >
            <AppText variant="label" align="center" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </TouchTarget>
        );
      })}
    </View>
  );
}

/** One scrolling line of chips that extends to the screen's edges. */
export function FilterChips<Value extends string>(props: ChoiceProps<Value>) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrollerContent}
    >
      <ChipGroup {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: { paddingHorizontal: SPACING.lg, borderRadius: RADII.round },
  scroller: { marginHorizontal: -SPACING.lg },
  scrollerContent: { paddingHorizontal: SPACING.lg },
});
