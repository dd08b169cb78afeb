const PREPARATION_SEC = 5;

function listHoldPhases({ holdSec, isUnilateral }) {
  const createPause = (label, heldSec = 0) => ({ label, durationSec: PREPARATION_SEC, heldSec });
  const createHold = (label) => ({ label, durationSec: holdSec });
  if (!isUnilateral) return [createPause('Get ready'), createHold('Hold')];
  return [
    createPause('Get ready'),
    createHold('First side'),
    createPause('Switch sides', holdSec),
    createHold('Second side'),
  ];
}

/**
 * Returns the `{ label, remainingSec, remainingFraction, heldSec }` of a timed hold after
 * `elapsedSec`, or null once it is over. `heldSec` is what stopping now would log.
 */
export function getHoldPhase({ holdSec, isUnilateral, elapsedSec }) {
  let phaseElapsedSec = elapsedSec;
  for (const phase of listHoldPhases({ holdSec, isUnilateral })) {
    const { label, durationSec, heldSec = phaseElapsedSec } = phase;
    const remainingSec = durationSec - phaseElapsedSec;
    if (remainingSec > 0) {
      return { label, remainingSec, remainingFraction: remainingSec / durationSec, heldSec };
    }
    phaseElapsedSec -= durationSec;
  }
  return null;
}
