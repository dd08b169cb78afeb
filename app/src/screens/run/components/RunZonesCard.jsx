import { formatPaceWithUnit } from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText, Card, Icon, Note, PressableScale, ZoneBar } from '../../../components/index.js';
import { useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useToday } from '../../../hooks/useToday.js';
import { SIZES, SPACING } from '../../../theme/index.js';

export function RunZonesCard() {
  const navigation = useNavigation();
  const { distanceUnit } = useProfile();
  const { thresholdPaceSecPerKm, source } = useRunZones(useToday());

  return (
    <Card style={styles.card}>
      <PressableScale
        accessibilityHint="Opens the pace and zone calculator"
        onPress={() => navigation.navigate('PaceCalculator')}
        style={styles.heading}
      >
        <AppText variant="heading" style={styles.title}>
          Your zones
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {`Threshold ${formatPaceWithUnit(thresholdPaceSecPerKm, distanceUnit)}`}
        </AppText>
        <Icon name="chevron-forward" size={16} color="textSecondary" />
      </PressableScale>
      <ZoneBar thresholdPaceSecPerKm={thresholdPaceSecPerKm} distanceUnit={distanceUnit} />
      {source === 'level' && <Note>Estimated from your level. A race time makes them exact.</Note>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingTop: SPACING.xs },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
  },
  title: { flex: 1 },
});
