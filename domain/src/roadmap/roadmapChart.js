import { getWeekStart } from '../dates/dates.js';
import { PHASE_LABELS } from '../running/racePhases.js';

const MAX_LABEL_COUNT = 16;

/**
 * Returns a bar for each of the roadmap `weeks`. `share` and `longestShare` are its distance and its
 * longest run as fractions of the biggest week. Without any running, both measure its lifts.
 */
export function listRoadmapBars(weeks, today) {
  const hasRunning = weeks.some((week) => week.distanceKm > 0);
  const measureWeek = (week) => (hasRunning ? week.distanceKm : week.liftCount);
  const maxAmount = Math.max(1, ...weeks.map(measureWeek));
  const currentOffset = weeks.findIndex(({ startDate }) => startDate === getWeekStart(today));
  const labelStep = Math.ceil(weeks.length / MAX_LABEL_COUNT);

  return weeks.map((week, offset) => ({
    startDate: week.startDate,
    kind: hasRunning ? 'run' : 'lift',
    share: measureWeek(week) / maxAmount,
    longestShare: (hasRunning ? week.longestKm : week.liftCount) / maxAmount,
    label: (offset - Math.max(0, currentOffset)) % labelStep === 0 ? week.index : null,
    isDone: week.isDone,
    isCurrent: offset === currentOffset,
    hasRace: week.raceKm !== null,
  }));
}

// Race week is too narrow for a label of its own, so it is drawn as part of the taper.
function getStage({ phase, blockIndex }, hasRace) {
  if (!hasRace)
    return { phase: null, label: blockIndex === null ? null : `Block ${blockIndex + 1}` };
  const shownPhase = phase === 'race' ? 'taper' : phase;
  return { phase: shownPhase, label: PHASE_LABELS[shownPhase] ?? null };
}

/** Returns `{ startDate, phase, label, weekCount }` for each race phase of `weeks`, or else each lifting block. */
export function listRoadmapStages(weeks) {
  const hasRace = weeks.at(-1).phase === 'race';
  const stages = [];
  for (const week of weeks) {
    const stage = getStage(week, hasRace);
    if (stages.at(-1)?.label === stage.label) stages.at(-1).weekCount += 1;
    else stages.push({ ...stage, startDate: week.startDate, weekCount: 1 });
  }
  return stages;
}
