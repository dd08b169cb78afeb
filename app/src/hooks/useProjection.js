import { PROJECTION_RECORD_TYPES, getFirstProjectionDate } from '@kilomile/domain';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { shallow as isShallowEqual } from 'zustand/shallow';
import { useErrorStore } from '../stores/AppContext.js';
import { useLoadedDateRange } from './useLoadedDateRange.js';
import { useHasPlan } from './usePlan.js';
import { useProfile, useRecords } from './useRecords.js';
import { useToday } from './useToday.js';

// Lets a screen appear, and quick changes end, before the planner runs.
const START_DELAY_MS = 150;

// The latest outcome of each calculation, shared between screens. It is released with its profile.
const outcomesByProfile = new WeakMap();

function saveOutcome(calculate, outcome) {
  const outcomes = outcomesByProfile.get(outcome.profile) ?? new Map();
  outcomesByProfile.set(outcome.profile, outcomes.set(calculate, outcome));
}

function pickProjectionRecords(records) {
  return Object.fromEntries(PROJECTION_RECORD_TYPES.map((type) => [type, records[type]]));
}

/** Returns null while the screen is covered, so that logging a set elsewhere costs nothing here. */
function useProjectionRecords(today) {
  const isFocused = useIsFocused();
  const hasPlan = useHasPlan();
  // Only a first week learns from logs that are older than those in memory.
  const isLoaded = useLoadedDateRange(hasPlan ? today : getFirstProjectionDate(today), today);
  return useRecords((records) => (isFocused && isLoaded ? pickProjectionRecords(records) : null));
}

/**
 * Returns the result of `calculate(records, { ...options, today, waitForIdle })`, which runs outside
 * any render. It is undefined until there is one for the current profile and the JSON `options`, and
 * while those are null. After another record has changed, the last result stays until the next.
 */
export function useProjection(calculate, options = {}) {
  const today = useToday();
  const profile = useProfile();
  const records = useProjectionRecords(today);
  const runBackgroundTask = useErrorStore((state) => state.runBackgroundTask);
  const [ownOutcome, setOwnOutcome] = useState();

  const optionsJson = options && JSON.stringify({ ...options, today });
  const outcome = [outcomesByProfile.get(profile)?.get(calculate), ownOutcome].find(
    (candidate) => candidate?.optionsJson === optionsJson && candidate.profile === profile,
  );
  const isDue =
    optionsJson !== null && records !== null && !isShallowEqual(outcome?.records, records);

  useEffect(() => {
    if (!isDue) return undefined;

    // Clearing the timer leaves its promise pending, which abandons the calculation.
    let timeoutId;
    const waitForIdle = (delayMs = 0) =>
      new Promise((resolve) => {
        timeoutId = setTimeout(resolve, delayMs);
      });
    runBackgroundTask(async () => {
      await waitForIdle(START_DELAY_MS);
      const result = await calculate(records, { ...JSON.parse(optionsJson), waitForIdle });
      const nextOutcome = { profile, records, optionsJson, result };
      saveOutcome(calculate, nextOutcome);
      setOwnOutcome(nextOutcome);
    });
    return () => clearTimeout(timeoutId);
  }, [isDue, calculate, profile, records, optionsJson, runBackgroundTask]);

  return outcome?.result;
}
