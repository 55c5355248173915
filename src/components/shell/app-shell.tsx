import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DARK_COLORS, LIGHT_COLORS } from '@/constants/theme';
import { useRuntime } from '@/context/runtime';
import { ThemeColorsContext } from '@/context/theme-colors';

import { RecoveryScreen } from '../backup/recovery-screen';
import { TapGuard } from '../ui';
import { DialogHost } from './dialog-host';
import { ToastHost } from './toast-host';

/** Loads fonts, hosts overlays, and replaces the navigator while the records need recovery. */
export function AppShell({ children }: PropsWithChildren) {
  const recoveryReason = useStore(useRuntime().records.state, (state) => state.recoveryReason);
  const colorScheme = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Figtree_700Bold,
    ...Ionicons.font,
  });
  // After a font error the system font is used.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <ThemeColorsContext value={colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS}>
          <StatusBar style="auto" />
          {recoveryReason ? <RecoveryScreen reason={recoveryReason} /> : children}
          <ToastHost />
          <TapGuard />
          <DialogHost />
        </ThemeColorsContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
