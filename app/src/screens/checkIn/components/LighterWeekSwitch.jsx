import { LIGHTER_WEEK_FRACTION, formatPercentMagnitude } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { SwitchRow } from '../../../components/index.js';
import { QuestionCard } from './QuestionCard.jsx';

export function LighterWeekSwitch({ changedWeekLabel, value, onChange }) {
  const subtitle = value
    ? `About ${formatPercentMagnitude(1 - LIGHTER_WEEK_FRACTION)} less for one week. Your progress resumes after it.`
    : 'You keep building, and we’ll ask again at your next check-in.';

  return (
    <QuestionCard
      icon="leaf"
      color="freeze"
      title="You’ve earned a lighter week"
      contentStyle={styles.content}
    >
      <SwitchRow
        title={`Make ${changedWeekLabel.toLowerCase()} lighter`}
        subtitle={subtitle}
        value={value}
        onChange={onChange}
      />
    </QuestionCard>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: 0 },
});
