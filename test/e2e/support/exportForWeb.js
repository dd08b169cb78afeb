import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

export const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev', import.meta.url));

/** Bundles the Expo project in `projectDirectory` for the browser, into its `dist`. */
export function exportForWeb(projectDirectory, { isMinified }) {
  // Metro's default is a single worker on two cores.
  const options = ['--platform', 'web', '--max-workers', availableParallelism()];
  if (!isMinified) options.push('--no-minify');

  execSync(`npx expo export ${options.join(' ')}`, {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
