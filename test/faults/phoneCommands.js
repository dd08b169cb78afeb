import { addDays, createSetOperation, getSetLogId, sortBy, sortSessions } from '@kilomile/domain';
import fc from 'fast-check';
import { NOW, TODAY } from '../factories/athletes.js';
import { buildLogSetPayload } from '../factories/plans.js';

const DAY_CHOICES = [
  [1, 5],
  [0, 2, 4],
  [0, 1, 2, 3, 4, 5],
];

function chooseItem(items, choice) {
  return items[choice % items.length];
}

function chooseSession(phone, choice, kinds = ['lift', 'run']) {
  const sessions = sortSessions(Object.values(phone.getRecords().session));
  return chooseItem(
    sessions.filter(({ kind }) => kinds.includes(kind)),
    choice,
  );
}

/** Sets of two exercises are two sets, also where a replan gave both the same slot. */
export function getSetKey(setLog) {
  return `${getSetLogId(setLog)} ${setLog.exerciseId}`;
}

// A command that logs work returns `{ type, id, value }`: the record, and the figure that it logged.
const COMMANDS = {
  async logSet(phone, { choice, value }) {
    const { session, setLog } = buildLogSetPayload(chooseSession(phone, choice, ['lift']), {
      reps: value,
      setIndex: value % 2,
      date: TODAY,
    });
    const setLogs = Object.values(phone.getRecords().setLog);
    const loggedSetCount = setLogs.filter(({ sessionId }) => sessionId === session.id).length;
    const { op, payload } = createSetOperation(setLog, { session, loggedSetCount });
    await phone.dispatchOperation(op, payload);
    return {
      type: 'setLog',
      id: getSetKey({ ...setLog, sessionId: session.id }),
      value,
    };
  },

  async logRun(phone, { choice, value }) {
    const session = chooseSession(phone, choice, ['run']);
    await phone.dispatchOperation('logRun', {
      session,
      date: TODAY,
      actualKm: value,
      actualSec: value * 360,
      effort: 5,
      finishedAt: NOW,
    });
    return { type: 'runLog', id: session.id, value };
  },

  async checkMeal(phone, { choice }) {
    const meal = chooseItem(
      sortBy(Object.values(phone.getRecords().meal), ({ id }) => id),
      choice,
    );
    await phone.dispatchOperation('checkMeal', { meal, checkedAt: NOW });
    return { type: 'meal', id: meal.id, value: true };
  },

  async saveWeighIn(phone, { choice, value }) {
    const date = addDays(TODAY, -(choice % 3));
    await phone.dispatchOperation('saveWeighIn', { date, weightKg: 60 + value, today: TODAY });
  },

  async deleteWeighIn(phone, { choice }) {
    await phone.dispatchOperation('deleteWeighIn', {
      date: addDays(TODAY, -(choice % 3)),
      today: TODAY,
    });
  },

  async moveSession(phone, { choice, value }) {
    const move = { sessionId: chooseSession(phone, choice).id, date: addDays(TODAY, value % 14) };
    await phone.dispatchOperation('moveSessions', { moves: [move] });
  },

  async skipSession(phone, { choice }) {
    await phone.dispatchOperation('skipSession', { sessionId: chooseSession(phone, choice).id });
  },

  // The replan removes sessions, so the server refuses the other phone's moves and skips of them.
  async changeDays(phone, { choice, mode }) {
    await phone.dispatchOperation('updateProfile', {
      date: TODAY,
      changes: { availableDays: chooseItem(DAY_CHOICES, choice) },
    });
    await phone.syncNow(mode);
  },

  submitCheckIn: (phone, { mode }) =>
    phone.callRoute(
      '/checkin',
      { weekId: TODAY, effort: 6, jointPain: 0, completedSessionIds: [] },
      mode,
    ),
  syncNow: (phone, { mode }) => phone.syncNow(mode),
  restartApp: (phone) => phone.restartApp(),
  discardRefusals: (phone) => phone.discardRefusals(),
};

export const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS), 'syncNow', 'logSet'),
  phoneIndex: fc.constantFrom(0, 1),
  choice: fc.nat(11),
  value: fc.integer({ min: 1, max: 40 }),
  mode: fc.constantFrom('online', 'online', 'loseResponse', 'repeatRequest', 'revokeToken'),
});

export function runCommand(phones, command) {
  return COMMANDS[command.name](phones[command.phoneIndex], command);
}
