import { findMaxBy } from '../../collections/collections.js';
import { formatRelativeDay } from '../../dates/dateFormats.js';
import { summarizeEnergy } from '../../energy/energySummary.js';
import { searchAllExercises } from '../../lifting/addedExercises.js';
import { STALL_WORKOUT_COUNT } from '../../lifting/liftProgression.js';
import { formatCount } from '../../numbers/numberText.js';
import { describeAdjustments } from '../../planning/adjustmentText.js';
import { getExercise } from '../../sessions/exercises.js';
import { summarizeSlot } from '../../sessions/sessionText.js';
import { sortSets } from '../../workout/loggedSlots.js';
import { formatSetList } from '../../workout/setText.js';
import { MAX_CHOICE_COUNT, narrowMatches } from '../nameMatching.js';
import { createReply, formatBulletList, joinParagraphs } from '../replyText.js';
import { formatAdjustmentGroup } from './planExplanations.js';
import { listOpenWorkouts } from './workoutLookup.js';

const PROGRESSION_RULE =
  'A lift steps up after a week in which you do your planned sessions, log all its sets and reps, and check in at an effort of 7 or less. A step that is too small for your equipment shows as extra reps first.';

/** Returns the ids of the exercises that are planned or were logged lately, the next one first. */
function listTrainedIds(context) {
  const slots = listOpenWorkouts(context).flatMap((session) => session.exerciseSlots);
  const entries = [...slots, ...Object.values(context.records.setLog)];
  return [...new Set(entries.map((entry) => entry.exerciseId))];
}

function askWhichLift(text, exercises) {
  const suggestions = exercises.slice(0, MAX_CHOICE_COUNT).map(({ name }) => ({
    text: name,
    intent: { type: 'explainStalledLift', exercises: [{ name }] },
  }));
  return createReply(text, { suggestions });
}

function describeLastWorkout({ profile: { weightUnit }, today }, { exercise, setLogs }) {
  const recordedSets = setLogs.filter(({ isAssumed }) => !isAssumed);
  const lastSet = findMaxBy(recordedSets, ({ date }) => Date.parse(date));
  if (!lastSet) return 'No logged set lately';

  const sets = sortSets(recordedSets.filter(({ sessionId }) => sessionId === lastSet.sessionId));
  return `Last (${formatRelativeDay(lastSet.date, today)}): ${formatSetList(sets, { exercise, weightUnit })}`;
}

function describeNextWorkout(context, { id }) {
  const { records, profile, today } = context;
  const findSlot = (session) => session.exerciseSlots.find(({ exerciseId }) => exerciseId === id);
  const session = listOpenWorkouts(context).find(findSlot);
  if (!session) return 'Not in your upcoming workouts';
  const prescription = summarizeSlot(findSlot(session), profile, records.customExercise);
  return `Next (${formatRelativeDay(session.date, today)}): ${prescription}`;
}

/** Returns what `adjustment` says about the exercise `id`, as a list of at most one adjustment. */
function narrowAdjustment(adjustment, id) {
  const { kind, discipline, exercises = [], exerciseIds = [] } = adjustment;
  if (kind === 'hold') return discipline === 'run' ? [] : [adjustment];
  if (exerciseIds.includes(id)) return [{ ...adjustment, exerciseIds: [id] }];
  const ownChanges = exercises.filter(({ exerciseId }) => exerciseId === id);
  return ownChanges.length > 0 ? [{ ...adjustment, exercises: ownChanges }] : [];
}

function listPlanReasons({ records, profile, week }, { id }) {
  const adjustments = week.adjustments.flatMap((adjustment) => narrowAdjustment(adjustment, id));
  const groups = describeAdjustments(adjustments, profile, records.customExercise);
  const missedCount = week.trainingState.strength[id]?.missedCount;
  return [
    ...groups.map(formatAdjustmentGroup),
    missedCount > 0 &&
      `Before this week, reps were missed in ${formatCount(missedCount, 'workout')} running. After ${STALL_WORKOUT_COUNT}, your plan lowers the load so that you can build up again.`,
  ];
}

/** The rules report only the heaviest stalled lift, so they get the `setLogs` of one exercise. */
function describeCircumstances({ records, today }, setLogs) {
  const setLog = Object.fromEntries(setLogs.map((set) => [set.id, set]));
  return summarizeEnergy({ ...records, setLog }, today)
    .insights.filter(({ kind }) => kind.startsWith('stalled'))
    .map(({ title, detail }) => formatBulletList(title, [detail]));
}

function describeLift(context, exercise) {
  const setLogs = Object.values(context.records.setLog).filter(
    ({ exerciseId }) => exerciseId === exercise.id,
  );
  return joinParagraphs([
    formatBulletList(exercise.name, [
      describeLastWorkout(context, { exercise, setLogs }),
      describeNextWorkout(context, exercise),
    ]),
    ...listPlanReasons(context, exercise),
    ...describeCircumstances(context, setLogs),
    PROGRESSION_RULE,
  ]);
}

export function explainStalledLift(context, { exercises }) {
  const { customExercise } = context.records;
  const trainedIds = listTrainedIds(context);
  const name = exercises[0]?.name ?? '';
  if (name === '') {
    const trainedExercises = trainedIds.map((id) => getExercise(id, customExercise));
    return askWhichLift('Which lift feels stuck?', trainedExercises);
  }

  const matches = narrowMatches(
    searchAllExercises(name, customExercise).filter(({ id }) => trainedIds.includes(id)),
    name,
  );
  if (matches.length === 0)
    return createReply(`I can’t find “${name}” in your plan or your recent workouts.`);
  if (matches.length > 1) return askWhichLift(`Which “${name}” do you mean?`, matches);
  return createReply(describeLift(context, matches[0]));
}
