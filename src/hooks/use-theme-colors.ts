import { useColorScheme } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type ColorTokens } from '@/constants/theme';

export function useThemeColors(): ColorTokens {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
