import { formatWeekday } from '../dates/dateFormats.js';
import { countDaysBetween, getWeekStart } from '../dates/dates.js';
import { getSessionTitle } from '../sessions/sessionText.js';
import { findRuleViolations, hasRestDay, isInWeek } from './recoveryRules.js';

const RULE_TITLES = {
  heavyBeforeKeyRun: 'Heavy legs before a key run',
  heavyBeforeRace: 'Heavy legs before your race',
  hardBeforeRace: 'Too close to your race',
  hardStreak: 'Three hard sessions in a row',
  noRestDay: 'No rest day',
};

function describeEntry(entry) {
  return `${getSessionTitle(entry)} on ${formatWeekday(entry.date)}`;
}

function describeHeavyBeforeKeyRun([lift, run]) {
  if (lift.date !== run.date)
    return `${describeEntry(lift)} leaves your legs tired for ${describeEntry(run)}.`;
  return `${getSessionTitle(lift)} and ${getSessionTitle(run)} are both on ${formatWeekday(run.date)}, and each needs fresh legs.`;
}

function describeViolation({ rule, entries }) {
  if (rule === 'heavyBeforeKeyRun') return describeHeavyBeforeKeyRun(entries);
  const [first, second, third] = entries.map(describeEntry);
  if (rule === 'heavyBeforeRace') return `${first} is within five days of your race.`;
  if (rule === 'hardBeforeRace') return `${first} would leave you tired for your race.`;
  if (rule === 'hardStreak')
    return `${first}, ${second} and ${third} leave no easy day between them.`;
  return 'Every day of this week has a session. Keep one day free.';
}

/**
 * Returns `{ rule, title, message, sessionIds }` for each rule that the week from `startDate`
 * breaks. `sessions` should include the weeks before and after it, and no missed session.
 */
export function listRecoveryWarnings(sessions, startDate) {
  const entries = sessions
    .filter((session) => session.state !== 'skipped')
    .map((session) => ({ ...session, day: countDaysBetween(startDate, session.date) }));
  const violations = findRuleViolations(entries).filter((violation) =>
    violation.entries.some(isInWeek),
  );

  if (!hasRestDay(entries))
    violations.push({ rule: 'noRestDay', entries: entries.filter(isInWeek) });

  return violations.map((violation) => ({
    rule: violation.rule,
    title: RULE_TITLES[violation.rule],
    message: describeViolation(violation),
    sessionIds: violation.entries.map((entry) => entry.id),
  }));
}

/** Returns the warnings that `session` would be part of on `date`. */
export function listMoveWarnings({ session, date, sessions }) {
  const otherSessions = sessions.filter(({ id }) => id !== session.id);
  const warnings = listRecoveryWarnings(
    [...otherSessions, { ...session, date, state: 'planned' }],
    getWeekStart(date),
  );
  return warnings.filter((warning) => warning.sessionIds.includes(session.id));
}
