import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../server/src/main.js', import.meta.url));

/** Runs the production entry point on a free loopback port. Rejects with its output if it exits. */
export async function startProductionServer(environment) {
  const child = spawn(process.execPath, [MAIN_PATH], {
    env: { ...environment, HOST: '127.0.0.1', PORT: '0' },
  });
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  let output = '';

  const url = await new Promise((resolve, reject) => {
    function appendOutput(chunk) {
      output += chunk;
      const match = output.match(/listening at (http:[^"]+)"/);
      if (match) resolve(match[1]);
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    exitCodePromise.then((exitCode) => reject(new Error(`exit code ${exitCode}: ${output}`)));
  });

  return {
    getOutput: () => output,

    async sendRequest(method, path, { token = '', body } = {}) {
      const headers = {
        authorization: `Bearer ${token}`,
        ...(body && { 'content-type': 'application/json' }),
      };
      const response = await fetch(url + path, { method, headers, body: JSON.stringify(body) });
      return {
        status: response.status,
        requestId: response.headers.get('x-request-id'),
        body: await response.json(),
      };
    },

    /** Sends SIGTERM, and resolves to the exit code. */
    stopServer() {
      child.kill('SIGTERM');
      return exitCodePromise;
    },
  };
}
