/**
 * By a session's `focus`. The recovery rules limit `isHard` sessions in a row, and keep a session
 * that `loadsLegs` away from an `isKeyRun`. 'hardActivity' is no session: it stands for a ride,
 * class or match in those rules.
 */
export const SESSION_TYPES = {
  lower: { kind: 'lift', label: 'Lower body', isHard: true, loadsLegs: true, isKeyRun: false },
  upper: { kind: 'lift', label: 'Upper body', isHard: false, loadsLegs: false, isKeyRun: false },
  full: { kind: 'lift', label: 'Full body', isHard: true, loadsLegs: true, isKeyRun: false },
  easy: { kind: 'run', label: 'Easy run', isHard: false, loadsLegs: false, isKeyRun: false },
  tempo: { kind: 'run', label: 'Tempo run', isHard: true, loadsLegs: false, isKeyRun: false },
  interval: { kind: 'run', label: 'Intervals', isHard: true, loadsLegs: false, isKeyRun: true },
  long: { kind: 'run', label: 'Long run', isHard: false, loadsLegs: false, isKeyRun: true },
  race: { kind: 'run', label: 'Race day', isHard: true, loadsLegs: false, isKeyRun: false },
  hardActivity: {
    kind: 'activity',
    label: 'Activity',
    isHard: true,
    loadsLegs: false,
    isKeyRun: false,
  },
};

export function getFocusKind(focus) {
  return SESSION_TYPES[focus].kind;
}

export function isLiftFocus(focus) {
  return getFocusKind(focus) === 'lift';
}

export const LIFT_FOCUSES = Object.keys(SESSION_TYPES).filter(isLiftFocus);
export const RUN_FOCUSES = Object.keys(SESSION_TYPES).filter(
  (focus) => getFocusKind(focus) === 'run',
);

export function getFocusLabel(focus) {
  return SESSION_TYPES[focus].label;
}

export function isLift({ focus }) {
  return isLiftFocus(focus);
}

export function isRace({ focus }) {
  return focus === 'race';
}

export function isTrainingRun({ focus }) {
  return getFocusKind(focus) === 'run' && focus !== 'race';
}

export function isQualityRun(session) {
  return isTrainingRun(session) && isHardSession(session);
}

export function isHeavyLower({ focus }) {
  return SESSION_TYPES[focus].loadsLegs;
}

export function isKeyRun({ focus }) {
  return SESSION_TYPES[focus].isKeyRun;
}

export function isHardSession({ focus }) {
  return SESSION_TYPES[focus].isHard;
}

/** The long run is not a hard session, but it still tires the legs. */
export function isDemanding(session) {
  return isHardSession(session) || isKeyRun(session);
}
