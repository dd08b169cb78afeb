import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Row } from '../../../components/index.js';

export function FirstSessionCard() {
  const navigation = useNavigation();
  const openTab = (screen) => navigation.popTo('Tabs', { screen });

  return (
    <Card>
      <EmptyState
        illustration="chart"
        title="Your charts start here"
        message="Log a workout or a run, and your strength, distance and records appear."
      >
        <Row isWrapping>
          <Button
            label="Log a lift"
            icon="barbell"
            onPress={() => openTab('Workout')}
            style={styles.button}
          />
          <Button
            label="Log a run"
            icon="footsteps"
            variant="secondary"
            onPress={() => openTab('Run')}
            style={styles.button}
          />
        </Row>
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
