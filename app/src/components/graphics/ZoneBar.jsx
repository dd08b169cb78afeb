import { formatPace, formatZoneRange, listZones } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { SPACING, useTheme } from '../../theme/index.js';
import { AppText } from '../base/AppText.jsx';

/** The five running zones, with the pace at each boundary between them. */
export function ZoneBar({ thresholdPaceSecPerKm, distanceUnit }) {
  const { colors } = useTheme();
  const zones = listZones(thresholdPaceSecPerKm);
  const description = zones
    .map((zone) => `Zone ${zone.zone}: ${formatZoneRange(zone, distanceUnit)}`)
    .join(', ');

  return (
    <View accessible role="img" aria-label={description} style={styles.chart}>
      <View style={styles.zones}>
        {zones.map(({ zone }) => (
          <View key={zone} style={[styles.zone, { backgroundColor: colors[`zone${zone}`] }]}>
            <AppText variant="captionStrong" color="onRunFill">{`Z${zone}`}</AppText>
          </View>
        ))}
      </View>
      <View style={styles.boundaries}>
        {zones.slice(0, -1).map(({ zone, minSec }) => (
          <AppText
            key={zone}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={1.4}
            style={styles.boundary}
          >
            {formatPace(minSec, distanceUnit)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  zones: { flexDirection: 'row', gap: 3 },
  zone: { flex: 1, alignItems: 'center', paddingVertical: 6, borderRadius: 8 },
  boundaries: { flexDirection: 'row', paddingHorizontal: '10%' },
  boundary: { flex: 1 },
});
