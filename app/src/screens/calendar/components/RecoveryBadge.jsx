import { StyleSheet } from 'react-native';
import { Pill } from '../../../components/index.js';
import { RecoveryWarning } from './RecoveryWarning.jsx';

export function RecoveryBadge({ warnings }) {
  if (warnings.length > 0)
    return warnings.map((warning, index) => <RecoveryWarning key={index} warning={warning} />);

  return (
    <Pill
      label="Recovery looks good this week"
      icon="shield-checkmark"
      color="success"
      style={styles.pill}
    />
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: 'flex-start' },
});
