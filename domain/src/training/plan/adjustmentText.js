import { findExercise } from '../../catalog/exercises/index.js';
import { groupBy, sortBy } from '../../collections/collections.js';
import {
  formatCount,
  formatNumber,
  formatPercentChange,
  formatSignedNumber,
} from '../../numbers/numberText.js';
import { roundToDecimals } from '../../numbers/numbers.js';
import { getAreaName } from '../../profile/profileOptions.js';
import { PHASE_DESCRIPTIONS, PHASE_LABELS } from '../../running/racePhases.js';
import { RUN_WALK_STAGES } from '../../running/runSteps.js';
import {
  SEC_PER_MIN,
  formatDuration,
  formatPace,
  formatPaceWithUnit,
} from '../../units/durations.js';
import { formatDistance, formatWeight } from '../../units/units.js';

// In display order: pain, what makes the whole week easier, what was earned, then its limits.
const REASON_HEADINGS = {
  pain: 'Because a joint hurts',
  lighterWeek: 'Because you have earned a lighter week',
  taper: 'Because your race is near',
  race: 'Because it’s race week',
  recovery: 'Because you just raced',
  restart: 'Because you are back after a break',
  startingFit: 'Because your usual distance doesn’t fit your days and minutes',
  painCleared: 'Because the pain has settled',
  backToUsual: 'Because last week was an exception',
  manageable: 'Because the week felt manageable',
  hardEnough: 'Because the week was hard enough',
  tooHard: 'Because the week felt too hard',
  partialCompletion: 'Because some sessions were missed',
  lowCompletion: 'Because many sessions were missed',
  ill: 'Because you were ill',
  noSessions: 'Because the week had no sessions',
  noCheckIn: 'Because there was no check-in',
  outgrown: 'Because you reached the top reps',
  loggedSets: 'Because of the sets you logged',
  loggedRuns: 'Because of the runs you logged',
  missedReps: 'Because some sets or reps were missed',
  loadCeiling: 'Because these lifts are already very heavy',
  minutes: 'Because your sessions are as long as they can be',
  ceiling: 'Because you are at this plan’s highest volume',
  floor: 'Because you are at this plan’s lowest volume',
  ramp: 'Because a run grows by 10 % at most',
  base: 'Because your race is a long way off',
  build: 'Because your race is getting closer',
  peak: 'Because your running is at its peak',
  raceOver: 'Because your race is behind you',
  profile: 'Because you changed your settings',
  override: 'Because this week is different',
  placement: 'Because a session had to fit around recovery',
};
const LIMIT_REASONS = ['minutes', 'ceiling', 'floor', 'ramp'];
const TEMPORARY_REASONS = ['lighterWeek', 'peak', 'taper', 'race', 'recovery', 'override'];

function getExerciseName(exerciseId) {
  return findExercise(exerciseId).name;
}

function describeVolume({ reason, before, after, change }, { noun, formatAmount, transition }) {
  const [previousAmount, amount] = [before, after].map(formatAmount);
  let detail = transition;
  if (TEMPORARY_REASONS.includes(reason))
    detail = `${amount} instead of your usual ${previousAmount}`;
  if (change && amount === previousAmount) detail = `Still ${amount}; it adds up over the weeks`;

  if (LIMIT_REASONS.includes(reason))
    return {
      title: `A limit on ${noun}`,
      detail: `Kept to ${amount}`,
      badge: 'Limit',
      direction: 'level',
    };
  // An exception that began midweek has a `before` that the athlete's week never had.
  if (reason === 'backToUsual')
    return {
      title: `Your usual ${noun}`,
      detail: `${amount} a week`,
      badge: 'Back',
      direction: 'level',
    };

  const isRising = (change ?? after - before) > 0;
  const badge =
    before > 0 ? formatPercentChange(change ?? roundToDecimals(after / before - 1, 2)) : 'New';
  return {
    title: `${isRising ? 'More' : 'Less'} ${noun}`,
    detail,
    badge,
    direction: isRising ? 'up' : 'down',
  };
}

function describeLiftVolume(adjustment) {
  const formatAmount = (setCount) => formatCount(setCount, 'set');
  const transition = `${formatAmount(adjustment.before)} become ${adjustment.after}`;
  return describeVolume(adjustment, { noun: 'lifting volume', formatAmount, transition });
}

function describeRunVolume(adjustment, { distanceUnit }) {
  const formatAmount = (distanceKm) => formatDistance(distanceKm, distanceUnit);
  const transition = `${formatAmount(adjustment.before)} becomes ${formatAmount(adjustment.after)}`;
  return describeVolume(adjustment, { noun: 'running', formatAmount, transition });
}

function summarizeItems(items) {
  const [{ exerciseId, before, after }, ...otherItems] = items;
  const name = getExerciseName(exerciseId);
  const text = after ? `${name} ${before} to ${after}` : name;
  const detail =
    otherItems.length > 0 ? `${text}, and ${formatCount(otherItems.length, 'other')}` : text;
  return { items, detail };
}

