import { sortBy } from '../../collections/collections.js';
import { countDaysBetween } from '../../dates/dates.js';
import { getWeekProfile, listRestrictedAreas } from '../plan/planInputs.js';
import { isLiftFocus } from '../sessions.js';
import { createWeekTemplate } from './weekTemplate.js';

const IMPACT_AREAS = ['knee', 'hip', 'ankle'];
const SHORT_RACES = ['fiveK', 'tenK'];
const RACE_SPECIFIC_PHASES = ['peak', 'taper', 'race'];
const PHASES_AROUND_RACE = ['taper', 'race', 'recovery'];
const REST_DAYS_BEFORE_RACE = 1;
const REST_DAYS_AFTER_RACE = 2;
const MIN_DAYS_FROM_QUALITY_TO_RACE = 3;

/** Returns the race's day counted from the week's Monday, or null unless the race is near. */
export function getRaceDay(week) {
  if (!PHASES_AROUND_RACE.includes(week.phase)) return null;
  return countDaysBetween(week.startDate, week.planInputs.raceGoal.date);
}

/** Returns the available days, without the rest days around a race. */
export function listTrainingDays(week) {
  const raceDay = getRaceDay(week);
  const days = [...getWeekProfile(week).availableDays].sort();
  if (raceDay === null) return days;
  return days.filter(
    (day) => day < raceDay - REST_DAYS_BEFORE_RACE || day > raceDay + REST_DAYS_AFTER_RACE,
  );
}

function chooseQualityFocus(week) {
  if (week.phase === 'recovery' || week.runWalkStage !== null) return 'easy';
  if (listRestrictedAreas(week).some((area) => IMPACT_AREAS.includes(area))) return 'tempo';
  if (week.phase === 'base') return 'tempo';
  if (RACE_SPECIFIC_PHASES.includes(week.phase)) {
    return SHORT_RACES.includes(week.planInputs.raceGoal.distance) ? 'interval' : 'tempo';
  }
  return week.index % 2 === 0 ? 'interval' : 'tempo';
}

// Beside the race: at most one upper-body lift, one short quality run and one easy run.
function createRaceWeekLayout(week, template) {
  const raceDay = getRaceDay(week);
  const days = listTrainingDays(week);
  const lift = template.find(({ focus }) => isLiftFocus(focus));
  const qualityRun = template.find(({ focus }) => focus === 'interval');
  const easyRun = template.findLast(({ focus }) => focus === 'easy' || focus === 'long');
  const hasTimeForQuality = raceDay - days[0] >= MIN_DAYS_FROM_QUALITY_TO_RACE;

  const trainingEntries = [
    hasTimeForQuality && qualityRun,
    lift && { ...lift, focus: 'upper' },
    easyRun && { ...easyRun, focus: 'easy' },
  ]
    .filter(Boolean)
    .slice(0, days.length)
    .map((entry, index) => ({ ...entry, day: entry.focus === 'easy' ? days.at(-1) : days[index] }));
  return [
    { order: template.length, focus: 'race', day: raceDay },
    ...sortBy(trainingEntries, (entry) => entry.order),
  ];
}

/** Returns the `{ order, focus, day }` entries of a whole `week`, most important first. */
export function createWeekLayout(week) {
  if (week.override?.isIll) return [];
  const template = week.override
    ? createWeekTemplate(getWeekProfile(week), week.template)
    : week.template;
  const trainingDays = listTrainingDays(week);
  const layout =
    week.phase === 'race'
      ? createRaceWeekLayout(week, template)
      : template.filter((entry) => trainingDays.includes(entry.day));

  const qualityFocus = chooseQualityFocus(week);
  return layout.map((entry) =>
    entry.focus === 'interval' ? { ...entry, focus: qualityFocus } : entry,
  );
}
