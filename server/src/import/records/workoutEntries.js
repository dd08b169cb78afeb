import {
  ADDED_SLOT,
  MAX_SET_COUNT,
  MAX_SLOT_COUNT,
  createSession,
  createSetLog,
  getSlotsFocus,
  getWorkoutDurationSec,
  getWorkoutEvent,
  groupBy,
  isWorkingSet,
} from '@kilomile/domain';
import { chunk } from 'es-toolkit/array/chunk';
import { parseDurationCell, parseTimeCell } from '../csv/cells.js';
import { cleanName, cleanNote } from '../text.js';
import { createEntry } from './entries.js';

/** Hevy repeats a note on every row, and Strong writes it once. */
export function joinNotes(rows, field) {
  return [...new Set(rows.map(({ cells }) => cells[field]).filter(Boolean))].join('\n');
}

function getStatedDurationSec({ start, cells }) {
  if (cells.end) return (parseTimeCell(cells.end, start.zone) - start) / 1000;
  return parseDurationCell(cells.workoutDuration ?? '');
}

/** Only neighbouring slots can form a superset. Its id is that of its first slot. */
function listSupersetIds(slotSets) {
  const sourceIds = slotSets.map(([{ cells }]) => cells.supersetId);
  return sourceIds.map((sourceId, index) => {
    const hasPartner = sourceId && [sourceIds[index - 1], sourceIds[index + 1]].includes(sourceId);
    return hasPartner ? `slot-${sourceIds.indexOf(sourceId)}` : null;
  });
}

function createSlots(slotSets, rowsBySourceName) {
  const supersetIds = listSupersetIds(slotSets);
  return slotSets.map((sets, index) => {
    const setLogs = sets.map((set) => set.logFields);
    const { exerciseId, reps, loadKg } = setLogs.find(isWorkingSet) ?? setLogs[0];
    const sourceNames = [...new Set(sets.map((set) => set.sourceName))];
    const exerciseRows = sourceNames.flatMap((sourceName) => rowsBySourceName.get(sourceName));
    return {
      id: `slot-${index}`,
      exerciseId,
      ...ADDED_SLOT,
      sets: sets.length,
      reps: Math.max(1, reps),
      loadKg,
      supersetId: supersetIds[index],
      note: cleanNote(joinNotes(exerciseRows, 'exerciseNote')),
    };
  });
}

/** A file has no time for each set, so the sets are spread over the workout in their order. */
function createSetLogs({ id: sessionId, date, exerciseSlots, startedAt, finishedAt }, slotSets) {
  const sets = exerciseSlots.flatMap(({ id: slotId }, slotIndex) =>
    slotSets[slotIndex].map(({ logFields }, setIndex) => ({ slotId, setIndex, logFields })),
  );
  const startMs = Date.parse(startedAt);
  const intervalMs = (Date.parse(finishedAt) - startMs) / sets.length;
  return sets.map(({ slotId, setIndex, logFields }, index) => {
    const loggedAt = new Date(startMs + (index + 1) * intervalMs).toISOString();
    return createSetLog({ sessionId, slotId, setIndex, date, loggedAt, ...logFields });
  });
}

function countSetsByKey(sets) {
  const setsByKey = groupBy(sets, (set) => set.sourceExercise.key);
  return Object.fromEntries([...setsByKey].map(([key, keySets]) => [key, keySets.length]));
}

/** Returns the sets of each slot. Sets beyond the last slot go to `skippedRows`. */
function groupSlotSets(sets, skippedRows) {
  const setsByExerciseId = groupBy(sets, (set) => set.logFields.exerciseId);
  const slotSets = [...setsByExerciseId.values()].flatMap((exerciseSets) =>
    chunk(exerciseSets, MAX_SET_COUNT),
  );
  for (const { rowNumber } of slotSets.slice(MAX_SLOT_COUNT).flat())
    skippedRows.push({ rowNumber, reason: `A workout can have ${MAX_SLOT_COUNT} exercises.` });
  return slotSets.slice(0, MAX_SLOT_COUNT);
}

/** `rows` are all rows of the workout, and `sets` those of them that are valid sets. */
export function createWorkoutEntry({ id, rows, sets }, skippedRows) {
  const [{ start, cells }] = rows;
  const slotSets = groupSlotSets(sets, skippedRows);
  const rowsBySourceName = groupBy(rows, (row) => row.sourceName);
  const exerciseSlots = createSlots(slotSets, rowsBySourceName);
  const durationSec = getWorkoutDurationSec(getStatedDurationSec(rows[0]), exerciseSlots);
  const name = cleanName(cells.title);
  const focus = getSlotsFocus(exerciseSlots);
  const session = {
    ...createSession({ id, date: start.toISODate(), focus, name, exerciseSlots }),
    note: cleanNote(joinNotes(rows, 'workoutNote')),
    state: 'done',
    logState: 'recorded',
    startedAt: start.toUTC().toISO(),
    finishedAt: new Date(start.toMillis() + durationSec * 1000).toISOString(),
  };
  const valuesByType = { session: [session], setLog: createSetLogs(session, slotSets) };
  return createEntry(getWorkoutEvent(session), valuesByType, countSetsByKey(slotSets.flat()));
}
