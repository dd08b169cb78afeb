import { LIGHTER_WEEK_FRACTION, formatPercentMagnitude } from '@kilomile/domain';
import { ListCard, SwitchRow } from '../../../components/index.js';

export function LighterWeekSwitch({ changedWeekLabel, value, onChange }) {
  const subtitle = value
    ? `You’ve earned it: about ${formatPercentMagnitude(1 - LIGHTER_WEEK_FRACTION)} less for one week. Your progress resumes after it.`
    : 'You keep building, and we’ll ask again at your next check-in.';
  return (
    <ListCard>
      <SwitchRow
        icon="leaf"
        color="freeze"
        title={`Make ${changedWeekLabel.toLowerCase()} lighter`}
        subtitle={subtitle}
        value={value}
        onChange={onChange}
      />
    </ListCard>
  );
}
