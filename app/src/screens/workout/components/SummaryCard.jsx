import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { AppText, Button, Icon, Row, StatRow } from '../../../components/index.js';
import { GRADIENTS, RADIUS, SPACING } from '../../../theme/index.js';

export function SummaryCard({ stats, onShare }) {
  return (
    <LinearGradient
      colors={GRADIENTS.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Icon name="barbell" size={140} color="onPrimaryOverlay" style={styles.watermark} />
      <Row>
        <Icon name="checkmark-circle" size={24} color="onPrimary" />
        <AppText variant="subtitle" color="onPrimary">
          Completed
        </AppText>
      </Row>
      <StatRow stats={stats} align="left" valueColor="onPrimary" labelColor="onPrimarySecondary" />
      <Button label="Share" icon="share-outline" variant="onPrimary" onPress={onShare} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -30, right: -16, transform: [{ rotate: '-25deg' }] },
});
