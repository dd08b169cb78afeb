import { ZONE_DESCRIPTIONS, formatZoneRange } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { SPACING, useTheme } from '../../../theme/index.js';

/** `zoneRange` is an entry of `listZones`. */
export function ZoneRow({ zoneRange, distanceUnit }) {
  const { colors } = useTheme();
  const { zone } = zoneRange;
  const { name, effort } = ZONE_DESCRIPTIONS[zone];
  const paceRange = formatZoneRange(zoneRange, distanceUnit);

  return (
    <Row
      gap="md"
      accessible
      role="group"
      aria-label={`Zone ${zone}, ${name}: ${paceRange} per ${distanceUnit}`}
      style={styles.row}
    >
      <View style={[styles.badge, { backgroundColor: colors[`zone${zone}`] }]}>
        <AppText
          variant="captionStrong"
          color="onRunFill"
          maxFontSizeMultiplier={1.2}
        >{`Z${zone}`}</AppText>
      </View>
      <View style={styles.text}>
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
            {name}
          </AppText>
          <AppText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
            {paceRange}
          </AppText>
        </Row>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.6}>
          {effort}
        </AppText>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  badge: { minWidth: 36, alignItems: 'center', padding: SPACING.sm, borderRadius: 10 },
  text: { flex: 1 },
});
