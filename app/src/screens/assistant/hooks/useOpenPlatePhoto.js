import { useNavigation } from '@react-navigation/native';
import { usePremiumGate } from '../../../hooks/usePremium.js';

/** Returns `openPlatePhoto({ date, slot })`. Without a `slot`, the next meal is chosen. */
export function useOpenPlatePhoto() {
  const navigation = useNavigation();
  const runWithPremium = usePremiumGate();

  return function openPlatePhoto({ date, slot }) {
    runWithPremium(() => navigation.navigate('PlatePhoto', { date, slot }));
  };
}
