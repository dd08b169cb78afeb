import { formatWeekday, getSessionTitle, listPrescribedSets } from '@kilomile/domain';
import { useServices } from '../../stores/AppContext.js';
import { useUndoableChange } from './useUndoableChange.js';

const createMove = (moves) => ({ op: 'moveSessions', payload: { moves } });
const createSkip = (sessionId) => ({ op: 'skipSession', payload: { sessionId } });
const createUnskip = (sessionId) => ({ op: 'unskipSession', payload: { sessionId } });
const createAdjust = (sessionId, adjustment) => ({
  op: 'adjustSession',
  payload: { sessionId, adjustment },
});
const createAddition = (session) => ({ op: 'addSession', payload: { session } });
const createRemoval = (sessionId) => ({ op: 'removeSession', payload: { sessionId } });

function createMoveBack(sessions) {
  return createMove(sessions.map(({ id, date }) => ({ sessionId: id, date })));
}

/** The calendar's offline changes. Each one ends in a toast with Undo. */
export function useScheduleActions() {
  const { clock } = useServices();
  const applyChange = useUndoableChange();

  return {
    adjustSession: (session, adjustment) =>
      applyChange({
        message: adjustment ? `${getSessionTitle(session)} adjusted` : 'Back to the full session',
        operations: [createAdjust(session.id, adjustment)],
        undoOperations: [createAdjust(session.id, session.edits.adjustment)],
      }),

    moveSession: (session, date) =>
      applyChange({
        message: `${getSessionTitle(session)} moved to ${formatWeekday(date)}`,
        operations: [createMove([{ sessionId: session.id, date }])],
        undoOperations: [createMoveBack([session])],
      }),

    exchangeSessions: (session, otherSession) =>
      applyChange({
        message: `${getSessionTitle(session)} and ${getSessionTitle(otherSession)} swapped`,
        operations: [
          createMove([
            { sessionId: session.id, date: otherSession.date },
            { sessionId: otherSession.id, date: session.date },
          ]),
        ],
        undoOperations: [createMoveBack([session, otherSession])],
      }),

    skipSession: (session) =>
      applyChange({
        message: `${getSessionTitle(session)} skipped`,
        operations: [createSkip(session.id)],
        undoOperations: [createUnskip(session.id)],
      }),

    unskipSession: (session) =>
      applyChange({
        message: `${getSessionTitle(session)} is back in your week`,
        operations: [createUnskip(session.id)],
        undoOperations: [createSkip(session.id)],
      }),

    addSession: (session) =>
      applyChange({
        message: `${getSessionTitle(session)} added to ${formatWeekday(session.date)}`,
        operations: [createAddition(session)],
        undoOperations: [createRemoval(session.id)],
      }),

    addFinishedWorkout(session, effort) {
      const { id, date } = session;
      const setLogIds = listPrescribedSets(session).map((set) => set.id);
      const finishedAt = clock.getNow().toISOString();
      return applyChange({
        message: `${getSessionTitle(session)} logged for ${formatWeekday(date)}`,
        operations: [{ op: 'finishWorkout', payload: { session, date, effort, finishedAt } }],
        undoOperations: [{ op: 'deleteSessionLog', payload: { sessionId: id, setLogIds } }],
      });
    },

    removeSession: (session) =>
      applyChange({
        message: `${getSessionTitle(session)} removed`,
        operations: [createRemoval(session.id)],
        undoOperations: [createAddition(session)],
      }),

    rearrangeSessions(sessions, { moves, droppedSessionIds }) {
      const movedSessions = sessions.filter(({ id }) =>
        moves.some((move) => move.sessionId === id),
      );
      return applyChange({
        message: 'Week rearranged',
        operations: [...droppedSessionIds.map(createSkip), createMove(moves)],
        undoOperations: [createMoveBack(movedSessions), ...droppedSessionIds.map(createUnskip)],
      });
    },
  };
}
