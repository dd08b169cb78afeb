import {
  estimateSessionMinutes,
  findExercise,
  getAvailableMinutes,
  getExerciseLimits,
  getWeekProfile,
  getWeekdayIndex,
  isExerciseAllowed,
  listRecoveryWarnings,
  sessionSchema,
} from '@kilomile/domain';

// Each function returns a description of every problem that it finds.

function listSessionProblems(week, session) {
  const profile = getWeekProfile(week);
  const day = getWeekdayIndex(session.date);
  const limits = getExerciseLimits(week.planInputs, week);
  const exerciseIds = session.exerciseSlots.map((slot) => slot.exerciseId);

  const resultsByProblem = {
    'is on an unavailable day': !profile.availableDays.includes(day),
    'exceeds its minutes': estimateSessionMinutes(session) > getAvailableMinutes(profile, day),
    'breaks an equipment or injury limit': exerciseIds.some(
      (id) => !isExerciseAllowed(findExercise(id), limits),
    ),
    'repeats an exercise': new Set(exerciseIds).size < exerciseIds.length,
    'has no exercise': session.kind === 'lift' && exerciseIds.length === 0,
  };
  return Object.keys(resultsByProblem)
    .filter((problem) => resultsByProblem[problem])
    .map((problem) => `${session.id} ${problem}`);
}

/** Checks a generated week against the scheduling rules, minutes, equipment and injuries. */
export function listWeekProblems({ week, sessions }, previousSessions = []) {
  const hasSharedDay = new Set(sessions.map((session) => session.date)).size < sessions.length;
  return [
    ...(hasSharedDay ? [`${week.id} has two sessions on one day`] : []),
    ...listRecoveryWarnings([...previousSessions, ...sessions], week.startDate).map(
      ({ message }) => `${week.id}: ${message}`,
    ),
    ...sessions
      .filter(({ focus }) => focus !== 'race')
      .flatMap((session) => listSessionProblems(week, session)),
  ];
}

export function listSchemaProblems({ sessions }) {
  return sessions
    .filter((session) => !sessionSchema.isValidSync(session, { strict: true }))
    .map(({ id }) => `${id} does not match sessionSchema`);
}
