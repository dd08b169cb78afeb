import { RACE_DISTANCES } from '@kilomile/domain';

/** `value` is the distance in km. The labels are short enough for four to fit in a row. */
export const RACE_OPTIONS = [
  { value: RACE_DISTANCES.fiveK.distanceKm, label: '5K' },
  { value: RACE_DISTANCES.tenK.distanceKm, label: '10K' },
  { value: RACE_DISTANCES.halfMarathon.distanceKm, label: 'Half' },
  { value: RACE_DISTANCES.marathon.distanceKm, label: 'Full' },
];
