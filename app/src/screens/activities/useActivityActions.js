import { ACTIVITY_TYPE_LABELS, formatWeekday, getActivityTitle } from '@kilomile/domain';
import { useServices } from '../../stores/AppContext.js';
import { useUndoableChange } from '../calendar/useUndoableChange.js';

const createPlanSave = (payload) => ({ op: 'saveActivityPlan', payload });
const createPlanDeletion = ({ id }) => ({ op: 'deleteActivityPlan', payload: { id } });
const createLogDeletion = ({ id }) => ({
  op: 'deleteSessionLog',
  payload: { sessionId: id, setLogIds: [] },
});

const omitUndefined = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** Each action takes entries of `listActivities`, works offline and ends in a toast with Undo. */
export function useActivityActions() {
  const { clock } = useServices();
  const applyChange = useUndoableChange();

  // `session` is the run that a ride replaces. Undefined fields keep their stored values.
  function createLogSave({
    id,
    date,
    type,
    durationMin,
    effort,
    note,
    source,
    startedAt,
    session,
  }) {
    const fields = { id, date, type, durationMin, effort, note, source, startedAt, session };
    return {
      op: 'saveActivityLog',
      payload: { ...omitUndefined(fields), loggedAt: clock.getNow().toISOString() },
    };
  }

  return {
    logActivity: (activity, changes) =>
      applyChange({
        message: `${getActivityTitle({ ...activity, ...changes })} logged`,
        operations: [createLogSave({ ...activity, ...changes })],
        undoOperations: [
          activity.state === 'done' ? createLogSave(activity) : createLogDeletion(activity),
        ],
      }),

    deleteLog: (activity) =>
      applyChange({
        message: `${getActivityTitle(activity)} deleted`,
        operations: [createLogDeletion(activity)],
        undoOperations: [createLogSave(activity)],
      }),

    savePlan: (plan, previousPlan) =>
      applyChange({
        message: `${ACTIVITY_TYPE_LABELS[plan.type]} planned for ${plan.lastDate ? '' : 'every '}${formatWeekday(plan.firstDate)}`,
        operations: [createPlanSave(plan)],
        undoOperations: [previousPlan ? createPlanSave(previousPlan) : createPlanDeletion(plan)],
      }),

    addPlans: (plans) =>
      applyChange({
        message: 'Added to your week',
        operations: plans.map(createPlanSave),
        undoOperations: plans.map(createPlanDeletion),
      }),

    skipOccurrence: ({ plan, date }) =>
      applyChange({
        message: `${ACTIVITY_TYPE_LABELS[plan.type]} skipped this time`,
        operations: [createPlanSave({ ...plan, skippedDates: [...plan.skippedDates, date] })],
        undoOperations: [createPlanSave(plan)],
      }),

    deletePlan: ({ plan }) =>
      applyChange({
        message: `${ACTIVITY_TYPE_LABELS[plan.type]} removed`,
        operations: [createPlanDeletion(plan)],
        undoOperations: [createPlanSave(plan)],
      }),
  };
}
