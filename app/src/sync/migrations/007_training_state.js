// Gives the same records as the server's migration 013_training_state.sql.

const PROFILE_FIELDS = {
  knownLifts: [],
  liftsPerWeek: null,
  runsPerWeek: null,
  doubleSessionDays: [],
  maxDumbbellKg: null,
  barWeightKg: null,
  plateWeightsKg: null,
};
const INPUT_FIELDS = {
  ...PROFILE_FIELDS,
  goal: 'maintain',
  distanceUnit: 'km',
  routines: [],
  activityPlans: [],
  statedZones: null,
};
const CHECK_IN_FIELDS = { takesLighterWeek: true, continuesRunning: false };
const LIGHTER_WEEK = {
  reason: 'lighterWeek',
  runDistanceFactor: 0.7,
  setCountFactor: 0.7,
  loadFactor: 1,
};
const RUN_WALK_STAGE_INDEXES = [0, 1, 1, 2, 2, 3, 4, 5, 6];

function convertStrength({ exerciseProgress }, sessions) {
  const slots = sessions
    .flatMap((session) => session.exerciseSlots)
    .filter(({ origin }) => origin === 'plan');
  const latestSlots = new Map(slots.map((slot) => [slot.exerciseId, slot]));
  const strength = {};
  for (const [id, { loadKg, reps, isOutgrown }] of [
    ...Object.entries(exerciseProgress),
    ...latestSlots,
  ]) {
    strength[id] =
      loadKg === null
        ? { maxKg: null, reps: Math.max(strength[id]?.reps ?? 0, reps + (isOutgrown ? 5 : 0)) }
        : { maxKg: Math.max(strength[id]?.maxKg ?? 0, loadKg * (1 + (reps + 2) / 30)), reps: null };
  }
  return strength;
}

function convertTrainingState(week, sessions) {
  const { rampLimitKm, painAreas } = week;
  const startingRunKm = week.startingRunKm || 8;
  return {
    runKm: startingRunKm * week.runVolumeFactor,
    startingRunKm,
    peakRunKm: 0,
    retainedRunKm: 0,
    longestRuns: [{ date: week.startDate, distanceKm: rampLimitKm / 1.1 }],
    rampLimitKm,
    runWalkStage: RUN_WALK_STAGE_INDEXES[week.runWalkStage] ?? null,
    workoutLevels: {},
    thresholdPaceSecPerKm: week.thresholdPaceSecPerKm,
    liftVolumeFactor: week.liftVolumeFactor,
    strength: convertStrength(
      week,
      sessions.filter(({ weekId }) => weekId === week.id),
    ),
    blockIndex: 0,
    blockWeekIndex: Math.min(week.previousBuildWeekCount, 4),
    buildWeekCount: week.previousBuildWeekCount,
    isLighter: week.isLighter,
    painAreas,
    painCut: week.hasPainCut ? { area: painAreas.at(-1).area, maxRunKm: null } : null,
    isRunningPaused: false,
    lastRace: week.phase === 'recovery' ? week.planInputs.raceGoal : null,
    isReturning: week.canRestartLighter,
    isRestarting: false,
  };
}

function convertWeek(week, { sessions, isLatest }) {
  const { id, startDate, firstDate, index, state, phase, override, nextSessionIndex, adjustments } =
    week;
  const { earnedVolumes, fiveKSeconds, ...planInputs } = week.planInputs;
  return {
    ...{ id, startDate, firstDate, index, state, phase, override, nextSessionIndex, adjustments },
    planInputs: { ...planInputs, ...INPUT_FIELDS },
    overrideDate: override && firstDate,
    wasIll: false,
    takesRestart: false,
    trainingState: state !== 'closed' || isLatest ? convertTrainingState(week, sessions) : null,
    reductions: week.isLighter ? [LIGHTER_WEEK] : [],
    template: week.template.map(({ focus, day }) => ({ focus, day, routineId: null })),
    layout: [],
  };
}

function keepSlotsAsEdits(session) {
  const slots = session.exerciseSlots.map(({ id, exerciseId, sets, reps }) => ({
    id,
    exerciseId,
    sets,
    repRange: [reps, reps],
  }));
  return { ...session, edits: { ...session.edits, slots, slotIds: slots.map(({ id }) => id) } };
}

async function selectValues(connection, type) {
  const rows = await connection.getAllAsync(
    'SELECT value FROM records WHERE type = ? ORDER BY date',
    [type],
  );
  return rows.map((row) => JSON.parse(row.value));
}

async function updateValues(connection, type, values) {
  for (const value of values)
    await connection.runAsync('UPDATE records SET value = ? WHERE type = ? AND id = ?', [
      JSON.stringify(value),
      type,
      value.id,
    ]);
}

async function addFields(connection, type, fields) {
  const values = await selectValues(connection, type);
  await updateValues(
    connection,
    type,
    values.map((value) => ({ ...fields, ...value })),
  );
}

export async function addTrainingState(connection) {
  await addFields(connection, 'profile', PROFILE_FIELDS);
  await addFields(connection, 'checkIn', CHECK_IN_FIELDS);

  const sessions = await selectValues(connection, 'session');
  const allWeeks = await selectValues(connection, 'week');
  // A week downloaded from a migrated server is already converted.
  const weeks = allWeeks.filter((week) => 'exerciseProgress' in week);
  await updateValues(
    connection,
    'week',
    weeks.map((week) => convertWeek(week, { sessions, isLatest: week === allWeeks.at(-1) })),
  );

  const openWeekIds = weeks
    .filter(({ state }) => state === 'active' || state === 'draft')
    .map(({ id }) => id);
  const unstartedLifts = sessions.filter(
    ({ weekId, state, exerciseSlots }) =>
      openWeekIds.includes(weekId) &&
      (state === 'planned' || state === 'skipped') &&
      exerciseSlots.length > 0,
  );
  await updateValues(connection, 'session', unstartedLifts.map(keepSlotsAsEdits));
}
