import { createAthlete, getPlanDate } from './createAthlete.js';
import { listWeekChangeProblems, listWeekProblems } from './planChecks.js';

// By a week event's `outcome`.
const CHECK_INS = {
  good: { doneFraction: 1, effort: 6, jointPain: 0 },
  mixed: { doneFraction: 0.7, effort: 7, jointPain: 1 },
  hard: { doneFraction: 1, effort: 9, jointPain: 2 },
  painful: { doneFraction: 1, effort: 6, jointPain: 6 },
};

function finishWeek(athlete, weekNumber, { outcome, painArea, paceFactor, loadFactor }) {
  if (outcome === 'absent') return;

  const { doneFraction, ...answers } = CHECK_INS[outcome];
  const { sessions } = athlete.getPlan(weekNumber);
  const doneSessions = sessions.slice(0, Math.ceil(sessions.length * doneFraction));
  const listSets = ({ sets, reps, loadKg }) =>
    Array.from({ length: sets }, () => ({ reps, loadKg: loadKg && loadKg * loadFactor }));

  athlete.today = getPlanDate(weekNumber, 'Sun');
  athlete.logSessions(doneSessions, { paceFactor, listSets });
  athlete.submitCheckIn(weekNumber, { ...answers, painArea, completedSessionIds: [] });
}

/** Simulates `weekEvents`, one a week, and returns every problem found in the planned weeks. */
export function simulateYear({ profile, weekEvents }) {
  const athlete = createAthlete(profile);
  let currentProfile = profile;

  return weekEvents.flatMap((event, index) => {
    const weekNumber = index + 1;
    athlete.openApp(getPlanDate(weekNumber));
    if (event.profileChanges) athlete.updateProfile(event.profileChanges);
    if (event.override) athlete.overrideWeek(weekNumber, event.override);
    currentProfile = { ...currentProfile, ...event.profileChanges };

    const recentEvents = weekEvents.slice(Math.max(0, index - 2), index);
    const painAreas = recentEvents
      .filter(({ outcome }) => outcome === 'painful')
      .map(({ painArea }) => painArea);
    const limits = {
      ...currentProfile,
      ...event.override,
      injuries: [...profile.injuries, ...painAreas],
    };
    const [previousPlan, plan] = [athlete.getPlan(index), athlete.getPlan(weekNumber)];
    const previousSessions = previousPlan.sessions.filter(({ state }) => state === 'done');
    const problems = [
      ...listWeekProblems(plan.sessions, { limits, previousSessions }),
      ...(previousPlan.week ? listWeekChangeProblems(previousPlan, plan) : []),
    ];

    finishWeek(athlete, weekNumber, event);
    return problems;
  });
}
