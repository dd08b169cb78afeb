import {
  PHASE_LABELS,
  RACE_DISTANCES,
  describeRaceCountdown,
  formatShortDate,
  listPhasePeriods,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, ListRow, PressableScale } from '../../../components/index.js';
import { PhaseBar } from '../../race/components/PhaseBar.jsx';

export function RaceCard({ raceGoal, today }) {
  const navigation = useNavigation();
  const periods = useMemo(() => listPhasePeriods(raceGoal, today), [raceGoal, today]);
  const { value, label } = describeRaceCountdown(raceGoal, today);

  const countdown = (
    <View>
      <AppText variant="figure" color="run" align="right">
        {value}
      </AppText>
      <AppText variant="caption" color="textSecondary" align="right">
        {label}
      </AppText>
    </View>
  );

  return (
    <PressableScale onPress={() => navigation.navigate('RaceGoal')}>
      <Card style={styles.card}>
        <ListRow
          icon="flag"
          color="run"
          title={RACE_DISTANCES[raceGoal.distance].label}
          subtitle={`${PHASE_LABELS[periods[0].phase]} phase · ${formatShortDate(raceGoal.date)}`}
          trailing={countdown}
        />
        <PhaseBar periods={periods} />
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0 },
});
