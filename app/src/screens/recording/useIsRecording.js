import { useRecordingStore } from '../../stores/AppContext.js';

/** Returns the id of the planned run that is open, or undefined. */
export function useRecordedSessionId() {
  return useRecordingStore((state) => state.openRun?.session?.id);
}

/** Returns true while the open run is that of `session`, and false if `session` is undefined. */
export function useIsRecording(session) {
  return useRecordedSessionId() === (session?.id ?? null);
}
