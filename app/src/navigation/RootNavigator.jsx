import { PROFILE_ID } from '@kilomile/domain';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { RootErrorSheet } from '../components/index.js';
import { useAuthStore, useRecordStore } from '../stores/AppContext.js';
import { useTheme } from '../theme/index.js';
import { RootToastHost } from './RootToastHost.jsx';
import { ROUTES_BY_PHASE } from './routes.js';

const Stack = createNativeStackNavigator();

function usePhase() {
  const isSignedIn = useAuthStore((state) => state.credentials !== null);
  const hasDownloaded = useRecordStore((state) => state.localValues.hasDownloaded);
  if (!isSignedIn) return 'signedOut';
  return hasDownloaded ? 'ready' : 'downloading';
}

function renderStackLayout({ state, children }) {
  return (
    <>
      {children}
      <RootToastHost stackIndex={state.index} />
    </>
  );
}

export function RootNavigator({ onReady }) {
  const { colors, isDark } = useTheme();
  const phase = usePhase();
  const needsIntake = useRecordStore(
    (state) => phase === 'ready' && !state.records.profile[PROFILE_ID],
  );
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  // The key gives each phase a new history, so Back never returns to the previous phase.
  return (
    <NavigationContainer key={phase} theme={theme} onReady={onReady}>
      <Stack.Navigator
        initialRouteName={needsIntake ? 'Intake' : undefined}
        layout={renderStackLayout}
        screenOptions={{ headerShown: false }}
      >
        {ROUTES_BY_PHASE[phase].map((route) => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
      <RootErrorSheet />
    </NavigationContainer>
  );
}
