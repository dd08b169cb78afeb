import {
  addDays,
  closeWeek,
  getWeekStart,
  overrideWeek,
  readWeekPlan,
  replayPlan,
  restartLighter,
} from '@kilomile/domain';
import { TODAY } from '../factories/athletes.js';
import { applyOperation, buildPlanRecords } from '../factories/plans.js';
import { listLogOperations } from './logOperations.js';

const DAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const KEPT_SET_LOG_DAY_COUNT = 42;

/** Returns the date of `dayName` ('Mon' to 'Sun') in a week counted from 1, the week of TODAY. */
export function getPlanDate(weekNumber, dayName = 'Mon') {
  return addDays(TODAY, (weekNumber - 1) * 7 + DAY_NAMES.indexOf(dayName));
}

// The server also loads only recent logs for the planner.
function dropOldSetLogs(records, today) {
  const firstDate = addDays(getWeekStart(today), -KEPT_SET_LOG_DAY_COUNT);
  const entries = Object.entries(records.setLog).filter(([, { date }]) => date >= firstDate);
  return { ...records, setLog: Object.fromEntries(entries) };
}

/** Returns a premium athlete with a plan. Each action replays the plan, as the server does. */
export function createAthlete({ today = TODAY, ...profileOverrides } = {}) {
  const athlete = {
    today,
    records: buildPlanRecords({ today, weeklyRunKm: 20, longestRunKm: 12, ...profileOverrides }),

    getPlan: (weekNumber) => readWeekPlan(athlete.records, getPlanDate(weekNumber)),

    findSession: (weekNumber, focus) =>
      athlete.getPlan(weekNumber).sessions.find((session) => session.focus === focus),

    openApp(date) {
      athlete.today = date;
      athlete.records = replayPlan(dropOldSetLogs(athlete.records, date), { today: date });
    },

    sendOperations(operations) {
      for (const { op, payload } of operations)
        athlete.records = applyOperation(athlete.records, op, payload);
      athlete.openApp(athlete.today);
    },

    sendOperation: (op, payload) => athlete.sendOperations([{ op, payload }]),

    updateProfile: (changes) =>
      athlete.sendOperation('updateProfile', { date: athlete.today, changes }),

    /** Takes the options of `listLogOperations`. */
    logSessions: (sessions, options) =>
      athlete.sendOperations(sessions.flatMap((session) => listLogOperations(session, options))),

    /** By default on Sunday, with every session done, effort 6 and no pain. */
    submitCheckIn(weekNumber, { date = getPlanDate(weekNumber, 'Sun'), ...answers } = {}) {
      if (date !== athlete.today) athlete.openApp(date);
      const { week, sessions } = athlete.getPlan(weekNumber);
      const completedSessionIds = sessions.map(({ id }) => id);
      athlete.records = closeWeek(athlete.records, {
        checkIn: { weekId: week.id, effort: 6, jointPain: 0, completedSessionIds, ...answers },
        today: date,
        now: new Date(`${date}T18:00:00.000Z`),
      });
    },

    /** Logs every session of the week on its Sunday, then checks in. */
    completeWeek(weekNumber, answers, logOptions) {
      athlete.today = getPlanDate(weekNumber, 'Sun');
      athlete.logSessions(athlete.getPlan(weekNumber).sessions, logOptions);
      athlete.submitCheckIn(weekNumber, answers);
    },

    overrideWeek(weekNumber, override) {
      const weekId = getPlanDate(weekNumber);
      athlete.records = overrideWeek(athlete.records, { weekId, override, today: athlete.today });
    },

    restartLighter() {
      athlete.records = restartLighter(athlete.records, athlete);
    },
  };
  return athlete;
}
