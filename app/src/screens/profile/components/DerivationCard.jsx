import { ACTIVITY_LABELS, GOAL_LABELS, formatNumber, formatSignedNumber } from '@kilomile/domain';
import { AppText, ListCard, ListRow } from '../../../components/index.js';

const GOAL_EFFECTS = { lose: '15 % less', maintain: 'no change', gain: '10 % more' };

export function DerivationCard({ profile, targets }) {
  const { restingKcal, activityFactor, activityKcal, goalKcal, limit } = targets.derivation;
  const goalEffect = limit ? 'limited' : GOAL_EFFECTS[profile.goal];

  return (
    <ListCard>
      <ListRow
        icon="moon"
        title="At rest"
        subtitle="Mifflin–St Jeor formula"
        trailing={<AppText variant="figureSmall">{formatNumber(restingKcal)}</AppText>}
      />
      <ListRow
        icon="pulse"
        color="assistant"
        title="Activity"
        subtitle={`${ACTIVITY_LABELS[profile.activity]}, × ${activityFactor}`}
        trailing={<AppText variant="figureSmall">{formatSignedNumber(activityKcal)}</AppText>}
      />
      <ListRow
        icon="locate"
        color="run"
        title="Goal"
        subtitle={`${GOAL_LABELS[profile.goal]}, ${goalEffect}`}
        trailing={<AppText variant="figureSmall">{formatSignedNumber(goalKcal)}</AppText>}
      />
      <ListRow
        icon="flame"
        color="success"
        title="Daily target"
        trailing={
          <AppText
            variant="figureSmall"
            color="success"
          >{`${formatNumber(targets.kcal)} kcal`}</AppText>
        }
      />
    </ListCard>
  );
}
