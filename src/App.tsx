import { useEffect } from 'react';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { MarkdownProvider } from './components/richText/MarkdownProvider';
import { ToastHost } from './components/ui/ToastHost';
import { useAppStartup } from './hooks/useAppStartup';
import { useSetting } from './hooks/useSettings';
import { LanguageProvider } from './i18n/LanguageProvider';
import type { AppServices } from './lib/services/appServices';
import { SessionNavigator } from './navigation/SessionNavigator';
import { AppContext, useServices } from './store/appContext';
import { FONT_ASSETS } from './theme/fontAssets';
import { ThemeProvider } from './theme/ThemeProvider';

void preventAutoHideAsync();

type Props = { services: AppServices };

function AppContent() {
  const { setNativeColorScheme } = useServices();
  const theme = useSetting('theme');

  useEffect(() => {
    setNativeColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [setNativeColorScheme, theme]);

  return (
    <LanguageProvider preference={useSetting('language')}>
      <ThemeProvider preference={theme}>
        <MarkdownProvider>
          <SessionNavigator />
        </MarkdownProvider>
        <ToastHost />
      </ThemeProvider>
    </LanguageProvider>
  );
}

/** Keeps the splash screen until the fonts and the stored session are loaded. */
function AppLoader({ services }: Props) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const context = useAppStartup(services);
  const isReady = context !== null && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppContext value={context}>
      <AppContent />
    </AppContext>
  );
}

export function App({ services }: Props) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary onError={hideSplashScreen}>
          <AppLoader services={services} />
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
