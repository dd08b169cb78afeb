import { useRestTimerStore } from '../../../stores/AppContext.js';
import { RestCountdown } from './RestCountdown.jsx';

/** Shows the running rest above the tabs. */
export function RestTimerBar() {
  const restTimer = useRestTimerStore((state) => state.restTimer);
  return restTimer && <RestCountdown restTimer={restTimer} />;
}
