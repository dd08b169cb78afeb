import { Piscina } from 'piscina';
import { HttpError } from '../http/errors.js';
import { createRateLimitError } from '../http/rateLimits.js';

const MAX_WAITING_FILE_COUNT = 20;
// Below the server's timeout for a silent connection.
const TASK_TIMEOUT_MS = 25_000;

/** Runs `parseHistoryFile` on worker threads, so that a large file delays no other request. */
export function createParserPool() {
  const pool = new Piscina({
    filename: new URL('./parserWorker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 60_000,
    resourceLimits: { maxOldGenerationSizeMb: 1024 },
    recordTiming: false,
  });

  async function runTask(task) {
    if (pool.queueSize >= MAX_WAITING_FILE_COUNT) throw createRateLimitError();
    try {
      return await pool.run(task, { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) });
    } catch (error) {
      if (error.name !== 'AbortError' && error.code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      throw new HttpError(503, 'import_timeout', 'That file took too long to read.', {
        cause: error,
      });
    }
  }

  return {
    async parseFile(bytes, options) {
      const { history, refusal } = await runTask({ bytes, options });
      if (history) return history;
      throw new HttpError(refusal.code === 'too_large' ? 413 : 400, refusal.code, refusal.message);
    },
    close: () => pool.destroy(),
  };
}
