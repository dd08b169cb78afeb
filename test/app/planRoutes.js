import {
  DAYS_PER_WEEK,
  addDays,
  reconcilePlan,
  closeWeek,
  listPlanChanges,
  overrideWeek,
  restartLighter,
  startPlan,
} from '@kilomile/domain';

/** The in-memory server's plan routes, on the domain's own commands. */
export function createPlanRoutes({ records, saveChanges, clock }) {
  function previewCommand(command, options) {
    const today = clock.getToday();
    return command(reconcilePlan(records, today), { ...options, today, now: clock.getNow() });
  }

  function runCommand(command, options) {
    saveChanges(listPlanChanges(records, previewCommand(command, options)));
    return {};
  }

  return {
    'POST /plan/generate': () => runCommand(startPlan),
    'POST /plan/restart': () => runCommand(restartLighter),
    'POST /plan/override': (body) => runCommand(overrideWeek, body),
    'POST /plan/override/preview'(body) {
      const { week, session } = previewCommand(overrideWeek, body);
      return {
        week: week[body.weekId],
        sessions: Object.values(session).filter(({ weekId }) => weekId === body.weekId),
      };
    },
    'POST /checkin'(checkIn) {
      runCommand(closeWeek, { checkIn });
      return {
        checkIn: records.checkIn[checkIn.weekId],
        week: records.week[addDays(checkIn.weekId, DAYS_PER_WEEK)],
      };
    },
  };
}
