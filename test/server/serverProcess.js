import { fork } from 'node:child_process';
import { once } from 'node:events';
import { NOW } from '../factories/athletes.js';

const SERVER_MAIN = new URL('serverProcessMain.js', import.meta.url);

/** Runs the real server on fakes in a process of its own, on a free loopback port. */
export async function startServerProcess({ databaseUrl, now = NOW, mainModule = SERVER_MAIN }) {
  const child = fork(mainModule, {
    env: { ...process.env, DATABASE_URL: databaseUrl, NOW: now, PGAPPNAME: 'server-process' },
    execArgv: [],
  });
  const [url] = await once(child, 'message');

  return {
    url,
    killProcess: () => child.kill('SIGKILL'),
    postJson: (path, body, token) =>
      fetch(`${url}${path}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
        body: JSON.stringify(body),
      }),
  };
}
