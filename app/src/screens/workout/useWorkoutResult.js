import { createWorkoutAchievement, listWorkoutRecords } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useServices } from '../../stores/AppContext.js';
import { useEarlierBestSets } from '../../stores/useExerciseHistory.js';

/** Returns the new `records` of `session`, and the action that finishes it. */
export function useWorkoutResult(session, setLogs) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const dispatchOperation = useDispatchOperation();
  const profile = useProfile();
  const { weightUnit } = profile;
  const records = listWorkoutRecords(setLogs, {
    earlierSets: useEarlierBestSets(session),
    profile,
  });

  /** Finishes the workout, or corrects the effort of a finished one. */
  async function saveEffort(effort) {
    const finishedAt = clock.getNow().toISOString();
    // Without the parameter, the tab would move on to the next workout and skip the summary.
    navigation.setParams({ sessionId: session.id });
    const payload = { session, date: clock.getToday(), effort, finishedAt };
    const isSaved = await dispatchOperation('finishWorkout', payload);
    if (isSaved && session.state !== 'done') {
      const result = { session: { ...session, finishedAt }, setLogs, records, weightUnit };
      navigation.navigate('Celebration', { achievement: createWorkoutAchievement(result) });
    }
  }

  return { records, saveEffort };
}
