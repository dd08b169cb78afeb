import { createHash } from 'node:crypto';
import { roundToDecimals } from '@kilomile/domain';
import { createOperation } from '../apiAthlete.js';

const MINUTE_MS = 60_000;
const MINUTES_PER_SET = 2.5;
const MISSED_REP_PROBABILITY = 0.12;

/** Returns a number from 0 to 1 that is always the same for one `seed` text. */
export function getSeededFraction(seed) {
  return createHash('sha256').update(seed).digest().readUInt16BE() / 2 ** 16;
}

function addMinutes(time, minutes) {
  return new Date(time.getTime() + minutes * MINUTE_MS).toISOString();
}

function listWorkoutOperations(session, { now, seed }) {
  const sets = session.exerciseSlots.flatMap((slot) =>
    Array.from({ length: slot.sets }, (_, setIndex) => ({ slot, setIndex })),
  );
  const setOperations = sets.map(({ slot, setIndex }, index) => {
    const isRepMissed =
      setIndex === slot.sets - 1 &&
      getSeededFraction(`${seed} ${slot.id}`) < MISSED_REP_PROBABILITY;
    const setLog = {
      slotId: slot.id,
      setIndex,
      exerciseId: slot.exerciseId,
      reps: isRepMissed ? slot.reps - 1 : slot.reps,
      loadKg: slot.loadKg,
      date: session.date,
      loggedAt: addMinutes(now, index * MINUTES_PER_SET),
    };
    return createOperation('logSet', { session, setLog });
  });

  const effort = 6 + Math.round(getSeededFraction(seed));
  const finishedAt = addMinutes(now, sets.length * MINUTES_PER_SET);
  return [
    ...setOperations,
    createOperation('finishWorkout', { session, date: session.date, effort, finishedAt }),
  ];
}

function createRunOperation(session, { now, seed }) {
  const { distanceKm, durationMin, zone } = session.runTarget;
  const actualKm = roundToDecimals(distanceKm * (0.98 + getSeededFraction(seed) * 0.06), 2);
  const paceFactor = 0.974 + getSeededFraction(`${seed} pace`) * 0.024;
  const actualSec = Math.round(((durationMin * 60 * actualKm) / distanceKm) * paceFactor);
  const finishedAt = addMinutes(now, durationMin);
  return createOperation('logRun', {
    session,
    date: session.date,
    actualKm,
    actualSec,
    effort: zone + 3,
    finishedAt,
  });
}

/** Returns the operations that log `session` close to its prescription, starting at `now`. */
export function listSessionOperations(session, { now, weekIndex }) {
  const options = { now, seed: `${weekIndex} ${session.order}` };
  return session.kind === 'lift'
    ? listWorkoutOperations(session, options)
    : [createRunOperation(session, options)];
}
