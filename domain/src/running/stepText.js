import { groupBy } from '../collections/collections.js';
import { formatNumber } from '../numbers/numberText.js';
import { RACE_DISTANCES } from '../profile/profileOptions.js';
import { SEC_PER_MIN } from '../units/durations.js';
import { estimateFinishRange } from './raceDemands.js';
import { ZONE_DESCRIPTIONS, formatZoneRange } from './zoneText.js';
import { listZones } from './zones.js';

const WALKING_EFFORT = 'Brisk walk';

/** Distinguishes the running that a session is for from its warm-up, breaks and cool-down. */
export function isMainStep({ kind }) {
  return kind === 'run' || kind === 'work';
}

function formatStepDuration(durationSec) {
  const isShortFraction = durationSec < 2 * SEC_PER_MIN && durationSec !== SEC_PER_MIN;
  return isShortFraction ? `${durationSec} s` : `${formatNumber(durationSec / SEC_PER_MIN, 1)} min`;
}

// Formats as "40 min", "5 × 3 min", or "2 × 8 min + 4 min" when the last repeat is shorter.
function formatRepeats(steps) {
  return [...groupBy(steps, (step) => formatStepDuration(step.durationSec))]
    .map(([duration, repeats]) =>
      repeats.length > 1 ? `${repeats.length} × ${duration}` : duration,
    )
    .join(' + ');
}

function describeStepGroup(steps) {
  const { kind, zone, durationSec } = steps[0];
  const duration = formatStepDuration(durationSec);
  const effort = zone === null ? WALKING_EFFORT : ZONE_DESCRIPTIONS[zone].effort;
  const timedEffort = `${duration}, ${effort.toLowerCase()}`;

  if (kind === 'warmUp') return { title: 'Warm up', detail: timedEffort };
  if (kind === 'coolDown') return { title: 'Cool down', detail: timedEffort };
  if (kind === 'jog') return { title: `${duration} jog between`, detail: effort };
  if (kind === 'walk') return { title: `${duration} walk between`, detail: 'Get your breath back' };
  const zoneName = ZONE_DESCRIPTIONS[zone].name.toLowerCase();
  return { title: `${formatRepeats(steps)} ${zoneName}`, detail: effort };
}

// A race is paced by its predicted finish, which can lie outside the zone of its step.
function describeRace({ distanceKm, zone }, { thresholdPaceSecPerKm, distanceUnit }) {
  const distance = Object.keys(RACE_DISTANCES).find(
    (key) => RACE_DISTANCES[key].distanceKm === distanceKm,
  );
  const { fastestSec, slowestSec } = estimateFinishRange(distance, thresholdPaceSecPerKm);
  const paces = { minSec: fastestSec / distanceKm, maxSec: slowestSec / distanceKm };
  return {
    title: `${RACE_DISTANCES[distance].label} pace`,
    detail: `${ZONE_DESCRIPTIONS[zone].effort}. Start at the slower end.`,
    paceRange: formatZoneRange(paces, distanceUnit),
  };
}

/** Returns `{ title, detail, paceRange }` for each kind of step. Walking has a null `paceRange`. */
export function describeRunSteps({ focus, runTarget }, { thresholdPaceSecPerKm, distanceUnit }) {
  if (focus === 'race') return [describeRace(runTarget, { thresholdPaceSecPerKm, distanceUnit })];

  const zones = listZones(thresholdPaceSecPerKm);
  return [...groupBy(runTarget.steps, (step) => step.kind).values()].map((steps) => {
    const { zone } = steps[0];
    const paceRange = zone === null ? null : formatZoneRange(zones[zone - 1], distanceUnit);
    return { ...describeStepGroup(steps), paceRange };
  });
}
