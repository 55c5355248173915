import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { CONTENT_FRAME, RADII, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText, Icon, TouchTarget } from '../ui';

export const TABS = [
  { name: 'index', label: 'Dashboard', icon: 'stats-chart' },
  { name: 'recipes', label: 'Recipes', icon: 'book' },
  { name: 'batches', label: 'Batches', icon: 'flame' },
  { name: 'inventory', label: 'Inventory', icon: 'cube' },
  { name: 'more', label: 'More', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const colors = useThemeColors();
  return (
    <View
      style={[
        styles.bar,
        { backgroundColor: colors.card, borderColor: colors.border, paddingBottom: insets.bottom },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === name;
          const color = isSelected ? 'primary' : 'secondary';
          return (
            <TouchTarget
              key={name}
              role="tab"
              isRepeatable
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && { backgroundColor: colors.primary }]} />
              <Icon name={isSelected ? icon : `${icon}-outline`} color={color} size={22} />
              <AppText
                variant="label"
                color={color}
                maxFontSizeMultiplier={1.15}
                style={styles.label}
              >
                {label}
              </AppText>
            </TouchTarget>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...CONTENT_FRAME, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', paddingBottom: SPACING.sm },
  indicator: { width: 28, height: 3, marginBottom: 6, borderRadius: RADII.round },
  label: { fontSize: 11 },
});
