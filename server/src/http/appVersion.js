import { HttpError } from './errors.js';

/** The oldest app that can show and store what this server sends. */
const MIN_APP_VERSION = '2.0.0';

// An athlete who cannot update can still ask for help, sign out, take their data or delete it.
const UNVERSIONED_PATHS = /^\/(support|auth\/sign-out|account)\b/;

/** A Fastify hook. A request without a version is served as current. */
export async function requireCurrentApp({ headers, url }) {
  const version = headers['x-app-version'];
  if (!version || UNVERSIONED_PATHS.test(url)) return;
  if (version.localeCompare(MIN_APP_VERSION, 'en', { numeric: true }) < 0)
    throw new HttpError(426, 'upgrade_required', 'Update Kilomile to continue.');
}
