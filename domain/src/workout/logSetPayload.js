import { isSessionStarted } from '../training/sessions.js';

/** The operation that started `session` carried all its slots, so a later set carries only its own. */
export function createLogSetPayload(session, setLog) {
  if (!isSessionStarted(session)) return { session, setLog };
  const exerciseSlots = session.exerciseSlots.filter((slot) => slot.id === setLog.slotId);
  return { session: { ...session, exerciseSlots }, setLog };
}
