import { View } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

/** Illustrates a `ratio` from 0 to 1 that adjacent text also states. */
export function RatioBar({ ratio }: { ratio: number }) {
  const colors = useThemeColors();
  const shape = { height: SPACING.xs, borderRadius: RADII.round };
  return (
    <View aria-hidden style={[shape, { backgroundColor: colors.secondaryTint }]}>
      <View
        style={[
          shape,
          {
            width: `${Math.min(Math.max(ratio || 0, 0), 1) * 100}%`,
            backgroundColor: colors.primary,
          },
        ]}
      />
    </View>
  );
}
