import { adjustRestSec, createRestTimer } from '@kilomile/domain';
import { createStore } from 'zustand/vanilla';

/**
 * The running rest: `restTimer` is `{ sessionId, exerciseId, startedAt, restSec, endsAt }` or null.
 * A change shows at once, and is then saved so that it survives a restart.
 */
export function createRestTimerStore({ recordStore, syncStore }) {
  const { dispatchOperation, saveLocalValues } = syncStore.getState();
  let pendingSaveCount = 0;

  return createStore((set, get) => {
    // The rest ends with its workout, wherever that ends, and with the account.
    function loadStoredTimer() {
      if (pendingSaveCount > 0) return;
      const { records, localValues } = recordStore.getState();
      const isRunning = records.session[localValues.restTimer?.sessionId]?.state === 'inProgress';
      const restTimer = isRunning ? localValues.restTimer : null;
      if (localValues.restTimer && !isRunning) saveTimer(null);
      else if (restTimer !== get().restTimer) set({ restTimer });
    }

    async function saveTimer(restTimer) {
      pendingSaveCount += 1;
      set({ restTimer });
      const isSaved = await saveLocalValues({ restTimer });
      pendingSaveCount -= 1;
      if (isSaved) loadStoredTimer();
    }

    recordStore.subscribe(loadStoredTimer);

    return {
      restTimer: null,

      /** `fields` are `{ sessionId, exerciseId, startedAt, restSec }`. */
      startRest: (fields) => saveTimer(createRestTimer(fields)),

      async stopRest() {
        if (get().restTimer) await saveTimer(null);
      },

      /** Changes this rest by `stepCount` steps, and the rest time of its exercise from now on. */
      async adjustRest(stepCount) {
        const { restTimer, startRest } = get();
        if (!restTimer) return;
        const changes = { restSec: adjustRestSec(restTimer.restSec, stepCount) };
        await Promise.all([
          startRest({ ...restTimer, ...changes }),
          dispatchOperation('updateExercisePreference', {
            exerciseId: restTimer.exerciseId,
            changes,
          }),
        ]);
      },
    };
  });
}
