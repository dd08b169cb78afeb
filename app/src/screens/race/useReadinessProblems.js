import { generateWeek, getWeekStart, listReadinessProblems, listWeeks } from '@kilomile/domain';
import { useMemo } from 'react';
import { useProfile, useRecords, useRunZones } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

/** Returns why the athlete cannot get ready for `raceGoal`, which may be null. */
export function useReadinessProblems(raceGoal) {
  const today = useToday();
  const profile = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(today);
  const latestWeek = useRecords((records) => listWeeks(records).at(-1));
  // Without a plan, the athlete is judged on the first week that their answers would give.
  const week = useMemo(
    () =>
      latestWeek ??
      generateWeek({ profile, startDate: getWeekStart(today), thresholdPaceSecPerKm }).week,
    [latestWeek, profile, today, thresholdPaceSecPerKm],
  );

  if (!raceGoal) return [];
  return listReadinessProblems({ week, raceGoal, today, distanceUnit: profile.distanceUnit });
}
