import { addDays, createUnplannedSession } from '@kilomile/domain';
import fc from 'fast-check';
import { buildUnplannedRun } from '../factories/ownTraining.js';
import { createAthlete, getPlanDate } from './createAthlete.js';
import { listLogOperations } from './logOperations.js';

// A fact is `{ date, delayDays }` with the `operations` of one session, or with a `checkIn`.
// No session is only marked done: its assumed logs are whatever was prescribed at that moment.

const WEEK_COUNT = 3;
const LAST_DATE = getPlanDate(WEEK_COUNT + 1, 'Wed');

const createChoice = (...values) => fc.constantFrom(...values);
const createList = (arbitrary, length) =>
  fc.array(arbitrary, { minLength: length, maxLength: length });

const dayArbitrary = fc.record({
  action: createChoice('log', 'log', 'log', 'log', 'skip', 'miss'),
  extra: createChoice(null, null, null, 'run', 'lift'),
  loadFactor: createChoice(0.8, 1, 1, 1.1, 1.5),
  repChange: createChoice(-3, 0, 0, 4),
  paceFactor: createChoice(0.9, 1, 1.1),
  delayDays: fc.integer({ min: 0, max: 21 }),
});

const checkInArbitrary = fc.record({
  effort: createChoice(5, 6, 7, 8, 9),
  jointPain: createChoice(0, 0, 0, 3, 6),
  painArea: createChoice('knee', 'shoulder'),
  delayDays: fc.integer({ min: 0, max: 3 }),
});

export const weeksArbitrary = createList(
  fc.record({ days: createList(dayArbitrary, 7), checkIn: checkInArbitrary }),
  WEEK_COUNT,
);

function listSessionOperations(session, { action, loadFactor, repChange, paceFactor }) {
  if (action === 'skip') return [{ op: 'skipSession', payload: { sessionId: session.id } }];
  if (action !== 'log') return [];

  const listSets = ({ sets, reps, loadKg }) =>
    Array.from({ length: sets }, () => ({
      reps: Math.max(1, reps + repChange),
      loadKg: loadKg && loadKg * loadFactor,
    }));
  return listLogOperations(session, { listSets, paceFactor });
}

function listExtraOperations(date, { extra, loadFactor }) {
  const run = buildUnplannedRun({ id: `run-${date}`, date, effort: 5 });
  if (extra === 'run') return [{ op: 'saveRunLog', payload: run }];
  if (extra !== 'lift') return [];

  const slot = {
    id: 'added',
    exerciseId: 'bench-press',
    role: 'main',
    origin: 'added',
    restSec: 90,
  };
  const exerciseSlots = [{ ...slot, sets: 3, reps: 8, loadKg: 60 * loadFactor }];
  return listLogOperations({
    ...createUnplannedSession({ id: `lift-${date}`, date, focus: 'upper' }),
    exerciseSlots,
  });
}

function deliverFact(athlete, { operations, checkIn }, date) {
  if (date !== athlete.today) athlete.openApp(date);
  if (checkIn) athlete.submitCheckIn(checkIn.weekNumber, { ...checkIn, date });
  else athlete.sendOperations(operations);
}

/** Simulates `weeks`, with every fact delivered on its day. Returns the `athlete` and the `facts`. */
export function simulateTimelyFacts(weeks) {
  const athlete = createAthlete();
  const facts = [];
  function addFact(fact) {
    facts.push(fact);
    deliverFact(athlete, fact, fact.date);
  }

  for (const [weekIndex, { days, checkIn }] of weeks.entries()) {
    const weekNumber = weekIndex + 1;
    const completedSessionIds = [];
    for (const [dayIndex, day] of days.entries()) {
      const date = addDays(getPlanDate(weekNumber), dayIndex);
      const sessions = athlete
        .getPlan(weekNumber)
        .sessions.filter((session) => session.date === date);
      if (day.action === 'log') completedSessionIds.push(...sessions.map(({ id }) => id));
      const operations = [
        ...sessions.flatMap((session) => listSessionOperations(session, day)),
        ...listExtraOperations(date, day),
      ];
      addFact({ date, delayDays: day.delayDays, operations });
    }
    const { delayDays, ...answers } = checkIn;
    addFact({
      date: getPlanDate(weekNumber, 'Sun'),
      delayDays,
      checkIn: { ...answers, weekNumber, completedSessionIds },
    });
  }
  athlete.openApp(LAST_DATE);
  return { athlete, facts };
}

/** Returns an athlete who opens the app every Monday, and whose `facts` each arrive after their delay. */
export function simulateDelayedFacts(facts) {
  const mondayVisits = [2, 3, 4].map((weekNumber) => ({
    date: getPlanDate(weekNumber),
    delayDays: 0,
    operations: [],
  }));
  const getArrivalDate = ({ date, delayDays }) => [addDays(date, delayDays), LAST_DATE].sort()[0];
  const arrivals = [...mondayVisits, ...facts.toReversed()]
    .map((fact) => ({ fact, date: getArrivalDate(fact) }))
    .sort((first, second) => first.date.localeCompare(second.date));

  const athlete = createAthlete();
  for (const { fact, date } of arrivals) deliverFact(athlete, fact, date);
  athlete.openApp(LAST_DATE);
  return athlete;
}
