import { MIN_LOSS_KCAL, MIN_TARGET_KCAL, formatNumber } from '@kilomile/domain';
import { Banner } from '../../../components/index.js';

const LIMIT_TEXTS = {
  age: {
    title: 'No calorie cut under 18',
    message: 'You’re still growing, so your target stays at what you burn.',
  },
  bodyMassIndex: {
    title: 'No calorie cut at your weight',
    message: 'You’re already light for your height, so your target stays at what you burn.',
  },
  minimumKcal: {
    title: `No cut below ${formatNumber(MIN_LOSS_KCAL)} kcal`,
    message: 'The full cut would leave too little to train and recover on.',
  },
  restingEnergy: {
    title: 'Enough to train on',
    message: 'Your target never drops below what you burn at rest plus your training.',
  },
  lowestTarget: {
    title: `No target below ${formatNumber(MIN_TARGET_KCAL)} kcal`,
    message: 'Eating less than that needs a doctor’s care.',
  },
  race: {
    title: 'Fueling for your race',
    message: 'Your calorie cut pauses for the taper and race week, then comes back.',
  },
};

export function LimitBanner({ limit }) {
  return <Banner icon="shield-checkmark" color="run" {...LIMIT_TEXTS[limit]} />;
}
