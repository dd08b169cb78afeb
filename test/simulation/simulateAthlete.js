import {
  DAYS_PER_WEEK,
  PROFILE_ID,
  addDays,
  advancePlan,
  closeWeek,
  getWeekEnd,
  listWeeks,
  overrideWeek,
  restartLighter,
} from '@kilomile/domain';
import { NOW, TODAY } from '../factories/athletes.js';
import { changeProfile } from '../factories/planEvents.js';
import {
  applyOperation,
  buildLogSetPayload,
  buildPlanRecords,
  readWeekPlan,
} from '../factories/plans.js';
import { listNutritionProblems } from './nutritionChecks.js';
import { listSchemaProblems, listWeekProblems } from './planChecks.js';
import { listRampProblems, listUnexplainedChanges } from './progressionChecks.js';

const ANSWERS_BY_OUTCOME = {
  good: { effort: 6, jointPain: 0, skippedCount: 0 },
  mixed: { effort: 7, jointPain: 3, skippedCount: 2 },
  hard: { effort: 9, jointPain: 1, skippedCount: 0 },
  painful: { effort: 7, jointPain: 6, skippedCount: 0 },
};

function logRun(records, session, { paceFactor }) {
  const { distanceKm, durationMin } = session.runTarget;
  const result = {
    actualKm: distanceKm,
    actualSec: Math.round(durationMin * 60 * paceFactor),
    effort: paceFactor > 1 ? 7 : 4,
  };
  return applyOperation(records, 'logRun', {
    session,
    date: session.date,
    finishedAt: NOW,
    ...result,
  });
}

// Only a changed load is logged; a lift without logs counts as done as prescribed.
function logLift(records, session, { loadFactor }) {
  const { loadKg } = session.exerciseSlots[0];
  if (loadFactor === 1 || loadKg === null) return records;
  return applyOperation(
    records,
    'logSet',
    buildLogSetPayload(session, { loadKg: loadKg * loadFactor }),
  );
}

function trainWeek(records, { week, sessions }, event) {
  const { skippedCount, ...answers } = ANSWERS_BY_OUTCOME[event.outcome];
  const doneSessions = sessions.slice(skippedCount);
  let loggedRecords = records;
  for (const session of doneSessions) {
    const logSession = session.kind === 'run' ? logRun : logLift;
    loggedRecords = logSession(loggedRecords, session, event);
  }
  const checkIn = {
    ...answers,
    weekId: week.id,
    painArea: event.painArea,
    completedSessionIds: doneSessions.map(({ id }) => id),
  };
  return closeWeek(loggedRecords, { checkIn, today: getWeekEnd(week.id), now: new Date(NOW) });
}

function listProblems(records, weekId) {
  const profile = records.profile[PROFILE_ID];
  const plan = readWeekPlan(records, weekId);
  const previousPlan = readWeekPlan(records, addDays(weekId, -DAYS_PER_WEEK));
  const earlierSessions = Object.values(records.session).filter(
    (session) => session.weekId < weekId,
  );
  return [
    ...listWeekProblems(plan, previousPlan.sessions),
    ...listSchemaProblems(plan),
    ...listRampProblems({ ...plan, profile, earlierSessions, planStartDate: TODAY }),
    ...listNutritionProblems({ profile, weekId, sessions: Object.values(records.session) }),
    ...(previousPlan.week ? listUnexplainedChanges({ profile, previousPlan, plan }) : []),
  ];
}

/** Simulates one week for each of `weekEvents`, and returns every problem in those weeks. */
export function simulateAthlete({ profile, weekEvents }) {
  let records = buildPlanRecords(profile);
  const [{ startDate }] = listWeeks(records);

  return weekEvents.flatMap((event, weekIndex) => {
    if (event.outcome === 'absent') return [];
    const today = addDays(startDate, weekIndex * DAYS_PER_WEEK);
    records = restartLighter(advancePlan(records, today), { today });
    if (event.profileChanges) records = changeProfile(records, today, event.profileChanges);
    if (event.override)
      records = overrideWeek(records, { weekId: today, override: event.override, today });

    const problems = listProblems(records, today);
    records = trainWeek(records, readWeekPlan(records, today), event);
    return problems;
  });
}
