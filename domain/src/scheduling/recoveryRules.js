import { DAYS_PER_WEEK } from '../dates/dates.js';
import {
  isDemanding,
  isHardSession,
  isHeavyLower,
  isKeyRun,
  isRace,
} from '../sessions/sessionTypes.js';

// An entry is `{ day, focus }`. `day` counts from the week's Monday, so −1 is the Sunday before.

const LEG_REST_DAYS_BEFORE_RACE = 5;
const EASY_DAYS_BEFORE_RACE = 2;

function findPairRule(first, second) {
  const gapDays = second.day - first.day;
  if (gapDays < 0 || first === second) return null;
  if (isHeavyLower(first) && isKeyRun(second) && gapDays <= 1) return 'heavyBeforeKeyRun';
  if (!isRace(second) || isRace(first)) return null;
  if (isHeavyLower(first) && gapDays <= LEG_REST_DAYS_BEFORE_RACE) return 'heavyBeforeRace';
  return gapDays <= EASY_DAYS_BEFORE_RACE ? 'hardBeforeRace' : null;
}

function findPairViolations(entries) {
  const violations = [];
  for (const first of entries) {
    for (const second of entries) {
      const rule = findPairRule(first, second);
      if (rule) violations.push({ rule, entries: [first, second] });
    }
  }
  return violations;
}

function findHardStreakViolations(entries) {
  const hardEntries = entries.filter(isHardSession).sort((first, second) => first.day - second.day);
  const violations = [];
  for (let index = 2; index < hardEntries.length; index += 1) {
    const streak = hardEntries.slice(index - 2, index + 1);
    if (streak[1].day - streak[0].day <= 1 && streak[2].day - streak[1].day <= 1)
      violations.push({ rule: 'hardStreak', entries: streak });
  }
  return violations;
}

/** Returns one `{ rule, entries }` for each broken recovery rule. */
export function findRuleViolations(entries) {
  const demandingEntries = entries.filter(isDemanding);
  return [...findPairViolations(demandingEntries), ...findHardStreakViolations(demandingEntries)];
}

export function breaksRule(entry, otherEntries) {
  if (!isDemanding(entry)) return false;
  return findRuleViolations([...otherEntries, entry]).some((violation) =>
    violation.entries.includes(entry),
  );
}

export function isInWeek({ day }) {
  return day >= 0 && day < DAYS_PER_WEEK;
}

/** A day with only another activity still counts as rest. */
export function hasRestDay(entries) {
  const sessions = entries.filter((entry) => isInWeek(entry) && entry.focus !== 'hardActivity');
  return new Set(sessions.map((entry) => entry.day)).size < DAYS_PER_WEEK;
}
