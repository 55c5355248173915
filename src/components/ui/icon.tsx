import Ionicons from '@expo/vector-icons/Ionicons';
import { Text, View } from 'react-native';

import type { AccentName, ColorName } from '@/constants/theme';
import { useThemeColors } from '@/hooks/use-theme-colors';

export type GlyphName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  color = 'secondary',
  size = 20,
}: {
  name: GlyphName;
  color?: ColorName;
  size?: number;
}) {
  // AppShell has loaded the font, so the library's component, which checks that per icon, is not needed.
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={{
        fontFamily: Ionicons.getFontFamily(),
        fontSize: size,
        color: useThemeColors()[color],
      }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  );
}

export function IconTile({
  name,
  accent = 'primary',
  size = 40,
}: {
  name: GlyphName;
  accent?: AccentName;
  size?: number;
}) {
  const backgroundColor = useThemeColors()[`${accent}Tint`];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={accent} size={size / 2} />
    </View>
  );
}
