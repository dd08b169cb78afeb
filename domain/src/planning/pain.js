export const MIN_SWAP_PAIN = 5;
export const PAIN_RUN_CHANGE = -0.2;
export const IMPACT_AREAS = ['knee', 'hip', 'ankle'];

const MIN_PAUSE_PAIN = 8;
const PAUSE_AREAS = [...IMPACT_AREAS, 'lowerBack'];
const MAX_CLEAR_PAIN = 2;
const CLEAR_CHECK_INS_TO_END_SWAP = 2;

/** Returns whether these answers pause running, or keep it paused, unless the athlete declines. */
export function shouldPauseRunning({ isRunningPaused }, { jointPain, painArea }) {
  if (isRunningPaused) return jointPain >= MIN_SWAP_PAIN;
  return jointPain >= MIN_PAUSE_PAIN && PAUSE_AREAS.includes(painArea);
}

function updatePainAreas(painAreas, { jointPain, painArea }) {
  const continuingAreas = painAreas
    .map(({ area, clearCheckInCount }) => ({
      area,
      clearCheckInCount: jointPain <= MAX_CLEAR_PAIN ? clearCheckInCount + 1 : 0,
    }))
    .filter(({ clearCheckInCount }) => clearCheckInCount < CLEAR_CHECK_INS_TO_END_SWAP);
  const isNewArea =
    jointPain >= MIN_SWAP_PAIN && !continuingAreas.some(({ area }) => area === painArea);
  return isNewArea
    ? [...continuingAreas, { area: painArea, clearCheckInCount: 0 }]
    : continuingAreas;
}

function createPainCut({ jointPain, painArea }, plannedRunKm) {
  if (jointPain < MIN_SWAP_PAIN) return null;
  const isLimitedByLastWeek = IMPACT_AREAS.includes(painArea) && plannedRunKm > 0;
  return {
    area: painArea,
    maxRunKm: isLimitedByLastWeek ? plannedRunKm * (1 + PAIN_RUN_CHANGE) : null,
  };
}

/** Returns the pain fields of the next TrainingState. */
export function advancePain(state, { checkIn, plannedRunKm }) {
  if (!checkIn) return { painCut: null };
  return {
    painAreas: updatePainAreas(state.painAreas, checkIn),
    painCut: createPainCut(checkIn, plannedRunKm),
    isRunningPaused: shouldPauseRunning(state, checkIn) && !checkIn.continuesRunning,
  };
}

/** Returns the `{ equipment, restrictedAreas }` that an exercise must respect. `week` may be absent. */
export function getExerciseLimits(profile, week) {
  const painAreas = week?.trainingState?.painAreas.map(({ area }) => area) ?? [];
  return {
    equipment: week?.override?.equipment ?? profile.equipment,
    restrictedAreas: [...profile.injuries, ...painAreas],
  };
}
