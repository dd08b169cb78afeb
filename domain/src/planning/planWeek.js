import isDeepEqual from 'fast-deep-equal';
import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { applySetLogs } from '../lifting/workoutResults.js';
import { filterWeekSessions, isSessionStarted, sortSessions } from '../sessions/sessions.js';
import { applySessionEdits } from './applySessionEdits.js';
import { SCHEDULE_FIELDS, haveInputsChanged } from './planInputs.js';
import { prescribeSessions } from './prescribeSessions.js';
import { scheduleSessions } from './scheduleSessions.js';
import { advanceTrainingState, applyChangedAnswers } from './trainingState.js';
import { listWeekChanges } from './weekChanges.js';
import { getLiftingContext } from './weekContexts.js';
import { outlineWeek } from './weekOutline.js';
import { collectWeekResults, listWeekLogs } from './weekResults.js';

// These functions take a record set. `storedWeek` is a week as it was last planned, or as it was created.

const PLACEMENT_FIELDS = [...SCHEDULE_FIELDS, 'activityPlans', 'raceGoal'];

/**
 * Opens `storedWeek` under `planInputs`, with the state that `previousWeek` hands on, or else with
 * its own stored state. Returns the outlined `week`, and the `progression` from the previous one.
 */
export function openWeek(records, { storedWeek, previousWeek, planInputs }) {
  const earlierWeek = previousWeek ?? storedWeek;
  const { trainingState: openingState, progression } = previousWeek
    ? advanceTrainingState(
        previousWeek.trainingState,
        collectWeekResults(records, { week: previousWeek, nextWeek: storedWeek }),
      )
    : storedWeek;
  const trainingState = applyChangedAnswers(openingState, {
    previousInputs: earlierWeek.planInputs,
    planInputs,
    date: storedWeek.firstDate,
  });
  const week = outlineWeek(
    { ...storedWeek, planInputs, trainingState },
    { earlierWeek, customExercises: records.customExercise },
  );
  return { week, progression };
}

// A move, a skip, a swap or an added session alone leaves the other sessions on their days.
function isScheduleCurrent(week, storedWeek) {
  const storedLayout = storedWeek.layout.map(({ placement, ...entry }) => entry);
  const hasNewDays = haveInputsChanged(storedWeek.planInputs, week.planInputs, PLACEMENT_FIELDS);
  return !hasNewDays && isDeepEqual(week.layout, storedLayout);
}

/**
 * Runs the pipeline on the opened `week`, and returns its `{ week, sessions, isRescheduled }`.
 * `shouldReschedule` places its sessions again even if its inputs and layout are unchanged.
 */
export function planWeek(
  records,
  { week, storedWeek, previousWeek, progression, today, shouldReschedule },
) {
  const allSessions = Object.values(records.session);
  const previousPlan = previousWeek && {
    week: previousWeek,
    sessions: filterWeekSessions(allSessions, previousWeek.id),
  };

  const isRescheduled = shouldReschedule || !isScheduleCurrent(week, storedWeek);
  const schedule = isRescheduled
    ? scheduleSessions(week, {
        sessions: allSessions,
        activityLogs: Object.values(records.activityLog),
        today,
      })
    : {
        week: { ...week, layout: storedWeek.layout },
        sessions: filterWeekSessions(allSessions, week.id),
      };

  // This week's sets already correct the loads of its later workouts.
  const openingContext = getLiftingContext(week, { customExercises: records.customExercise });
  const { setLogs } = listWeekLogs(records, {
    week,
    nextStartDate: addDays(week.startDate, DAYS_PER_WEEK),
  });
  const { strength } = applySetLogs(openingContext.lifter, setLogs);
  const liftingContext = getLiftingContext(week, {
    customExercises: records.customExercise,
    strength,
  });

  const previousTypes = previousPlan?.sessions.map((session) => session.workoutType) ?? [];
  const prescriptions = prescribeSessions(schedule.week, { liftingContext, previousTypes });
  // A late fact changes missed sessions too, as it would have if it had been known in time.
  const hasNewState = !isDeepEqual(week.trainingState, storedWeek.trainingState);
  const firstChangedDate = hasNewState && week.startDate < today ? week.startDate : today;
  const sessions = schedule.sessions.flatMap((session) => {
    if (isSessionStarted(session) || session.date < firstChangedDate) return [session];
    const prescription = prescriptions.get(session.id);
    return prescription ? [applySessionEdits(session, { prescription, liftingContext })] : [];
  });

  // The first week that a migration kept has no previous state to compare with.
  const plan = { week: schedule.week, sessions: sortSessions(sessions) };
  const canCompare = previousWeek !== undefined || week.index === 1;
  const adjustments = canCompare
    ? listWeekChanges({ previousPlan, plan, progression })
    : week.adjustments;
  return { ...plan, week: { ...plan.week, adjustments }, isRescheduled };
}
