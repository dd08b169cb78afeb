import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on for as long as it is mounted. */
export function KeepAwake() {
  // Android rejects the release if the activity has already gone.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
