import { groupBy, sortBy } from '../collections/collections.js';
import {
  formatCount,
  formatNumber,
  formatPercentChange,
  formatSignedNumber,
} from '../numbers/numberText.js';
import { roundToDecimals } from '../numbers/numbers.js';
import { getAreaName } from '../profile/profileOptions.js';
import { PHASE_DESCRIPTIONS, PHASE_LABELS, isTapering } from '../running/racePhases.js';
import { getExercise } from '../sessions/exercises.js';
import { formatDuration, formatPace, formatPaceWithUnit } from '../units/durations.js';
import { convertFromKg, convertFromKm, formatDistance } from '../units/units.js';
import { MIN_SWAP_PAIN } from './pain.js';
import { REASON_HEADINGS } from './reasonHeadings.js';

const LIMIT_REASONS = ['minutes', 'ceiling', 'floor', 'ramp'];
// A percentage would present the end of a short or reduced week as a step up.
const RESUMED_TITLES = { fullWeek: 'A full week’s', backToUsual: 'Back to your usual' };
const VOLUME_NOUNS = { liftVolume: 'lifting volume', runVolume: 'running', walkVolume: 'walking' };
const HOLD_NOUNS = { lift: 'lifting', run: 'running', walk: 'walking' };

const NOTES = {
  pause: {
    title: 'Only lifts for now',
    detail: `Until you check in with pain below ${MIN_SWAP_PAIN}`,
  },
  painLifts: {
    title: 'Lifts that spare it',
    detail: 'Until two check-ins in a row are nearly free of pain',
  },
  fewExercises: {
    title: 'Gentle, limited lifting',
    detail: 'Few exercises spare those joints. A physical therapist can tell you what else is safe',
  },
  walking: {
    title: 'Walks in place of runs',
    detail: 'Running starts once no leg injury is listed in Profile',
  },
};

function describeDirection(noun, change) {
  const isRising = change > 0;
  return { title: `${isRising ? 'More' : 'Less'} ${noun}`, direction: isRising ? 'up' : 'down' };
}

function describeEarnedVolume({ kind, change }) {
  return {
    ...describeDirection(VOLUME_NOUNS[kind], change),
    title: `Your usual ${VOLUME_NOUNS[kind]}`,
    detail:
      change > 0
        ? 'Added to normal weeks, as far as it fits'
        : 'Lower in the weeks that follow too',
    badge: formatPercentChange(change),
  };
}

function describeVolume(adjustment, { formatAmount, formatTransition }) {
  const { kind, reason, before, after, change } = adjustment;
  const noun = VOLUME_NOUNS[kind];
  if (after === undefined) return describeEarnedVolume(adjustment);

  const isSame = Boolean(before) && formatAmount(before) === formatAmount(after);
  const isLimited = LIMIT_REASONS.includes(reason);
  if (!before || (isSame && !change && !isLimited))
    return {
      title: `Your ${noun}`,
      detail: `${formatAmount(after)} planned`,
      direction: 'level',
    };

  if (isLimited) {
    const detail = isSame ? `Kept to ${formatAmount(after)}` : formatTransition();
    return { title: `A limit on ${noun}`, detail, direction: 'level' };
  }
  if (reason === 'paused')
    return { title: `A pause in ${noun}`, detail: formatTransition(), direction: 'down' };
  if (reason in RESUMED_TITLES && !isSame)
    return {
      title: `${RESUMED_TITLES[reason]} ${noun}`,
      detail: formatTransition(),
      direction: 'level',
    };
  return {
    ...describeDirection(noun, change ?? after - before),
    detail: isSame ? `Still ${formatAmount(after)}; it adds up over the weeks` : formatTransition(),
    badge: formatPercentChange(change ?? roundToDecimals(after / before - 1, 2)),
  };
}

function describeLiftVolume(adjustment) {
  const formatAmount = (setCount) => formatCount(setCount, 'set');
  const formatTransition = () => `${adjustment.before} → ${formatAmount(adjustment.after)}`;
  return describeVolume(adjustment, { formatAmount, formatTransition });
}

function describeRunVolume(adjustment, { distanceUnit }) {
  const suffix = adjustment.reason === 'race' ? ', plus the race' : '';
  const formatAmount = (distanceKm) => `${formatDistance(distanceKm, distanceUnit)}${suffix}`;
  const formatTransition = () =>
    `${formatNumber(convertFromKm(adjustment.before, distanceUnit), 1)} → ${formatAmount(adjustment.after)}`;
  return describeVolume(adjustment, { formatAmount, formatTransition });
}

function summarizeItems(items, customExercises) {
  const [{ exerciseId, transition }, ...otherItems] = items;
  const name = getExercise(exerciseId, customExercises).name;
  const text = transition ? `${name} ${transition}` : name;
  const detail =
    otherItems.length > 0 ? `${text}, and ${formatCount(otherItems.length, 'other')}` : text;
  return { items, detail };
}

