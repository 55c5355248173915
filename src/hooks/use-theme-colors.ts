import { use } from 'react';

import type { ColorTokens } from '@/constants/theme';
import { ThemeColorsContext } from '@/context/theme-colors';

export function useThemeColors(): ColorTokens {
  return use(ThemeColorsContext);
}
