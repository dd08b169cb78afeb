import pTimeout from 'p-timeout';
import { createDatabaseUnavailableError, logError } from '../http/errors.js';

// Includes the wait for a connection.
const HEALTH_TIMEOUT_MS = 2000;

export function registerHealthRoutes(server, { pool }) {
  // The level keeps a load balancer's probes out of the log, so a failure goes to the server's.
  server.get('/health', { config: { isPublic: true }, logLevel: 'silent' }, async () => {
    try {
      await pTimeout(pool.query('SELECT 1'), { milliseconds: HEALTH_TIMEOUT_MS });
    } catch (error) {
      logError(server.log, error, 'health check failed');
      throw createDatabaseUnavailableError();
    }
    return { status: 'ok' };
  });
}
