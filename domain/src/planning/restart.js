import { DAYS_PER_WEEK, addDays } from '../dates/dates.js';
import { isSessionCompleted } from '../sessions/sessions.js';
import { isRestartWeek } from './reductions.js';

/** Returns the restart fields of the next TrainingState. A restart lasts until half a week is trained. */
export function advanceRestart({ week, nextWeek, score, setLogs, runs }) {
  const breakDate = addDays(nextWeek.firstDate, -DAYS_PER_WEEK);
  const logs = [...setLogs, ...runs.map(({ runLog }) => runLog)];
  const isPlanNew = week.index === 1 && week.firstDate > breakDate;
  // The week before a draft still has days left, and an offline phone keeps the draft as it is.
  const hasHadBreak =
    nextWeek.state !== 'draft' && !isPlanNew && !logs.some(({ date }) => date >= breakDate);
  return {
    isReturning: hasHadBreak || Boolean(week.override?.isIll),
    isRestarting: isRestartWeek(week) && score.all.doneCount < week.layout.length / 2,
  };
}

/** After a break or an illness, a lighter restart is on offer until the first session back. */
export function canRestartLighter({ week, sessions, runLogs }) {
  if (week.state !== 'active' || week.override?.isIll || isRestartWeek(week)) return false;
  const training = [...sessions.filter(isSessionCompleted), ...runLogs];
  return week.trainingState.isReturning && !training.some(({ date }) => date >= week.startDate);
}
