import { useNavigation } from '@react-navigation/native';

/** Returns `openSession(session)`, which shows it on the Workout or the Run tab. */
export function useOpenSession() {
  const navigation = useNavigation();

  return function openSession({ id, kind }) {
    navigation.popTo('Tabs', {
      screen: kind === 'lift' ? 'Workout' : 'Run',
      params: { sessionId: id },
    });
  };
}
