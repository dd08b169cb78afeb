import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

const LABELS = {
  loggedDays: 'Fully logged days',
  weighIns: 'Weigh-ins',
  weighedWeeks: 'Weeks with a weigh-in',
};

export function EvidenceRow({ kind, count, minCount }) {
  return (
    <View style={styles.row}>
      <Row isWrapping justify="space-between">
        <AppText variant="captionStrong">{LABELS[kind]}</AppText>
        <AppText variant="caption" color={count < minCount ? 'textSecondary' : 'success'}>
          {count < minCount ? `${count} of ${minCount}` : 'Done'}
        </AppText>
      </Row>
      <ProgressBar label={LABELS[kind]} progress={count / minCount} color="success" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs },
});
