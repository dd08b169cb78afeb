import { convertFromKg, formatNumber, formatPace } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, Pill, Row, StatRow } from '../../../components/index.js';
import { useIsPremium } from '../../../hooks/usePremium.js';
import { useAccount, useProfile, useRunZones } from '../../../hooks/useRecords.js';
import { useTargets } from '../../../hooks/useTargets.js';
import { useToday } from '../../../hooks/useToday.js';
import { Avatar } from './Avatar.jsx';

export function IdentityCard() {
  const today = useToday();
  const { email } = useAccount();
  const profile = useProfile();
  const { thresholdPaceSecPerKm } = useRunZones(today);
  const targets = useTargets();
  const isPremium = useIsPremium();
  const { displayName, weightKg, weightUnit, distanceUnit } = profile;

  const stats = [
    {
      value: formatNumber(targets.kcal),
      label: 'kcal a day',
      color: 'success',
    },
    {
      value: formatNumber(convertFromKg(weightKg, weightUnit), 1),
      label: `weight, ${weightUnit}`,
      color: 'lift',
    },
    {
      value: formatPace(thresholdPaceSecPerKm, distanceUnit),
      label: `threshold /${distanceUnit}`,
      color: 'run',
    },
  ];

  return (
    <Card>
      <Row gap="md">
        <Avatar name={displayName || email} />
        <View style={styles.names}>
          <Row justify="space-between">
            <AppText variant="subtitle" numberOfLines={1} style={styles.name}>
              {displayName || 'Athlete'}
            </AppText>
            {isPremium ? <Pill icon="star" label="Premium" color="run" /> : <Pill label="Free" />}
          </Row>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} ellipsizeMode="middle">
            {email}
          </AppText>
        </View>
      </Row>
      <Divider />
      <StatRow stats={stats} />
    </Card>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  name: { flexShrink: 1 },
});
