import { randomUUID } from 'node:crypto';
import { createSession } from '@kilomile/domain';
import { NOW, TODAY, buildProfile } from '../factories/athletes.js';
import {
  buildHealthWeightsPayload,
  buildHealthWorkoutPayload,
} from '../factories/healthRecords.js';
import { buildCustomFood, buildCustomRecipe, buildMeal } from '../factories/meals.js';
import {
  buildActivityLog,
  buildActivityPlan,
  buildCustomExercise,
  buildRoutine,
  buildUnplannedRun,
} from '../factories/ownTraining.js';
import { buildLogSetPayload } from '../factories/plans.js';

const FULL_PROFILE = buildProfile({
  displayName: 'Alex',
  timeZone: 'Europe/Berlin',
  minutesByDay: { 5: 120 },
  weeklyRunKm: 20,
  longestRunKm: 10,
  dislikedFoodIds: ['broccoli'],
  raceGoal: { distance: 'tenK', date: '2027-04-11' },
});

const ROUTE = [
  {
    isWork: false,
    coordinates: [
      [-30, 45],
      [-30, 45.02],
    ],
  },
];

/** Returns one valid payload for each operation, by name, on the plan in `records`. */
export function buildOperationPayloads(records) {
  const sessions = Object.values(records.session);
  const lift = sessions.find(({ kind }) => kind === 'lift');
  const run = sessions.find(({ kind }) => kind === 'run');
  const sessionId = lift.id;
  const date = TODAY;
  const [messageId = 'message'] = Object.keys(records.chatMessage);
  const [setLogId = 'set'] = Object.keys(records.setLog);
  const [item] = buildMeal().items;
  const smallMeal = buildMeal({ items: [item] });
  const decision = { messageId, sessionIds: [sessionId], mealIds: [buildMeal().id] };

  return {
    createProfile: { date, changes: buildProfile() },
    updateProfile: {
      date,
      changes: FULL_PROFILE,
      shownLists: { ownExclusions: ['egg'], injuries: ['knee'] },
    },
    saveWeighIn: { date, weightKg: 79, previousDate: date, today: date },
    deleteWeighIn: { date, today: date },
    moveSessions: { moves: [{ sessionId, date }] },
    skipSession: { sessionId },
    unskipSession: { sessionId },
    addSession: { session: createSession({ id: 'added', date, focus: 'full' }) },
    updateWorkout: { sessionId: 'added', changes: { name: 'Arms', focus: 'upper' } },
    removeSession: { sessionId: 'added' },
    adjustSession: {
      sessionId: run.id,
      adjustment: { maxMinutes: 20, isEasier: true, workoutType: null, thresholdPaceSecPerKm: 318 },
    },
    reorderExerciseSlots: { sessionId, slotIds: [lift.exerciseSlots[1].id] },
    startWorkout: { session: lift, date, startedAt: NOW },
    logSet: buildLogSetPayload(lift),
    saveSetLog: { ...buildLogSetPayload(lift, { setIndex: 1 }).setLog, sessionId },
    deleteSetLog: { setLogId },
    resetEmptyWorkout: { sessionId, loggedAt: NOW },
    saveExerciseSlot: { sessionId, slot: lift.exerciseSlots[0], index: 0 },
    removeExerciseSlot: { sessionId, slotId: lift.exerciseSlots[1].id, setLogIds: [setLogId] },
    updateSessionNote: { sessionId, note: 'Felt strong' },
    finishWorkout: { session: lift, date, effort: 6, finishedAt: NOW },
    changeWorkoutDate: { sessionId, date, setLogIds: [setLogId] },
    deleteSessionLog: { sessionId, setLogIds: [setLogId] },
    logRun: { session: run, date, actualKm: 5, actualSec: 1800, effort: 5, finishedAt: NOW },
    saveRunLog: buildUnplannedRun({ recording: { routeId: 'route' }, route: ROUTE }),
    saveActivityLog: buildActivityLog(),
    saveActivityPlan: buildActivityPlan(),
    deleteActivityPlan: { id: buildActivityPlan().id },
    saveHealthWorkout: buildHealthWorkoutPayload(),
    saveHealthWeights: buildHealthWeightsPayload(),
    saveRoutine: buildRoutine(),
    updateRoutine: { routineId: buildRoutine().id, changes: { position: 1, isInPlan: true } },
    deleteRoutine: { id: buildRoutine().id },
    saveCustomExercise: buildCustomExercise(),
    updateExercisePreference: {
      exerciseId: 'plank',
      changes: { restSec: 60, replacementExerciseId: 'dead-bug', note: 'Elbows in' },
    },
    checkMeal: { meal: buildMeal(), checkedAt: NOW },
    saveMealItems: {
      date,
      slot: 'dinner',
      items: buildMeal().items,
      recipeId: null,
      isEdited: true,
    },
    logMealItems: { date, slot: 'lunch', items: [item], checkedAt: NOW, recipeId: null },
    unlogMealItems: { date, slot: 'lunch', itemIds: ['logged'], replacedMeal: smallMeal },
    saveMealItem: { meal: smallMeal, item, index: 0 },
    removeMealItem: { meal: smallMeal, itemId: item.id },
    planMealItems: { date, slot: 'lunch', items: [item] },
    resizeMealItems: { meal: smallMeal, items: [item] },
    skipMeal: { meal: smallMeal, isSkipped: true },
    saveCustomRecipe: buildCustomRecipe(),
    deleteCustomRecipe: { id: buildCustomRecipe().id },
    saveCustomFood: buildCustomFood(),
    deleteCustomFood: { id: buildCustomFood().id },
    checkShoppingItem: { startDate: date, foodId: 'broccoli', grams: 300, checked: true },
    applyProposal: decision,
    undoProposal: decision,
    dismissProposal: { messageId },
    dismissNotice: { noticeId: 'tip', date },
    logRecoveryCheck: { date, feeling: 'fresh' },
  };
}

