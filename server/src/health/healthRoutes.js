import { HttpError } from '../http/errors.js';

export function registerHealthRoutes(server, { pool }) {
  // The level keeps a load balancer's probes out of the log.
  server.get('/health', { config: { isPublic: true }, logLevel: 'silent' }, async () => {
    try {
      await pool.query('SELECT 1');
    } catch (cause) {
      throw new HttpError(503, 'database_unavailable', 'The database is unavailable.', { cause });
    }
    return { status: 'ok' };
  });
}
