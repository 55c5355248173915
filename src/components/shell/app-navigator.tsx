import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { startLifecycle } from '@/context/lifecycle';
import { useRuntime } from '@/context/runtime';
import { createTablesOverride, TablesOverrideContext } from '@/context/tables-override';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { useNotificationTaps } from '../reminders/use-notification-taps';
import { RenderErrorScreen } from './render-error-screen';

function ScreenScope({ children }: PropsWithChildren) {
  const [override] = useState(createTablesOverride);
  return <TablesOverrideContext value={override}>{children}</TablesOverrideContext>;
}

export function AppNavigator() {
  const runtime = useRuntime();
  const colors = useThemeColors();
  const colorScheme = useColorScheme();
  useEffect(() => startLifecycle(runtime), [runtime]);
  useNotificationTaps();

  return (
    <ThemeProvider value={colorScheme === 'dark' ? DarkTheme : DefaultTheme}>
      <Stack
        screenLayout={({ children }) => <ScreenScope>{children}</ScreenScope>}
        unstable_screenErrorBoundary={RenderErrorScreen}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}
      />
    </ThemeProvider>
  );
}
