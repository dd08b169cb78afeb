import { listWeightStats } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, ProgressBar, Row, StatRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { WeighInSheet } from '../../progress/components/WeighInSheet.jsx';

export function WeightCard({ energy }) {
  const navigation = useNavigation();
  const today = useToday();
  const { weightUnit } = useProfile();
  const [isWeighInOpen, setIsWeighInOpen] = useState(false);
  const { weight, goal } = energy;

  return (
    <Card>
      <StatRow stats={listWeightStats(energy, { weightUnit, today })} align="left" />
      {goal && (
        <ProgressBar
          label="Way to your goal weight"
          progress={goal.progress}
          color="success"
          height={8}
        />
      )}
      <Row align="stretch">
        <Button
          label="Weigh in"
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => setIsWeighInOpen(true)}
        />
        <Button
          label={goal ? 'Change goal' : 'Set a goal'}
          variant="secondary"
          isCompact
          style={styles.button}
          onPress={() => navigation.navigate('WeightGoal', { trendKg: weight.trendKg })}
        />
      </Row>
      <WeighInSheet isOpen={isWeighInOpen} onClose={() => setIsWeighInOpen(false)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
