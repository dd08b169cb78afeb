import {
  applyRestPreferences,
  formatRelativeDay,
  sortRoutines,
  sortSessions,
} from '@kilomile/domain';
import { useMemo } from 'react';
import { useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { useRecordStore } from '../../stores/AppContext.js';
import { summarizeRoutine } from './routineText.js';

/** Returns the athlete's routines in their order, with the rest times that a workout would use. */
export function useRoutines() {
  const routinesById = useRecordStore((state) => state.records.routine);
  const preferences = useRecordStore((state) => state.records.exercisePreference);
  return useMemo(
    () =>
      sortRoutines(Object.values(routinesById)).map((routine) =>
        applyRestPreferences(routine, preferences),
      ),
    [routinesById, preferences],
  );
}

/** Returns `describeRoutine(routine)`: its summary, and the day of its latest workout in memory. */
export function useDescribeRoutine() {
  const today = useToday();
  const doneSessions = sortSessions(useRecordList('session', ({ state }) => state === 'done'));

  return function describeRoutine(routine) {
    const session = doneSessions.findLast(({ name }) => name === routine.name);
    const summary = summarizeRoutine(routine);
    return session ? `${summary}\nLast done: ${formatRelativeDay(session.date, today)}` : summary;
  };
}
