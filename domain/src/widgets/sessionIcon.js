import { isRide } from '../recording/openRun.js';

/** Returns 'lift', 'run' or 'ride'. A null `session` is a free run. */
export function getSessionIcon(session) {
  return isRide(session) ? 'ride' : (session?.kind ?? 'run');
}
