import { sortBy, sumBy } from '../../collections/collections.js';
import { prescribeRuns } from '../../running/runVolume.js';
import { countSets, prescribeLifts } from '../lifting/liftVolume.js';
import { createWeekLayout } from '../scheduling/weekLayout.js';

/** Returns the entries of `layout`, each with its `exerciseSlots` and `runTarget`. */
export function prescribeWeek(week, layout = createWeekLayout(week)) {
  return sortBy(
    [...prescribeLifts(week, layout), ...prescribeRuns(week, layout)],
    (entry) => entry.order,
  );
}

/** Summarises the whole week's prescription, also of a week that began midweek. */
export function summarizePrescription(week, layout) {
  const entries = prescribeWeek(week, layout);
  const slots = entries.flatMap(({ order, exerciseSlots }) =>
    exerciseSlots.map((slot) => ({ ...slot, order })),
  );
  const trainingRuns = entries.filter(({ runTarget, focus }) => runTarget && focus !== 'race');
  return {
    slots,
    setCount: countSets(slots),
    runKm: sumBy(trainingRuns, ({ runTarget }) => runTarget.distanceKm),
  };
}

/** Returns `week` without what makes it temporarily easier or different. */
export function getUsualWeek(week) {
  return { ...week, override: null, isLighter: false, phase: week.phase && 'build' };
}
