import { View } from 'react-native';

import { RADII, SPACING, type AccentName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { AppText } from './app-text';

export interface BadgeProps {
  label: string;
  accent: AccentName;
}

export function Badge({ label, accent }: BadgeProps) {
  const backgroundColor = useThemeColors()[`${accent}Tint`];
  return (
    <View
      style={{
        backgroundColor,
        borderRadius: RADII.round,
        paddingHorizontal: SPACING.sm,
        paddingVertical: 2,
      }}
    >
      <AppText variant="label" color={accent}>
        {label}
      </AppText>
    </View>
  );
}
