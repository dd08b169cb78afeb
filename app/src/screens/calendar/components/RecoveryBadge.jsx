import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/index.js';
import { RecoveryWarning } from './RecoveryWarning.jsx';

export function RecoveryBadge({ warnings, isCurrentWeek }) {
  if (warnings.length > 0)
    return warnings.map((warning, index) => <RecoveryWarning key={index} warning={warning} />);

  return (
    <Pill
      label={isCurrentWeek ? 'Recovery looks good this week' : 'Enough time to recover'}
      icon="shield-checkmark"
      color="success"
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
});
