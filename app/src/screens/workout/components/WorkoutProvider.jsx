import { useState } from 'react';
import { useServices, useStores } from '../../../stores/AppContext.js';
import { WorkoutContext } from '../WorkoutContext.js';
import { createSetActions } from '../setActions.js';
import { loadDrafts, saveDrafts } from '../storedDrafts.js';
import { createWorkoutStore } from '../workoutStore.js';

/** Give it `sessionId` as its key too. */
export function WorkoutProvider({ sessionId, children }) {
  const services = useServices();
  const stores = useStores();
  const [workout] = useState(() => {
    const workoutStore = createWorkoutStore(loadDrafts(stores, sessionId));
    workoutStore.subscribe(({ draftsBySlotKey }, previousState) => {
      if (draftsBySlotKey !== previousState.draftsBySlotKey)
        saveDrafts(stores, sessionId, draftsBySlotKey);
    });
    const setActions = createSetActions({ sessionId, workoutStore, services, stores });
    return { sessionId, workoutStore, setActions };
  });

  return <WorkoutContext value={workout}>{children}</WorkoutContext>;
}
