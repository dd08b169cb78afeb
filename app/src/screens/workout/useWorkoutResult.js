import { createWorkoutAchievement, listWorkoutRecords } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';
import { useEarlierBestSets } from '../../stores/useExerciseHistory.js';

/** Returns the new `records` of `session`, and the actions that finish and share it. */
export function useWorkoutResult(session, setLogs) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const dispatchOperation = useDispatchOperation();
  const { weightUnit } = useProfile();
  const records = listWorkoutRecords(setLogs, useEarlierBestSets(session));

  function createAchievement(finishedAt) {
    const finishedSession = { ...session, finishedAt };
    return createWorkoutAchievement({ session: finishedSession, setLogs, records, weightUnit });
  }

  /** Finishes the workout, or corrects the effort of a finished one. */
  async function saveEffort(effort) {
    const finishedAt = clock.getNow().toISOString();
    // Without the parameter, the tab would move on to the next workout and skip the summary.
    navigation.setParams({ sessionId: session.id });
    const payload = { session, date: clock.getToday(), effort, finishedAt };
    const isSaved = await dispatchOperation('finishWorkout', payload);
    if (isSaved && session.state !== 'done') {
      navigation.navigate('Celebration', { achievement: createAchievement(finishedAt) });
    }
  }

  function shareWorkout() {
    navigation.navigate('ShareCard', { achievement: createAchievement(session.finishedAt) });
  }

  return { records, saveEffort, shareWorkout };
}