function describeLoads({ exercises, change }, { weightUnit }) {
  const items = exercises.map(({ exerciseId, before, after }) => ({
    exerciseId,
    before: formatWeight(before, weightUnit),
    after: formatWeight(after, weightUnit),
  }));
  if (!change)
    return {
      title: 'New working loads',
      ...summarizeItems(items),
      badge: 'Loads',
      direction: 'level',
    };

  // The increase builds up unrounded, so a visible step can be larger than the percentage.
  const text =
    items.length > 0
      ? { items, detail: `${summarizeItems(items).detail}, in your equipment’s steps` }
      : { detail: 'Building toward the next weight step' };
  return { title: 'Heavier loads', ...text, badge: formatPercentChange(change), direction: 'up' };
}

function describeReps({ exercises }) {
  const items = exercises.map(({ exerciseId, before, after }) => ({
    exerciseId,
    before: String(before),
    after: formatCount(after, findExercise(exerciseId).repUnit),
  }));
  const isRising = exercises.every(({ before, after }) => after > before);
  return {
    title: isRising ? 'More reps' : 'New rep targets',
    ...summarizeItems(items),
    badge: 'Reps',
    direction: isRising ? 'up' : 'level',
  };
}

function describeSwap({ before, after }) {
  if (after === null)
    return {
      title: getExerciseName(before),
      detail: 'is left out for now',
      badge: 'Out',
      direction: 'level',
    };
  const detail = before === null ? 'is back in your plan' : `replaces ${getExerciseName(before)}`;
  return { title: getExerciseName(after), detail, badge: 'Swap', direction: 'level' };
}

function describePace({ before, after }, { distanceUnit }) {
  const isFaster = after < before;
  return {
    title: isFaster ? 'Faster paces' : 'Easier paces',
    detail: `Threshold ${formatPace(before, distanceUnit)} becomes ${formatPaceWithUnit(after, distanceUnit)}`,
    badge: formatPercentChange(1 - after / before),
    direction: isFaster ? 'up' : 'down',
  };
}

function formatStageRun(stageIndex) {
  return formatDuration(RUN_WALK_STAGES[stageIndex].runMin * SEC_PER_MIN);
}

function describeRunWalk({ before, after }) {
  const nextLength = after === null ? 'the whole run' : formatStageRun(after);
  return {
    title: 'Less walking',
    detail: `Running ${formatStageRun(before)} at a time becomes ${nextLength}`,
    badge: 'Next step',
    direction: 'up',
  };
}

function describeKcal({ before, after }) {
  return {
    title: after > before ? 'No calorie deficit' : 'Your deficit returns',
    detail: `${formatNumber(before)} kcal becomes ${formatNumber(after)}`,
    badge: formatSignedNumber(after - before),
    direction: after > before ? 'up' : 'down',
  };
}

const DESCRIBERS_BY_KIND = {
  liftVolume: describeLiftVolume,
  runVolume: describeRunVolume,
  loads: describeLoads,
  reps: describeReps,
  swap: describeSwap,
  pace: describePace,
  runWalk: describeRunWalk,
  kcal: describeKcal,
  heldLoads: ({ exerciseIds }) => ({
    title: 'Same as last week',
    ...summarizeItems(exerciseIds.map((exerciseId) => ({ exerciseId }))),
    badge: 'Hold',
    direction: 'level',
  }),
  newExercises: ({ exerciseIds, reason }) => ({
    title: reason === 'backToUsual' ? 'Your usual exercises return' : 'New exercises',
    ...summarizeItems(exerciseIds.map((exerciseId) => ({ exerciseId }))),
    badge: 'Swap',
    direction: 'level',
  }),
  phase: ({ after }) => ({
    title: `${PHASE_LABELS[after]} phase`,
    detail: PHASE_DESCRIPTIONS[after],
    badge: 'New',
    direction: 'level',
  }),
  hold: () => ({
    title: 'Your training holds',
    detail: 'No step up this week',
    badge: 'Hold',
    direction: 'level',
  }),
};

/**
 * Returns `{ reason, heading, lines }` groups in display order. A line has the adjustment's `kind`,
 * `title`, `detail`, `badge` and `direction` ('up', 'down' or 'level'), and `items` where `detail`
 * abbreviates a list. An item has an `exerciseId`, and may have `before` and `after` texts.
 */
export function describeAdjustments(adjustments, units) {
  const reasons = Object.keys(REASON_HEADINGS);
  const getHeading = ({ reason, area }) =>
    area ? `Because your ${getAreaName(area)} hurts` : REASON_HEADINGS[reason];
  const groups = groupBy(
    sortBy(adjustments, ({ reason }) => reasons.indexOf(reason)),
    getHeading,
  );

  return [...groups].map(([heading, group]) => ({
    reason: group[0].reason,
    heading,
    lines: group.map((adjustment) => ({
      kind: adjustment.kind,
      ...DESCRIBERS_BY_KIND[adjustment.kind](adjustment, units),
    })),
  }));
}
