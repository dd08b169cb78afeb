import { boolean } from 'yup';
import { formatCount } from '../numbers/numberText.js';
import { checkInSchema } from '../planning/checkIn.js';
import { profileSchema } from '../profile/profileSchema.js';
import { isSessionCompleted, isSessionOpen } from '../sessions/sessions.js';

export const checkInFormSchema = checkInSchema.shape({
  jointPain: checkInSchema.fields.jointPain.required('Choose how much it hurts.'),
  weightKg: profileSchema.fields.weightKg.notRequired(),
  declinesTargets: boolean(),
});

export function createCheckInAnswers(weekId) {
  return {
    weekId,
    effort: null,
    jointPain: 0,
    painArea: null,
    completedSessionIds: [],
    takesLighterWeek: true,
    continuesRunning: false,
    weightKg: null,
    declinesTargets: false,
  };
}

/** Returns whether the stored `checkIn` has other answers than this phone's `draft` for its week. */
export function isDraftSuperseded(draft, checkIn) {
  if (draft?.weekId !== checkIn.id) return false;
  return draft.effort !== checkIn.effort || draft.jointPain !== checkIn.jointPain;
}

export function countCompletedSessions(sessions, completedSessionIds) {
  return sessions.filter(
    (session) => isSessionCompleted(session) || completedSessionIds.includes(session.id),
  ).length;
}

/**
 * Warns that a check-in would skip sessions that are still ahead. Returns null if none is. Of
 * `standIns`, only one for today's session counts, because an extra run replaces no later one.
 */
export function describeEarlyClose({ sessions, completedSessionIds, standIns = new Map(), today }) {
  const isAhead = ({ id, date }) => date > today || (date === today && !standIns.has(id));
  const upcomingSessions = sessions.filter((session) => isSessionOpen(session) && isAhead(session));
  const skippedCount =
    upcomingSessions.length - countCompletedSessions(upcomingSessions, completedSessionIds);
  if (skippedCount === 0) return null;

  const pronoun = skippedCount === 1 ? 'it' : 'them';
  return `You still have ${formatCount(skippedCount, 'session')} ahead. Checking in now marks ${pronoun} as skipped, which can hold next week back.`;
}
