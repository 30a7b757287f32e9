import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { type ReactElement, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ErrorBoundary } from '@/components';
import { AppContext, type AppContextValue } from '@/hooks';
import { RootNavigator } from '@/navigation/RootNavigator';
import { FONT_ASSETS, ThemeContext, THEMES } from '@/theme';

interface AppProps extends AppContextValue {
  /** Called once the fonts and the stored data are loaded. */
  onReady?: () => void;
}

/** The entry point provides the services, the store and the safe-area insets. */
export function App({ services, store, onReady }: AppProps): ReactElement | null {
  const context = useMemo(() => ({ services, store }), [services, store]);
  const [hasFonts, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isLaunched = useStore(store.state, (state) => state.isLaunched);
  const themeMode = useStore(store.state, (state) => state.settings.themeMode);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const isReady = isLaunched && (hasFonts || fontError !== null);

  useEffect(() => store.actions.startForegroundUpdates(), [store]);
  useEffect(() => services.systemSettings.setThemeMode(themeMode), [services, themeMode]);
  useEffect(() => {
    if (isReady) onReady?.();
  }, [isReady, onReady]);

  if (!isReady) return null;

  return (
    <AppContext value={context}>
      <ThemeContext value={THEMES[themeMode === 'auto' ? systemScheme : themeMode]}>
        <GestureHandlerRootView>
          <ErrorBoundary onReset={() => store.actions.setSelectedDate(null)}>
            <RootNavigator />
          </ErrorBoundary>
        </GestureHandlerRootView>
      </ThemeContext>
    </AppContext>
  );
}