/** Returns one valid body for each route that takes one. */
export function buildRouteBodies() {
  const override = {
    weekId: TODAY,
    override: { availableDays: [1, 4], minutesPerDay: 30, equipment: ['bands'], isIll: false },
  };
  return {
    'POST /auth/request-code': { email: 'name@example.com' },
    'POST /auth/verify': { email: 'name@example.com', code: '123456' },
    'POST /sync/restore': {
      receipts: [{ issuedAt: NOW, signature: '0'.repeat(64), recordsJson: '[]' }],
      runRoutes: [{ id: 'route', runLogId: buildUnplannedRun().id, route: ROUTE }],
    },
    'POST /sync': {
      clientId: randomUUID(),
      cursor: 0,
      operations: [{ id: 'operation', op: 'dismissNotice', payload: { noticeId: 'tip' } }],
    },
    'PUT /profile': FULL_PROFILE,
    'POST /plan/override/preview': override,
    'POST /plan/override': override,
    'POST /checkin': {
      weekId: TODAY,
      effort: 6,
      jointPain: 5,
      painArea: 'knee',
      completedSessionIds: [`${TODAY}/0`],
      takesLighterWeek: true,
    },
    'POST /menu/dish': { date: TODAY, slot: 'lunch' },
    'POST /menu/day': { date: TODAY },
    'POST /assistant/coach': {
      requestId: randomUUID(),
      text: 'How do I squat?',
      sessionId: 'session',
      attachment: 'voice',
    },
    'POST /assistant/week': { messageId: 'request:1', decision: 'applied' },
    'POST /assistant/nutrition': { requestId: randomUUID(), text: 'What is left today?' },
    'POST /assistant/transcribe': { requestId: randomUUID(), audioBase64: 'AAAA' },
    'POST /photo/analyze': { requestId: randomUUID(), imageBase64: '/9j/AAAA' },
    'POST /photo/label': { requestId: randomUUID(), imageBase64: '/9j/AAAA' },
    'POST /assistant/meal-description': { requestId: randomUUID(), text: 'Two eggs' },
    'POST /billing/verify': { store: 'playStore', purchaseId: 'token' },
    'POST /support': {
      email: 'name@example.com',
      message: 'Help',
      screenName: 'Today',
      errorCode: 'timeout',
    },
  };
}
