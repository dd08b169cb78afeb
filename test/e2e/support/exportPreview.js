import { execSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const DEV_DIRECTORY = fileURLToPath(new URL('../../../dev', import.meta.url));
export const PREVIEW_DIRECTORY = `${DEV_DIRECTORY}/dist`;

/** Bundles the dev entry point for the browser. */
export default function exportPreview() {
  execSync('npx expo export --platform web', {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}
