const ACCESS_PROBLEMS = {
  denied: {
    title: 'Kilomile can’t use your location',
    advice: 'Allow it in Settings, while using the app, to measure distance and pace.',
  },
  approximate: {
    title: 'Your location is only approximate',
    advice: 'That’s too rough to measure a run. Turn on Precise Location in Settings.',
  },
  off: {
    title: 'Location is switched off',
    advice: 'Turn it on in your phone’s Settings to measure distance and pace.',
  },
};

const INTERRUPTION = {
  icon: 'shield-checkmark',
  color: 'success',
  title: 'Your run is safe',
  message: 'Recording was interrupted. Resume the run, or finish it as it stands.',
};

const LOST_SIGNAL = {
  icon: 'navigate',
  color: 'run',
  title: 'No GPS signal',
  message: 'Keep going. The clock is still running, and the distance catches up.',
};

/** Returns `{ icon, color, title, message, hasSettings }` for what stops the measuring, or null. */
export function findRunProblem({ openRun, status, isInterrupted, locationAccess }) {
  if (isInterrupted) return INTERRUPTION;
  if (!openRun.usesLocation) return null;

  const accessProblem = ACCESS_PROBLEMS[locationAccess];
  if (!accessProblem)
    return status.phase === 'running' && status.signal === 'lost' ? LOST_SIGNAL : null;
  return {
    icon: 'location',
    color: 'run',
    title: accessProblem.title,
    message: `${accessProblem.advice} Or go by time, and add the distance at the end.`,
    hasSettings: true,
  };
}
