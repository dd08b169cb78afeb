import { PROFILE_ID, createWorkoutAchievement, listWorkoutRecords } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useDispatchOperation } from '../../hooks/useDispatchOperation.js';
import { useServices, useStores } from '../../stores/AppContext.js';
import { selectWorkout } from './selectWorkout.js';

/** `histories` come from `useWorkoutHistories`. */
export function selectAchievement(workout, records, histories) {
  const athlete = { profile: records.profile[PROFILE_ID], customExercises: records.customExercise };
  const earlierSets = Object.values(histories).flatMap((history) => history.earlierSets);
  const newRecords = listWorkoutRecords(workout.setLogs, { earlierSets, ...athlete });
  return createWorkoutAchievement({ ...workout, ...athlete, records: newRecords });
}

/** Returns `finishWorkout({ effort, date })`, which also corrects both for a finished `session`. */
export function useFinishWorkout(session, histories) {
  const navigation = useNavigation();
  const { clock } = useServices();
  const { recordStore } = useStores();
  const dispatchOperation = useDispatchOperation();
  const sessionId = session.id;
  const getWorkout = () => selectWorkout(recordStore.getState().records, sessionId);

  return async function finishWorkout({ effort, date }) {
    // Without the parameter, the tab would move on to the next workout and skip the summary.
    navigation.setParams({ sessionId });
    const finishedAt = clock.getNow().toISOString();
    const payload = { session, date, effort, finishedAt };
    if (effort !== null && !(await dispatchOperation('finishWorkout', payload))) return;

    if (getWorkout().session.date !== date) {
      const setLogIds = getWorkout().setLogs.map((setLog) => setLog.id);
      await dispatchOperation('changeWorkoutDate', { sessionId, date, setLogIds });
    }
    if (session.state === 'done') return;
    const achievement = selectAchievement(getWorkout(), recordStore.getState().records, histories);
    navigation.navigate('Celebration', { achievement });
  };
}
