import { useNavigation } from '@react-navigation/native';

/** Returns `openLoggedSession({ sessionId, date })`, which shows a workout or run of any age above this screen. */
export function useOpenLoggedSession() {
  const navigation = useNavigation();
  return ({ sessionId, date }) => navigation.navigate('LoggedSession', { sessionId, date });
}
