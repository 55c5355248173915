import { DarkTheme, DefaultTheme, Stack, ThemeProvider, usePathname } from 'expo-router';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { startLifecycle } from '@/context/lifecycle';
import { useRuntime } from '@/context/runtime';
import { createTablesOverride, TablesOverrideContext } from '@/context/tables-override';
import { useThemeColors } from '@/hooks/use-theme-colors';

import { useNotificationTaps } from '../reminders/use-notification-taps';
import { TapGuard } from '../ui';
import { RenderErrorScreen } from './render-error-screen';

function NavigationTapGuard() {
  const pathname = usePathname();
  const closedSheetCount = useStore(useRuntime().overlays.state, (state) => state.closedSheetCount);
  return <TapGuard key={`${pathname}:${closedSheetCount}`} />;
}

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
      <NavigationTapGuard />
    </ThemeProvider>
  );
}
