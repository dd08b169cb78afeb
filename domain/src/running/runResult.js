import { getSessionTitle } from '../training/sessionText.js';
import { SEC_PER_MIN, formatDuration, formatPaceWithUnit } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { calculatePlannedPace, listRunStats } from './runStats.js';

const DISTANCE_TOLERANCE = 0.1;
// Half the width of Zone 2, so an easy run anywhere in its zone is on target.
const PACE_TOLERANCE = 0.06;

const VERDICTS = {
  onTarget: { title: 'On target', message: 'Just as planned.' },
  faster: { title: 'Faster than planned', message: 'Strong running. Keep the next one easy.' },
  slower: { title: 'Slower than planned', message: 'Some days are like that. It still counts.' },
  longer: { title: 'Further than planned', message: 'Give your legs a little extra rest.' },
  shorter: { title: 'Shorter than planned', message: 'A short run beats a missed one.' },
};

export function hasRunResult(session) {
  return session.kind === 'run' && session.runTarget.actualKm !== null;
}

/** Returns seconds per km, or null unless `actualKm` and `actualSec` are both positive numbers. */
export function calculateActualPace({ actualKm, actualSec }) {
  return actualKm > 0 && actualSec > 0 ? actualSec / actualKm : null;
}

function getVerdict(runTarget) {
  const distanceChange = runTarget.actualKm / runTarget.distanceKm - 1;
  const paceChange = calculateActualPace(runTarget) / calculatePlannedPace(runTarget) - 1;
  if (distanceChange < -DISTANCE_TOLERANCE) return 'shorter';
  if (distanceChange > DISTANCE_TOLERANCE) return 'longer';
  if (paceChange < -PACE_TOLERANCE) return 'faster';
  return paceChange > PACE_TOLERANCE ? 'slower' : 'onTarget';
}

/**
 * Returns `{ verdict, title, message, measures }` for a logged run of the plan, and null for an
 * unplanned one. A measure's `ratio` is 1 on target, and higher for further, longer or faster.
 */
export function compareRunResult({ weekId, runTarget }, { distanceUnit }) {
  if (weekId === null) return null;

  const { actualKm, actualSec, distanceKm } = runTarget;
  const plannedSec = runTarget.durationMin * SEC_PER_MIN;
  const actualPace = calculateActualPace(runTarget);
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
  const verdict = getVerdict(runTarget);
  return { verdict, ...VERDICTS[verdict], measures };
}

/** Describes a logged run for the celebration and the share card. */
export function createRunAchievement(session, units) {
  const comparison = compareRunResult(session, units);
  return {
    kind: 'run',
    title: session.focus === 'race' ? 'Race complete' : 'Run complete',
    subtitle: getSessionTitle(session),
    date: session.date,
    stats: listRunStats(session, units),
    highlights: comparison?.verdict === 'onTarget' ? [comparison.title] : [],
  };
}
