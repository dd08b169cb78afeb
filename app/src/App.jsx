import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { AppRoot } from './AppRoot.jsx';
import { ErrorBoundary } from './components/index.js';
import { AppContext } from './stores/AppContext.js';
import { createStores } from './stores/createStores.js';
import { ThemeProvider } from './theme/index.js';

preventAutoHideAsync();

/**
 * `services` holds one adapter for each device library and for the API; see `app/index.js`.
 * Without `stores`, each mount creates its own.
 */
export function App({ services, stores }) {
  const [context] = useState(() => ({ services, stores: stores ?? createStores(services) }));

  return (
    <AppContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <ThemeProvider>
              <StatusBar style="auto" />
              <ErrorBoundary onError={hideSplashScreen}>
                <AppRoot onReady={hideSplashScreen} />
              </ErrorBoundary>
            </ThemeProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}
