import { formatPaceWithUnit, listZones } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, DividedList, Row } from '../../../components/index.js';
import { GRADIENTS, SPACING } from '../../../theme/index.js';
import { ZoneRow } from './ZoneRow.jsx';

export function ZonesCard({ title, thresholdPaceSecPerKm, distanceUnit }) {
  return (
    <Card isFlush>
      <LinearGradient colors={GRADIENTS.run} start={[0, 0]} end={[1, 1]} style={styles.header}>
        <Row isWrapping justify="space-between">
          <AppText variant="heading" color="onRunFill">
            {title}
          </AppText>
          <AppText variant="figure" color="onRunFill" aria-live="polite">
            {formatPaceWithUnit(thresholdPaceSecPerKm, distanceUnit)}
          </AppText>
        </Row>
      </LinearGradient>
      <View style={styles.zones}>
        <DividedList>
          {listZones(thresholdPaceSecPerKm).map((zoneRange) => (
            <ZoneRow key={zoneRange.zone} zoneRange={zoneRange} distanceUnit={distanceUnit} />
          ))}
        </DividedList>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  zones: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
