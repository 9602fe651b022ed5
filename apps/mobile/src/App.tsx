import andikaRegular from '@expo-google-fonts/andika/Andika_400Regular.ttf';
import andikaBold from '@expo-google-fonts/andika/Andika_700Bold.ttf';
import { useFonts } from 'expo-font';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import * as SystemUI from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';
import { AppState, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { KAITI_FONT_ASSET } from '../assets/generated';
import { CrashBoundary } from './components/CrashBoundary';
import { ResetNotice } from './components/ResetNotice';
import { ToastHost } from './components/ToastHost';
import { LocaleContext, resolveLocale } from './locales/LocaleContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/createServices';
import { ServicesContext, useServices, useUserState } from './services/ServicesContext';
import { LARGE_CONTENT_SCALE } from './theme/metrics';
import { DARK_PALETTE, LIGHT_PALETTE } from './theme/palettes';
import { type Theme, ThemeContext } from './theme/ThemeContext';
import { FONT_FAMILIES } from './theme/typography';

const FONT_ASSETS = {
  [FONT_FAMILIES.kaiti]: KAITI_FONT_ASSET,
  [FONT_FAMILIES.pinyin]: andikaRegular,
  [FONT_FAMILIES.pinyinBold]: andikaBold,
};

function useThemeFromSettings(): Theme {
  const themeSetting = useUserState((state) => state.settings.theme);
  const isLarge = useUserState((state) => state.settings.charSize === 'large');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  return useMemo(
    () => ({
      scheme,
      colors: scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE,
      contentScale: isLarge ? LARGE_CONTENT_SCALE : 1,
    }),
    [scheme, isLarge],
  );
}

/** Renders nothing, and so keeps the splash screen up, until the fonts and the stored settings have loaded. */
function ThemedApp(): ReactNode {
  const { device } = useServices();
  const theme = useThemeFromSettings();
  const locale = useUserState((state) => resolveLocale(state.settings.language, device.languageCode));
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // A full disk fails the font copy too, and the screen that says so must still appear.
  const isReady = useUserState((state) => state.isLoaded) && (areFontsLoaded || fontError !== null);
  const barStyle = theme.scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => void SystemUI.setBackgroundColorAsync(theme.colors.background), [theme.colors]);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <ThemeContext value={theme}>
      <LocaleContext value={locale}>
        <StatusBar style={barStyle} />
        <NavigationBar style={barStyle} />
        <CrashBoundary>
          <RootNavigator />
          <ToastHost />
          <ResetNotice />
        </CrashBoundary>
      </LocaleContext>
    </ThemeContext>
  );
}

export function App({ services }: { services: Services }): ReactElement {
  useEffect(() => {
    void services.userStore.synchronize();
    void services.contentStore.load();
    // Retries a failed read or write, for example when the user returns from freeing up space.
    const subscription = AppState.addEventListener('change', () => void services.userStore.synchronize());
    return () => subscription.remove();
  }, [services]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <ThemedApp />
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
