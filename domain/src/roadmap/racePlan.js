import { calculateRunFuel } from '../nutrition/runFuel.js';
import { roundToStep } from '../numbers/numbers.js';
import { describeRaceCountdown } from '../review/raceOutlook.js';
import { createRaceTarget, planRace } from '../running/raceDemands.js';
import { SEC_PER_HOUR, SEC_PER_MIN, formatDuration, formatPace } from '../units/durations.js';
import { convertFromKm, convertToKm } from '../units/units.js';

// The distance between splits, in the athlete's unit.
const SPLIT_STEPS = {
  fiveK: { km: 1, mi: 1 },
  tenK: { km: 2, mi: 1 },
  halfMarathon: { km: 5, mi: 3 },
  marathon: { km: 5, mi: 5 },
};
const SHORT_RACE_STEP_SEC = 15;
const SHORT_RACE_FUEL =
  'No gels needed. Eat a familiar meal two to three hours before, and drink if you’re thirsty.';

/** Formats as "24:15", or from one hour as "1:52" if there are no seconds. */
function formatFinishTime(durationSec) {
  const text = formatDuration(durationSec);
  return durationSec >= SEC_PER_HOUR ? text.replace(/:00$/, '') : text;
}

/** Formats the predicted finish, rounded to claim no false precision. */
export function formatPrediction(raceGoal, thresholdPaceSecPerKm) {
  const { predictedSec } = planRace(raceGoal, thresholdPaceSecPerKm);
  const stepSec = predictedSec < SEC_PER_HOUR ? SHORT_RACE_STEP_SEC : SEC_PER_MIN;
  return formatFinishTime(roundToStep(predictedSec, stepSec));
}

/** Returns three `{ value, label }`: the prediction, the goal time or race pace, and the countdown. */
export function listRaceStats(raceGoal, { thresholdPaceSecPerKm, distanceUnit, today }) {
  const { paceSecPerKm } = planRace(raceGoal, thresholdPaceSecPerKm);
  return [
    { value: formatPrediction(raceGoal, thresholdPaceSecPerKm), label: 'predicted' },
    raceGoal.goalTimeSec
      ? { value: formatFinishTime(raceGoal.goalTimeSec), label: 'your goal' }
      : { value: formatPace(paceSecPerKm, distanceUnit), label: `per ${distanceUnit}` },
    describeRaceCountdown(raceGoal, today),
  ];
}

/** Returns `{ title, message, isAmbitious }` if the plan does not use the goal time, and otherwise null. */
export function describeUnusedGoalTime(raceGoal, thresholdPaceSecPerKm) {
  const { usesGoalTime, predictedSec } = planRace(raceGoal, thresholdPaceSecPerKm);
  if (!raceGoal.goalTimeSec || usesGoalTime) return null;

  const goal = formatFinishTime(raceGoal.goalTimeSec);
  const prediction = formatPrediction(raceGoal, thresholdPaceSecPerKm);
  if (raceGoal.goalTimeSec > predictedSec) {
    return {
      isAmbitious: false,
      title: `You’re already ahead of ${goal}`,
      message: `Your running points to about ${prediction}, so you’ll train for that.`,
    };
  }
  return {
    isAmbitious: true,
    title: `${goal} is a stretch for now`,
    message: `Your running today points to about ${prediction}, so you’ll train for that. Your goal sets the pace once you’re within 5 % of it.`,
  };
}

/** Returns the `pace`, even `splits` (`{ label, time }`) and `fuel` advice for race day. */
export function describeRaceDay(raceGoal, { thresholdPaceSecPerKm, distanceUnit }) {
  const race = planRace(raceGoal, thresholdPaceSecPerKm);
  const step = SPLIT_STEPS[raceGoal.distance][distanceUnit];
  const splitCount = Math.ceil(convertFromKm(race.distanceKm, distanceUnit) / step) - 1;
  const splits = Array.from({ length: splitCount }, (_, index) => {
    const distance = (index + 1) * step;
    const durationSec = convertToKm(distance, distanceUnit) * race.paceSecPerKm;
    return { label: `${distance} ${distanceUnit}`, time: formatDuration(durationSec) };
  });

  return {
    pace: formatPace(race.paceSecPerKm, distanceUnit),
    splits: [...splits, { label: 'Finish', time: formatDuration(race.finishSec) }],
    fuel: calculateRunFuel(createRaceTarget(race))?.text ?? SHORT_RACE_FUEL,
  };
}
