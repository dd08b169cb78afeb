import { createSession } from '@kilomile/domain';
import { TODAY } from './athletes.js';

const BENCH_PRESS_SLOT = {
  id: 'push',
  exerciseId: 'bench-press',
  role: 'main',
  origin: 'plan',
  sets: 4,
  reps: 8,
  loadKg: 60,
  restSec: 120,
};

function buildSession({ focus, date = TODAY, ...fields }) {
  return { ...createSession({ id: `${date}/${focus}`, weekId: TODAY, date, focus }), ...fields };
}

/** A session of the week from TODAY with 4 × 8 bench presses at 60 kg. */
export function buildLift(overrides) {
  return buildSession({ focus: 'upper', exerciseSlots: [BENCH_PRESS_SLOT], ...overrides });
}

/** A session of the week from TODAY with 8 km in 50 minutes. */
export function buildRun(overrides) {
  const steps = [{ kind: 'run', zone: 2, durationSec: 3000 }];
  const runTarget = { zone: 2, distanceKm: 8, durationMin: 50, steps };
  return buildSession({ focus: 'easy', runTarget, ...overrides });
}

export function buildSetLogs(session, setCount) {
  const [{ id: slotId, exerciseId, reps, loadKg }] = session.exerciseSlots;
  return Array.from({ length: setCount }, (_, setIndex) => ({
    id: `${session.id}:${slotId}:${setIndex}`,
    sessionId: session.id,
    exerciseId,
    reps,
    loadKg,
    date: session.date,
  }));
}
