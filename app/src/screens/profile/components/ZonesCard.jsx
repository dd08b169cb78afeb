import { formatPaceWithUnit, listZones } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, DividedList, Row } from '../../../components/index.js';
import { SPACING, createTint, useTheme } from '../../../theme/index.js';
import { ZoneRow } from './ZoneRow.jsx';

export function ZonesCard({ title, thresholdPaceSecPerKm, distanceUnit }) {
  const { colors } = useTheme();

  return (
    <Card isFlush>
      <Row
        isWrapping
        justify="space-between"
        style={[styles.header, { backgroundColor: createTint(colors.runFill) }]}
      >
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="figure" color="run" aria-live="polite">
          {formatPaceWithUnit(thresholdPaceSecPerKm, distanceUnit)}
        </AppText>
      </Row>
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
