import { createContext } from 'react';

import { LIGHT_COLORS } from '@/constants/theme';

/** A context, so that each text element does not hold its own color-scheme subscription. */
export const ThemeColorsContext = createContext(LIGHT_COLORS);
