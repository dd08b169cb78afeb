import { formatNumber } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { ListCard, ListRow } from '../../../components/index.js';

const SOURCE_TEXTS = {
  formula: 'From the formula',
  training: 'From the formula and this week’s training',
  measured: 'From your food log and weigh-ins',
  custom: 'Your own targets',
};

export function TargetsLink({ targets }) {
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        icon="locate"
        color="run"
        title={`Your target: ${formatNumber(targets.kcal)} kcal a day`}
        subtitle={SOURCE_TEXTS[targets.source]}
        onPress={() => navigation.navigate('Targets')}
      />
    </ListCard>
  );
}
