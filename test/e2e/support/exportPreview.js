import { execSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';

const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev', import.meta.url));
export const PREVIEW_DIRECTORY = `${DEV_DIRECTORY}/dist`;

/** Bundles the dev entry point for the browser. */
export default function exportPreview({ isMinified = true } = {}) {
  // Metro's default is a single worker on two cores.
  const options = ['--platform', 'web', '--max-workers', availableParallelism()];
  if (!isMinified) options.push('--no-minify');

  execSync(`npx expo export ${options.join(' ')}`, {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
