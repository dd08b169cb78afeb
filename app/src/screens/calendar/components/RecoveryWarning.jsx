import { StyleSheet, View } from 'react-native';
import { AppText, Pill } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function RecoveryWarning({ warning: { title, message } }) {
  return (
    <View accessible style={styles.warning}>
      <Pill label={title} icon="warning" color="danger" />
      <AppText variant="caption" color="textSecondary">
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  warning: { alignItems: 'flex-start', gap: SPACING.xs },
});