function describeLoads({ exercises, change }, { weightUnit, customExercises }) {
  const items = exercises.map(({ exerciseId, before, after }) => ({
    exerciseId,
    transition: `${formatNumber(convertFromKg(before, weightUnit), 2)} → ${formatNumber(convertFromKg(after, weightUnit), 2)} ${weightUnit}`,
  }));
  if (!change)
    return {
      title: 'New working loads',
      ...summarizeItems(items, customExercises),
      direction: 'level',
    };

  // The increase builds up unrounded, so a visible step can be larger than the percentage.
  const text =
    items.length > 0
      ? {
          title: 'Heavier loads',
          items,
          detail: `${summarizeItems(items, customExercises).detail}, in your equipment’s steps`,
        }
      : { title: 'Your usual loads', detail: 'Added as extra reps, or in a later week' };
  return { ...text, badge: formatPercentChange(change), direction: 'up' };
}

function describeReps({ exercises }, { customExercises }) {
  const items = exercises.map(({ exerciseId, before, after }) => ({
    exerciseId,
    transition: `${before} → ${formatCount(after, getExercise(exerciseId, customExercises).repUnit)}`,
  }));
  const isRising = exercises.every(({ before, after }) => after > before);
  return {
    title: isRising ? 'More reps' : 'New rep targets',
    ...summarizeItems(items, customExercises),
    direction: isRising ? 'up' : 'level',
  };
}

function describeSwap({ before, after }, { customExercises }) {
  const getExerciseName = (exerciseId) => getExercise(exerciseId, customExercises).name;
  if (after === null)
    return {
      title: getExerciseName(before),
      detail: 'is left out for now',
      direction: 'level',
    };
  const detail = before === null ? 'is back in your plan' : `replaces ${getExerciseName(before)}`;
  return { title: getExerciseName(after), detail, direction: 'level' };
}

function describePace({ before, after }, { distanceUnit }) {
  const isFaster = after < before;
  return {
    title: isFaster ? 'Faster paces' : 'Easier paces',
    detail: `Threshold ${formatPace(before, distanceUnit)} → ${formatPaceWithUnit(after, distanceUnit)}`,
    badge: formatPercentChange(1 - after / before),
    direction: isFaster ? 'up' : 'down',
  };
}

function describeRunLength({ before, after }) {
  const nextLength = after ? formatDuration(after) : 'the whole run';
  return {
    title: 'Less walking',
    detail: `Running ${formatDuration(before)} at a time becomes ${nextLength}`,
    direction: 'up',
  };
}

// Weeks stored by release 1.0.0 name its run/walk stages by index.
function describeRunWalk({ before, after }) {
  const runLengthsSec = [60, 90, 120, 180, 240, 300, 480, 720, 960];
  return describeRunLength({ before: runLengthsSec[before], after: runLengthsSec[after] });
}

function getKcalTitle({ before, after, reason }) {
  if (['measured', 'training', 'profile'].includes(reason))
    return after > before ? 'More calories a day' : 'Fewer calories a day';
  return isTapering(reason) ? 'No calorie deficit' : 'Your deficit returns';
}

function describeKcal(adjustment) {
  const { before, after } = adjustment;
  return {
    title: getKcalTitle(adjustment),
    detail: `${formatNumber(before)} → ${formatNumber(after)} kcal`,
    badge: formatSignedNumber(after - before),
    direction: after > before ? 'up' : 'down',
  };
}

const DESCRIBERS_BY_KIND = {
  liftVolume: describeLiftVolume,
  runVolume: describeRunVolume,
  walkVolume: describeRunVolume,
  loads: describeLoads,
  reps: describeReps,
  swap: describeSwap,
  pace: describePace,
  runLength: describeRunLength,
  runWalk: describeRunWalk,
  note: ({ topic }) => ({ ...NOTES[topic], direction: 'level' }),
  kcal: describeKcal,
  heldLoads: ({ exerciseIds }, { customExercises }) => ({
    title: 'Same as last week',
    ...summarizeItems(
      exerciseIds.map((exerciseId) => ({ exerciseId })),
      customExercises,
    ),
    direction: 'level',
  }),
  newExercises: ({ exerciseIds }, { customExercises }) => ({
    title: 'Now in your plan',
    ...summarizeItems(
      exerciseIds.map((exerciseId) => ({ exerciseId })),
      customExercises,
    ),
    direction: 'level',
  }),
  phase: ({ after }) => ({
    title: `${PHASE_LABELS[after]} phase`,
    detail: PHASE_DESCRIPTIONS[after],
    direction: 'level',
  }),
  hold: ({ discipline }) => ({
    title: `Your ${HOLD_NOUNS[discipline] ?? 'training'} holds`,
    detail: 'No step up for now',
    direction: 'level',
  }),
};

/**
 * Returns `{ reason, heading, lines }` groups in display order. A line has the adjustment's `kind`,
 * `title`, `detail` and `direction` ('up', 'down' or 'level'), a `badge` where a figure sums it up, and `items`
 * where `detail` abbreviates a list. An item has an `exerciseId`, and may have a `transition` text.
 */
export function describeAdjustments(adjustments, units, customExercises) {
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
      ...DESCRIBERS_BY_KIND[adjustment.kind](adjustment, { ...units, customExercises }),
    })),
  }));
}
