import { useRecordingStore } from '../../stores/AppContext.js';

/** Returns true while the open run is that of `session`, and false if `session` is undefined. */
export function useIsRecording(session) {
  return useRecordingStore(
    ({ openRun }) => Boolean(session) && openRun?.session?.id === session.id,
  );
}
