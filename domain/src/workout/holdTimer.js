const PREPARATION_SEC = 5;

function listHoldPhases({ holdSec, isUnilateral }) {
  const createPause = (label) => ({ label, durationSec: PREPARATION_SEC, isHolding: false });
  const createHold = (label) => ({ label, durationSec: holdSec, isHolding: true });
  if (!isUnilateral) return [createPause('Get ready'), createHold('Hold')];
  return [
    createPause('Get ready'),
    createHold('First side'),
    createPause('Switch sides'),
    createHold('Second side'),
  ];
}

/**
 * Returns the `{ label, remainingSec, remainingFraction, heldSec }` of a timed hold after
 * `elapsedSec`, or null once it is over. `heldSec` is what stopping now would log.
 */
export function getHoldPhase({ holdSec, isUnilateral, elapsedSec }) {
  let phaseElapsedSec = elapsedSec;
  for (const { label, durationSec, isHolding } of listHoldPhases({ holdSec, isUnilateral })) {
    const remainingSec = durationSec - phaseElapsedSec;
    if (remainingSec > 0) {
      const heldSec = isHolding ? phaseElapsedSec : 0;
      return { label, remainingSec, remainingFraction: remainingSec / durationSec, heldSec };
    }
    phaseElapsedSec -= durationSec;
  }
  return null;
}
