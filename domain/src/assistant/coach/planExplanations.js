import { formatLongDate } from '../../dates/dateFormats.js';
import { countDaysBetween } from '../../dates/dates.js';
import { formatCount } from '../../numbers/numberText.js';
import { describeAdjustments } from '../../planning/adjustmentText.js';
import { countBuildWeeks, isLighterWeekDue } from '../../planning/blockProgression.js';
import { MIN_SWAP_PAIN } from '../../planning/pain.js';
import { listReadinessProblems } from '../../planning/raceReadiness.js';
import { RACE_DISTANCES } from '../../profile/profileOptions.js';
import { describeFinishEstimate, listPhasePeriods } from '../../review/raceOutlook.js';
import {
  PHASE_DESCRIPTIONS,
  PHASE_LABELS,
  getRacePhase,
  isTapering,
} from '../../running/racePhases.js';
import { formatDistance } from '../../units/units.js';
import { listWeekSessions } from '../athleteContext.js';
import { createReply, formatBulletList, joinParagraphs } from '../replyText.js';

const RUNNING_PAUSED_TEXT = `Running is paused until you check in with pain below ${MIN_SWAP_PAIN}. Walk or ride if that doesn’t hurt, and see a physical therapist or a doctor.`;

function getWeekName({ week, today }) {
  return week.startDate > today ? 'next week' : 'this week';
}

/** Formats a group of `describeAdjustments`. */
export function formatAdjustmentGroup({ heading, lines }) {
  return formatBulletList(
    heading,
    lines.map(({ kind, title, detail }) => `${title}${kind === 'swap' ? '' : ':'} ${detail}`),
  );
}

export function explainWeekChanges(context) {
  const { week, profile, records } = context;
  const groups = describeAdjustments(week.adjustments, profile, records.customExercise).map(
    formatAdjustmentGroup,
  );
  if (groups.length > 0)
    return createReply(
      joinParagraphs([`Here’s what changed for ${getWeekName(context)}.`, ...groups]),
    );

  const state =
    week.index === 1
      ? 'This is your first week, so nothing has changed yet.'
      : `Nothing changed for ${getWeekName(context)}.`;
  return createReply(`${state} Your next check-in decides what does.`);
}

function describeLaterPhases(raceGoal, today) {
  return listPhasePeriods(raceGoal, today)
    .slice(1)
    .map(
      ({ phase, startDate }) => `${PHASE_LABELS[phase]} phase from ${formatLongDate(startDate)}`,
    );
}

export function explainRace({ records, profile: { raceGoal, distanceUnit }, week, today }) {
  const phase = getRacePhase(raceGoal, today);
  if (phase === null)
    return createReply(
      'You have no race ahead. Set a race goal in Profile, and your weeks become base, build, peak and taper.',
    );
  if (raceGoal.date < today)
    return createReply(
      `Your race is behind you, and recovery follows if you ran it. ${PHASE_DESCRIPTIONS.recovery}.`,
    );

  const dayCount = countDaysBetween(today, raceGoal.date);
  const { timeRange } = describeFinishEstimate({
    distance: raceGoal.distance,
    thresholdPaceSecPerKm: week.trainingState.thresholdPaceSecPerKm,
    distanceUnit,
  });
  const problems = isTapering(phase) ? [] : listReadinessProblems(records, { raceGoal, today });
  return createReply(
    joinParagraphs([
      week.trainingState.isRunningPaused
        ? RUNNING_PAUSED_TEXT
        : `You’re in the ${PHASE_LABELS[phase].toLowerCase()} phase. ${PHASE_DESCRIPTIONS[phase]}.`,
      formatBulletList(
        `${RACE_DISTANCES[raceGoal.distance].label} on ${formatLongDate(raceGoal.date)}`,
        [
          dayCount === 0 ? 'That’s today' : `${formatCount(dayCount, 'day')} to go`,
          `Estimated finish ${timeRange}`,
          ...describeLaterPhases(raceGoal, today),
        ],
      ),
      ...problems.map(({ title, cause, advice }) => `${title}. ${cause} ${advice}`),
    ]),
  );
}

function describeBuildState(context) {
  const { week } = context;
  if (week.trainingState.isLighter) return `You have a lighter week ${getWeekName(context)}.`;
  const buildWeekCount = countBuildWeeks(week);
  if (buildWeekCount === 0) return `Your plan already eases off ${getWeekName(context)}.`;

  const state = `Counting ${getWeekName(context)}, you’ve been building for ${formatCount(buildWeekCount, 'week')}`;
  return isLighterWeekDue(week)
    ? `${state}, so your next check-in offers a lighter one.`
    : `${state}.`;
}

export function explainLighterWeek(context) {
  return createReply(
    joinParagraphs([
      describeBuildState(context),
      'After five build weeks in a row, the check-in offers a week about 30 % lighter, unless a taper is near. What you earned is kept, and resumes after it.',
    ]),
  );
}

export function explainRampLimit(context) {
  const {
    week,
    profile: { distanceUnit },
  } = context;
  if (week.trainingState.isRunningPaused) return createReply(RUNNING_PAUSED_TEXT);

  const longRun = listWeekSessions(context, week.startDate).find(({ focus }) => focus === 'long');
  const limit = `Your limit for one run ${getWeekName(context)} is ${formatDistance(week.trainingState.rampLimitKm, distanceUnit)}`;
  return createReply(
    joinParagraphs([
      longRun
        ? `${limit}, and your long run is ${formatDistance(longRun.runTarget.distanceKm, distanceUnit)}.`
        : `${limit}.`,
      'No training run is more than 10 % longer than your longest of the last 30 days, though the limit never drops below your level’s starting run. Log your long runs, and it rises whenever a check-in steps your training up.',
    ]),
  );
}
