import { getSessionTitle } from '../sessions/sessionText.js';
import { SEC_PER_MIN, formatDuration, formatPaceWithUnit } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { calculateRunPace } from './runLog.js';
import { calculatePlannedPace, listRunLogStats } from './runStats.js';

const DISTANCE_TOLERANCE = 0.1;
// Half the width of Zone 2, so an easy run anywhere in its zone is on target.
const PACE_TOLERANCE = 0.06;

const OUTCOME_TEXTS = {
  onTarget: { title: 'On target', message: 'Just as planned.' },
  faster: { title: 'Faster than planned', message: 'Strong running. Keep the next one easy.' },
  slower: { title: 'Slower than planned', message: 'Some days are like that. It still counts.' },
  longer: { title: 'Further than planned', message: 'Give your legs a little extra rest.' },
  shorter: { title: 'Shorter than planned', message: 'A short run beats a missed one.' },
};

const COMPLETION_TITLES = { run: 'Run complete', race: 'Race complete', walk: 'Walk complete' };

/** Returns 'run', 'walk', 'ride' or 'race', for labels such as "Start run". */
export function getRunNoun({ workoutType }) {
  return ['walk', 'ride', 'race'].includes(workoutType) ? workoutType : 'run';
}

function getOutcome(runLog, runTarget) {
  const distanceChange = runLog.distanceKm / runTarget.distanceKm - 1;
  const paceChange = calculateRunPace(runLog) / calculatePlannedPace(runTarget) - 1;
  if (distanceChange < -DISTANCE_TOLERANCE) return 'shorter';
  if (distanceChange > DISTANCE_TOLERANCE) return 'longer';
  if (paceChange < -PACE_TOLERANCE) return 'faster';
  return paceChange > PACE_TOLERANCE ? 'slower' : 'onTarget';
}

/**
 * Returns `{ outcome, title, message, measures }` for a logged run of the plan, and null for an
 * unplanned one. A measure's `ratio` is 1 on target, and higher for further, longer or faster.
 */
export function compareRunResult({ session, runLog }, { distanceUnit }) {
  if (!session?.weekId || !session.runTarget.distanceKm) return null;

  const { runTarget } = session;
  const { distanceKm } = runTarget;
  const { distanceKm: actualKm, durationSec: actualSec } = runLog;
  const plannedSec = runTarget.durationMin * SEC_PER_MIN;
  const actualPace = calculateRunPace(runLog);
  const plannedPace = calculatePlannedPace(runTarget);
  const measures = [
    {
      label: 'Distance',
      actual: formatDistance(actualKm, distanceUnit),
      target: formatDistance(distanceKm, distanceUnit),
      ratio: actualKm / distanceKm,
    },
    {
      label: 'Time',
      actual: formatDuration(actualSec),
      target: formatDuration(plannedSec),
      ratio: actualSec / plannedSec,
    },
    {
      label: 'Pace',
      actual: formatPaceWithUnit(actualPace, distanceUnit),
      target: formatPaceWithUnit(plannedPace, distanceUnit),
      ratio: plannedPace / actualPace,
    },
  ];
  const outcome = getOutcome(runLog, runTarget);
  return { outcome, ...OUTCOME_TEXTS[outcome], measures };
}

/** Describes a logged run for the celebration and the share card. */
export function createRunAchievement({ session, runLog }, units) {
  const comparison = compareRunResult({ session, runLog }, units);
  return {
    kind: 'run',
    title: COMPLETION_TITLES[getRunNoun(runLog)],
    subtitle: getSessionTitle(runLog),
    date: runLog.date,
    stats: listRunLogStats(runLog, units),
    highlights: comparison?.outcome === 'onTarget' ? [comparison.title] : [],
    routeId: runLog.recording?.routeId,
  };
}
