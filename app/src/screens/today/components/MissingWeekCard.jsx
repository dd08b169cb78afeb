import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { PlanOffer } from '../../plan/components/PlanOffer.jsx';
import { EmptyWorkoutButton } from '../../workout/components/EmptyWorkoutButton.jsx';

export function MissingWeekCard({ variant }) {
  const navigation = useNavigation();
  const today = useToday();

  return (
    <PlanOffer part="week" variant={variant}>
      <Row isWrapping>
        <EmptyWorkoutButton isCompact label="Log a workout" icon={null} style={styles.button} />
        <Button
          isCompact
          label="Log a run"
          variant="secondary"
          onPress={() => navigation.navigate('RunLog', { date: today, focus: 'easy' })}
          style={styles.button}
        />
      </Row>
    </PlanOffer>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
