import { sortBy, sumBy } from '../collections/collections.js';
import { addDays } from '../dates/dates.js';
import { findNearestRaceDistance } from '../running/raceDemands.js';
import { isWorkingSet } from '../sessions/logs.js';
import { isRace } from '../sessions/sessionTypes.js';
import {
  NO_EDITS,
  countPrescribedSets,
  filterWeekSessions,
  isSessionOpen,
  sumPrescribedKm,
} from '../sessions/sessions.js';
import { isIllWeek } from './overrides.js';
import { prescribeWeekRuns } from './prescribeSessions.js';
import { applyAdjustment } from './sessionAdjustment.js';
import { scoreWeek } from './weekScore.js';

// The first week also learns from what was logged this long before it.
export const HISTORY_DAY_COUNT = 56;

/**
 * Returns the set and run logs that count for `week`: those of its own sessions whenever they were
 * done, and all others dated from its start until `nextStartDate`.
 */
export function listWeekLogs(records, { week, nextStartDate }) {
  const fromDate = week.index === 1 ? addDays(week.startDate, -HISTORY_DAY_COUNT) : week.startDate;
  function isCounted({ sessionId, date }) {
    const weekId = records.session[sessionId]?.weekId;
    return weekId ? weekId === week.id : date >= fromDate && date < nextStartDate;
  }
  return {
    setLogs: Object.values(records.setLog).filter(isCounted),
    runLogs: sortBy(
      Object.values(records.runLog).filter(isCounted),
      ({ date, id }) => `${date} ${id}`,
    ),
  };
}

// Until its week closes, a race that is neither logged nor skipped counts as run, so that the days
// after it are easy also before the log arrives.
function findFinishedRace(week, { weekSessions, runLogs }) {
  const raceLog = runLogs.findLast(isRace);
  const pendingRace =
    week.state !== 'closed' &&
    weekSessions.find((session) => isRace(session) && isSessionOpen(session));
  const race = raceLog ?? (pendingRace && { ...pendingRace.runTarget, date: pendingRace.date });
  return race ? { distance: findNearestRaceDistance(race.distanceKm), date: race.date } : null;
}

/** Returns the distance of the whole `week`, less what the athlete trimmed or rode in place of a run. */
function calculatePlannedRunKm(week, weekSessions) {
  const runs = prescribeWeekRuns(week, {
    entries: week.layout.map((entry, order) => ({ ...entry, order })),
    previousTypes: [],
  });
  const findAdjustment = (run) =>
    weekSessions.find(({ kind, order }) => kind === 'run' && order === run.order)?.edits.adjustment;
  return sumPrescribedKm(
    runs.map((run) => applyAdjustment({ ...run, edits: NO_EDITS }, findAdjustment(run))),
  );
}

/** Returns the `{ logged, prescribed }` sets of `lift` and kilometres of `run`. */
function measureVolumes(week, { weekSessions, setLogs, runLogs }) {
  const isOwnLog = ({ date, sessionId }) =>
    date >= week.startDate || weekSessions.some(({ id }) => id === sessionId);
  return {
    lift: {
      logged: setLogs.filter(isOwnLog).filter(isWorkingSet).length,
      prescribed: countPrescribedSets(weekSessions),
    },
    run: {
      logged: sumBy(runLogs.filter(isOwnLog), (runLog) => runLog.distanceKm),
      prescribed: sumPrescribedKm(weekSessions),
    },
  };
}

/** Collects from `records` all that the outlined `week` hands to `nextWeek`. */
export function collectWeekResults(records, { week, nextWeek }) {
  const sessions = Object.values(records.session);
  const weekSessions = filterWeekSessions(sessions, week.id);
  const { setLogs, runLogs } = listWeekLogs(records, { week, nextStartDate: nextWeek.startDate });
  return {
    week,
    nextWeek,
    checkIn: records.checkIn[week.id] ?? null,
    isIll: isIllWeek(week),
    score: scoreWeek({ week, sessions, runLogs }),
    volumes: measureVolumes(week, { weekSessions, setLogs, runLogs }),
    setLogs,
    runs: runLogs.map((runLog) => ({
      runLog,
      runTarget: records.session[runLog.sessionId]?.runTarget,
    })),
    race: findFinishedRace(week, { weekSessions, runLogs }),
    plannedRunKm: calculatePlannedRunKm(week, weekSessions),
    customExercises: records.customExercise,
  };
}
