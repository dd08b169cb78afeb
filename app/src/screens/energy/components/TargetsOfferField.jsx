import { describeEstimate, formatNumber, formatSignedNumber } from '@kilomile/domain';
import { AppText, SwitchRow } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { QuestionCard } from '../../checkIn/components/QuestionCard.jsx';

/** The check-in's calorie question. `value` is whether the athlete declines the offer of `energy`. */
export function TargetsOfferField({ energy, value: isDeclined, onChange }) {
  const { weightUnit } = useProfile();
  const { targets, offer, missingEvidence } = energy;
  if (targets.source === 'custom') return null;

  const explanation = missingEvidence
    ? `To learn what you really burn, Kilomile needs ${missingEvidence}.`
    : describeEstimate(energy, weightUnit);
  const currentKcal = formatNumber(targets.kcal);

  return (
    <QuestionCard
      icon="flame"
      color="success"
      title={offer ? 'A new calorie target' : 'Your calorie target'}
      status={offer ? formatSignedNumber(offer.changeKcal) : 'No change'}
    >
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
      {offer && (
        <SwitchRow
          title={`Eat ${formatNumber(offer.kcal)} kcal a day`}
          subtitle={isDeclined ? `You stay at ${currentKcal}` : `In place of ${currentKcal}`}
          value={!isDeclined}
          onChange={(isAccepted) => onChange(!isAccepted)}
        />
      )}
    </QuestionCard>
  );
}
