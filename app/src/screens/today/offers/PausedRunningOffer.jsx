import { getAerobicNouns, listPauseActivityPlans } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { Button, Row } from '../../../components/index.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useActivityActions } from '../../activities/useActivityActions.js';
import { Offer } from './Offer.jsx';

export function PausedRunningOffer({ week, today }) {
  const { addPlans } = useActivityActions();
  const plans = listPauseActivityPlans(week, today);
  const isAccepted = useRecords(({ activityPlan }) => plans.some(({ id }) => id in activityPlan));
  if (plans.length === 0 || isAccepted) return null;

  const { session, title } = getAerobicNouns(week);
  const types = ['walk', 'ride'].filter((type) => type !== session);

  return (
    <Offer
      noticeId={`paused-running:${week.id}`}
      date={week.id}
      icon="walk"
      color="run"
      title={`${title} is paused`}
      message={`If it doesn’t hurt, keep your fitness with ${plans[0].durationMin} easy minutes on your ${session} days.`}
    >
      <Row isWrapping>
        {types.map((type) => (
          <Button
            key={type}
            isCompact
            label={`Add ${type}s`}
            variant="secondary"
            onPress={() => addPlans(plans.map((plan) => ({ ...plan, type })))}
            style={styles.button}
          />
        ))}
      </Row>
    </Offer>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
