import { useLocalValue } from '../../hooks/useLocalValue.js';
import { useHealthStore } from '../../stores/AppContext.js';

/** Returns 'unavailable', 'notInstalled', 'off', 'revoked', 'failed', 'backfilling' or 'connected'. */
export function useHealthStatus() {
  const [connection] = useLocalValue('healthConnection');
  const access = useHealthStore((state) => state.access);
  const hasFailed = useHealthStore((state) => state.readError !== null);

  if (access === 'unavailable' || access === 'notInstalled') return access;
  if (!connection) return 'off';
  if (access === 'denied') return 'revoked';
  if (hasFailed) return 'failed';
  return connection.readAt ? 'connected' : 'backfilling';
}
