import { createContext, use } from 'react';

import { LIGHT_COLORS, type ColorTokens } from '@/constants/theme';

/** A context, so that each text element does not hold its own color-scheme subscription. */
export const ThemeColorsContext = createContext(LIGHT_COLORS);

export function useThemeColors(): ColorTokens {
  return use(ThemeColorsContext);
}
