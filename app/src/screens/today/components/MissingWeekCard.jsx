import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button, Card, EmptyState, Row } from '../../../components/index.js';
import { useAsyncAction } from '../../../hooks/useAsyncAction.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useToday } from '../../../hooks/useToday.js';
import { useSyncStore } from '../../../stores/AppContext.js';
import { PlanOffer } from '../../plan/components/PlanOffer.jsx';
import { EmptyWorkoutButton } from '../../workout/components/EmptyWorkoutButton.jsx';

export function MissingWeekCard({ planStatus }) {
  const navigation = useNavigation();
  const today = useToday();
  const isPremium = useIsPremium();
  const [downloadWeek, isDownloading] = useAsyncAction(useSyncStore((state) => state.syncNow));

  // The server makes a premium athlete's current week on the next sync.
  if (planStatus === 'expired' && isPremium) {
    return (
      <Card>
        <EmptyState
          illustration="cloud"
          title="This week isn’t here yet"
          message="It arrives as soon as your phone is connected."
        >
          <Button
            label="Get this week"
            icon="refresh"
            isLoading={isDownloading}
            onPress={downloadWeek}
          />
        </EmptyState>
      </Card>
    );
  }
  return (
    <PlanOffer part="week">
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
  button: { flexGrow: 1, flexBasis: 140 },
});
