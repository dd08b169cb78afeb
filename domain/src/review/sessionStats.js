import { createCountStat, formatNumber } from '../numbers/numberText.js';
import { getTypicalPace } from '../running/zones.js';
import { countSets } from '../training/lifting/liftVolume.js';
import { estimateSessionMinutes } from '../training/sessionDuration.js';
import { SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm } from '../units/units.js';
import { listWorkoutStats } from '../workout/workoutSummary.js';

function createDistanceStat(distanceKm, distanceUnit) {
  return { value: formatNumber(convertFromKm(distanceKm, distanceUnit), 1), label: distanceUnit };
}

function listPlannedLiftStats(session) {
  if (session.exerciseSlots.length === 0) return [];
  return [
    createCountStat(session.exerciseSlots.length, 'exercise'),
    createCountStat(countSets(session.exerciseSlots), 'set'),
    createCountStat(estimateSessionMinutes(session), 'minute'),
  ];
}

function listTimedRunStats({ distanceKm, durationSec, timeLabel, distanceUnit }) {
  return [
    createDistanceStat(distanceKm, distanceUnit),
    { value: formatDuration(durationSec), label: timeLabel },
    { value: formatPace(durationSec / distanceKm, distanceUnit), label: `per ${distanceUnit}` },
  ];
}

function createZonePaceStat({ steps, zone }, { thresholdPaceSecPerKm, distanceUnit }) {
  const hasWalking = steps.some((step) => step.zone === null);
  if (hasWalking) return { value: 'Easy', label: 'pace' };
  return {
    value: formatPace(getTypicalPace(thresholdPaceSecPerKm, zone), distanceUnit),
    label: `per ${distanceUnit}, Z${zone}`,
  };
}

function listRunStats({ session: { focus, runTarget }, thresholdPaceSecPerKm, distanceUnit }) {
  const { actualKm, actualSec, distanceKm, durationMin } = runTarget;
  if (actualKm !== null) {
    return listTimedRunStats({
      distanceKm: actualKm,
      durationSec: actualSec,
      timeLabel: 'time',
      distanceUnit,
    });
  }
  if (focus === 'race') {
    const durationSec = durationMin * SEC_PER_MIN;
    return listTimedRunStats({ distanceKm, durationSec, timeLabel: 'estimated', distanceUnit });
  }
  return [
    createDistanceStat(distanceKm, distanceUnit),
    createCountStat(durationMin, 'minute'),
    createZonePaceStat(runTarget, { thresholdPaceSecPerKm, distanceUnit }),
  ];
}

/** Returns up to three `{ value, label }`: the result of a logged `session`, or its prescription. */
export function listHeadlineStats({ session, setLogs, thresholdPaceSecPerKm, units }) {
  const { distanceUnit, weightUnit } = units;
  if (session.kind === 'run') return listRunStats({ session, thresholdPaceSecPerKm, distanceUnit });
  return session.state === 'done'
    ? listWorkoutStats({ session, setLogs, weightUnit })
    : listPlannedLiftStats(session);
}
