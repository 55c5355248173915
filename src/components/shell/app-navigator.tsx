import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { startLifecycle } from '@/context/lifecycle';
import { useRuntime } from '@/context/runtime';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { useNotificationTaps } from '../reminders/use-notification-taps';
import { RenderErrorScreen } from './render-error-screen';
import { renderScreenScope } from './screen-scope';

export function AppNavigator() {
  const runtime = useRuntime();
  const colors = useThemeColors();
  const colorScheme = useColorScheme();
  useEffect(() => startLifecycle(runtime), [runtime]);
  useNotificationTaps();

  return (
    <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack
        screenLayout={renderScreenScope}
        unstable_screenErrorBoundary={RenderErrorScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
    </ThemeProvider>
  );
}
