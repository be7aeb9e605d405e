import { DarkTheme, DefaultTheme, router, Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useApp, useAppState } from '@/api/app-provider';
import { startApp } from '@/api/startup';
import {
  type ColorScheme,
  ConfirmationProvider,
  NoticeHost,
  OverlayHost,
  PALETTES,
  ThemeView,
  useAppFonts,
} from '@/components/ui';

const NAVIGATION_THEMES = {
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: PALETTES.dark.background } },
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: PALETTES.light.background },
  },
};

function useIsStarted(): boolean {
  const app = useApp();
  const [result, setResult] = useState<{ error?: unknown }>();
  useEffect(() => {
    startApp(app).then(
      () => setResult({}),
      (error: unknown) => setResult({ error })
    );
  }, [app]);
  // Throwing during render reaches the error boundary, whose retry starts the app again.
  if (result?.error) throw result.error;
  return result !== undefined;
}

function useAppColorScheme(): ColorScheme {
  const appearance = useAppState((state) => state.settings.appearance);
  const { systemAppearance } = useApp().services;
  useEffect(() => {
    systemAppearance.applyAppearance(appearance);
  }, [systemAppearance, appearance]);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  return appearance === 'system' ? systemScheme : appearance;
}

function RootStack(): ReactNode {
  const draftPathname = useAppState((state) => state.formDraft?.pathname);
  useEffect(() => {
    void SplashScreen.hideAsync();
  }, []);
  useEffect(() => {
    if (draftPathname !== undefined) router.navigate(draftPathname);
  }, [draftPathname]);
  return <Stack screenOptions={{ headerShown: false }} />;
}

export function RootLayout(): ReactNode {
  const areFontsReady = useAppFonts();
  const isStarted = useIsStarted();
  const colorScheme = useAppColorScheme();
  if (!areFontsReady || !isStarted) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
          <ThemeView colorScheme={colorScheme} className="flex-1 bg-background">
            <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
            <ConfirmationProvider>
              <OverlayHost>
                <RootStack />
              </OverlayHost>
            </ConfirmationProvider>
            <NoticeHost />
          </ThemeView>
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
