const STRONG = {
  title: 'Strong',
  icon: 'barbell',
  color: 'lift',
  directions: 'Profile › Settings › Export Workouts',
};

const HEVY = {
  title: 'Hevy',
  icon: 'barbell',
  color: 'assistant',
  directions: 'Profile › Settings › Export & Import Data › Export Workouts',
};

const STRAVA = {
  title: 'Strava',
  icon: 'footsteps',
  color: 'run',
  directions:
    'On strava.com: Settings › My Account › Download your account. Unzip it and choose activities.csv',
};

const WATCH = {
  title: 'Your watch',
  icon: 'watch',
  color: 'success',
  directions: 'Open an activity in your watch’s app or website, and export it as FIT, GPX or TCX',
};

export const IMPORT_SOURCES = [STRONG, HEVY, STRAVA, WATCH];

/** `source` is that of a preview or an import record. */
export function getImportSource(source) {
  return { strong: STRONG, hevy: HEVY, strava: STRAVA }[source] ?? WATCH;
}
