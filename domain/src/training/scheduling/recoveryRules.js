import { sortBy } from '../../collections/collections.js';

// An entry is `{ day, focus }`. `day` counts from the week's Monday, so −1 is the Sunday before.

const HEAVY_LOWER_FOCUSES = ['lower', 'full'];
const KEY_RUN_FOCUSES = ['long', 'interval'];
const HARD_FOCUSES = [...HEAVY_LOWER_FOCUSES, 'tempo', 'interval', 'race'];
const LEG_REST_DAYS_BEFORE_RACE = 5;

export function isHeavyLower({ focus }) {
  return HEAVY_LOWER_FOCUSES.includes(focus);
}

export function isKeyRun({ focus }) {
  return KEY_RUN_FOCUSES.includes(focus);
}

export function isHardSession({ focus }) {
  return HARD_FOCUSES.includes(focus);
}

function findLegViolations(entries) {
  const violations = [];
  for (const lift of entries.filter(isHeavyLower)) {
    for (const run of entries.filter((entry) => entry.day >= lift.day)) {
      const gapDays = run.day - lift.day;
      if (isKeyRun(run) && gapDays <= 1)
        violations.push({ rule: 'heavyBeforeKeyRun', entries: [lift, run] });
      if (run.focus === 'race' && gapDays <= LEG_REST_DAYS_BEFORE_RACE)
        violations.push({ rule: 'heavyBeforeRace', entries: [lift, run] });
    }
  }
  return violations;
}

function findHardStreakViolations(entries) {
  const hardEntries = sortBy(entries.filter(isHardSession), (entry) => entry.day);
  return hardEntries
    .map((_, index) => hardEntries.slice(index, index + 3))
    .filter(
      ([first, second, third]) =>
        third && second.day - first.day <= 1 && third.day - second.day <= 1,
    )
    .map((streak) => ({ rule: 'hardStreak', entries: streak }));
}

/** Returns one `{ rule, entries }` for each broken recovery rule. */
export function findRuleViolations(entries) {
  return [...findLegViolations(entries), ...findHardStreakViolations(entries)];
}
