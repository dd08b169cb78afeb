import { findRuleViolations } from './recoveryRules.js';

function breaksRule(entry, otherEntries) {
  return findRuleViolations([...otherEntries, entry]).some((violation) =>
    violation.entries.includes(entry),
  );
}

/**
 * Returns every way to give each of `entries` its own one of `days` without breaking a recovery
 * rule, among themselves or with `fixedEntries`. Six entries on seven days have at most 5,040.
 */
export function listValidPlacements({ entries, days, fixedEntries = [] }) {
  if (entries.length === 0) return [[]];
  const [entry, ...laterEntries] = entries;

  return days.flatMap((day) => {
    const placedEntry = { ...entry, day };
    if (breaksRule(placedEntry, fixedEntries)) return [];
    const laterPlacements = listValidPlacements({
      entries: laterEntries,
      days: days.filter((otherDay) => otherDay !== day),
      fixedEntries: [...fixedEntries, placedEntry],
    });
    return laterPlacements.map((placement) => [placedEntry, ...placement]);
  });
}

export function isPlacementValid({ entries, days, fixedEntries }) {
  const violations = findRuleViolations([...fixedEntries, ...entries]);
  return entries.every(
    (entry) =>
      days.includes(entry.day) &&
      !violations.some((violation) => violation.entries.includes(entry)),
  );
}
