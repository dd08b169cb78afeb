import { sumBy } from '../collections/collections.js';
import { comparePace } from '../recording/runStatus.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { isRace } from '../sessions/sessionTypes.js';
import { SEC_PER_MIN, formatDuration, formatPaceWithUnit } from '../units/durations.js';
import { formatDistance } from '../units/units.js';
import { PLANNED_PACE_TOLERANCE } from './paceCalibration.js';
import { calculateRunPace } from './runLog.js';
import { calculatePlannedPace, listRunLogStats } from './runStats.js';

const MAX_RECORD_COUNT = 2;
const DISTANCE_TOLERANCE = 0.1;
// Half the width of Zone 2, so an easy run anywhere in its zone is on target.
const PACE_TOLERANCE = 0.06;

const OUTCOME_TEXTS = {
  onTarget: { title: 'On target', message: 'Just as planned.' },
  faster: { title: 'Faster than planned', message: 'Strong work. Keep the next one easy.' },
  slower: { title: 'Slower than planned', message: 'Some days are like that. It still counts.' },
  longer: { title: 'Farther than planned', message: 'Give your legs a little extra rest.' },
  shorter: { title: 'Shorter than planned', message: 'A short one beats a missed one.' },
};

const LABELS_BY_NOUN = { run: 'Run', race: 'Race', walk: 'Walk' };

/** Returns 'run', 'walk', 'ride' or 'race', for labels such as "Start run". */
export function getRunNoun({ workoutType }) {
  return ['walk', 'ride', 'race'].includes(workoutType) ? workoutType : 'run';
}

/** Returns the outcome of most recorded work steps, or null without any. A slow break is no miss. */
function findWorkOutcome({ recording }, distanceUnit) {
  const comparisons = (recording?.steps ?? [])
    .filter((step) => step.kind === 'work' && step.paceRange && calculateRunPace(step))
    .map((step) => comparePace(calculateRunPace(step), step.paceRange, distanceUnit));
  if (comparisons.length === 0) return null;

  const countSteps = (expected) => comparisons.filter((entry) => entry === expected).length;
  if (countSteps('onPace') > comparisons.length / 2) return 'onTarget';
  return countSteps('fast') > countSteps('slow') ? 'faster' : 'slower';
}

function getAverageOutcome(runLog, runTarget) {
  const paceChange = calculateRunPace(runLog) / calculatePlannedPace(runTarget) - 1;
  // A tempo run that moves the zones must not read as on target.
  const tolerance = runLog.focus === 'tempo' ? PLANNED_PACE_TOLERANCE : PACE_TOLERANCE;
  if (paceChange < -tolerance) return 'faster';
  return paceChange > tolerance ? 'slower' : 'onTarget';
}

function getOutcome(runLog, runTarget, distanceUnit) {
  const distanceChange = runLog.distanceKm / runTarget.distanceKm - 1;
  if (distanceChange < -DISTANCE_TOLERANCE) return 'shorter';
  if (distanceChange > DISTANCE_TOLERANCE) return 'longer';
  return findWorkOutcome(runLog, distanceUnit) ?? getAverageOutcome(runLog, runTarget);
}

// A race is compared to the second: PACE_TOLERANCE is 13 minutes of a 3:35 marathon.
function describeRaceTime(differenceSec) {
  const difference = formatDuration(Math.abs(differenceSec));
  if (differenceSec > 0) {
    const title = `${difference} over your target`;
    return { outcome: 'slower', title, message: 'You finished, and that is the hard part.' };
  }
  const title = differenceSec < 0 ? `${difference} under your target` : 'Right on your target';
  return { outcome: 'onTarget', title, message: 'The training paid off.' };
}

/** A time trial may be logged without its warm-up and cool-down. */
function getComparedTarget({ workoutType, runTarget }, runLog) {
  if (workoutType !== 'timeTrial') return runTarget;
  const { durationSec, paceSecPerKm } = runTarget.steps.find(({ kind }) => kind === 'work');
  const distanceKm = durationSec / paceSecPerKm;
  const isTrialAlone = Math.abs(runLog.distanceKm / distanceKm - 1) <= DISTANCE_TOLERANCE;
  return isTrialAlone ? { distanceKm, durationMin: durationSec / SEC_PER_MIN } : runTarget;
}

/**
 * Returns `{ outcome, title, message, measures }` for a logged run of the plan, and null for an
 * unplanned one. A measure's `ratio` is 1 on target, and higher for further, longer or faster.
 */
export function compareRunResult({ session, runLog }, { distanceUnit }) {
  if (!session?.weekId || !session.runTarget.distanceKm) return null;

  const runTarget = getComparedTarget(session, runLog);
  const { distanceKm } = runTarget;
  const { distanceKm: actualKm, durationSec: actualSec } = runLog;
  const plannedSec = isRace(session)
    ? sumBy(runTarget.steps, (step) => step.durationSec)
    : runTarget.durationMin * SEC_PER_MIN;
  const actualPace = calculateRunPace(runLog);
  const plannedPace = plannedSec / distanceKm;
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
  const outcome = getOutcome(runLog, runTarget, distanceUnit);
  if (isRace(session) && !['shorter', 'longer'].includes(outcome))
    return { ...describeRaceTime(actualSec - plannedSec), measures };
  return { outcome, ...OUTCOME_TEXTS[outcome], measures };
}

/** Describes a logged run for the celebration and the share card. `runRecords` are from `listRunRecords`. */
export function createRunAchievement({ session, runLog, runRecords = [] }, units) {
  const comparison = compareRunResult({ session, runLog }, units);
  const label = LABELS_BY_NOUN[getRunNoun(runLog)];
  return {
    kind: 'run',
    label,
    title: `${label} complete`,
    subtitle: getSessionTitle(runLog),
    date: runLog.date,
    stats: listRunLogStats(runLog, units),
    highlights: [
      ...runRecords
        .map((record) => record.title)
        .reverse()
        .slice(0, MAX_RECORD_COUNT),
      ...(comparison?.outcome === 'onTarget' ? [comparison.title] : []),
    ],
    routeId: runLog.recording?.routeId,
  };
}
