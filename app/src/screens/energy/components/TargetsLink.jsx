import { formatNumber } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/index.js';
import { useIsPremium } from '../../../hooks/usePremium.js';

const SOURCE_TEXTS = {
  formula: 'From the formula',
  training: 'From the formula and this week’s training',
  measured: 'From your food log and weigh-ins',
  custom: 'Your own targets',
};

function describeOffer(offer, isPremium) {
  const kcal = formatNumber(offer.kcal);
  return isPremium
    ? `Your logs suggest ${kcal}. You can accept that at your next check-in`
    : `Your logs suggest ${kcal}. Set that yourself, or let Premium’s check-in keep it up to date`;
}

/** Opens the Targets screen. `energy` is a result of `summarizeEnergy`. */
export function TargetsLink({ energy: { targets, offer } }) {
  const navigation = useNavigation();
  const isPremium = useIsPremium();

  return (
    <ListCard>
      <ListRow
        icon="locate"
        color="run"
        title={`Your target: ${formatNumber(targets.kcal)} kcal a day`}
        subtitle={offer ? describeOffer(offer, isPremium) : SOURCE_TEXTS[targets.source]}
        onPress={() => navigation.navigate('Targets')}
      />
    </ListCard>
  );
}
