import {
  ACTIVITY_LABELS,
  GOAL_LABELS,
  formatHeight,
  formatNumber,
  formatPercentMagnitude,
  formatSignedNumber,
  formatWeight,
} from '@kilomile/domain';
import { AppText, ListCard, ListRow } from '../../../components/index.js';

function describeGoalChange(goalChange) {
  if (goalChange === 0) return 'no change';
  return `${formatPercentMagnitude(goalChange)} ${goalChange < 0 ? 'less' : 'more'}`;
}

export function DerivationCard({ profile, targets }) {
  const { restingKcal, activityFactor, activityKcal, goalChange, goalKcal, limit } =
    targets.derivation;
  const goalEffect = limit ? 'limited' : describeGoalChange(goalChange);
  const weight = formatWeight(profile.weightKg, profile.weightUnit);
  const height = formatHeight(profile.heightCm, profile.heightUnit);

  return (
    <ListCard>
      <ListRow
        icon="moon"
        title="At rest"
        subtitle={`${weight} and ${height}\nMifflin–St Jeor formula`}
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
