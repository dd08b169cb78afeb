import {
  FREEZES_PER_MONTH,
  buildStreakAchievement,
  describeStreakStatus,
  findRepairableDate,
  formatFreezesUsed,
  formatNumber,
} from '@kilomile/domain';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, Divider, Note, Row, StatRow } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, useTheme } from '../../../theme/index.js';
import { Medal } from '../../celebration/components/Medal.jsx';
import { StreakRepair } from './StreakRepair.jsx';

export function StreakSummary({ streak }) {
  const navigation = useNavigation();
  const today = useToday();
  const { isLargeText } = useTheme();
  const hasStreak = streak.current > 0;
  const repairableDate = findRepairableDate(streak, today);
  const openShareCard = () =>
    navigation.navigate('ShareCard', { achievement: buildStreakAchievement(streak, today) });

  return (
    <View style={styles.summary}>
      <Card>
        <Row gap="lg">
          {!isLargeText && <Medal icon="flame" gradient={hasStreak ? 'run' : 'muted'} size={100} />}
          <View style={styles.headline}>
            <Row
              align="baseline"
              isWrapping
              accessible
              role="group"
              aria-label={`${streak.current} day streak`}
            >
              <AppText variant="display">{formatNumber(streak.current)}</AppText>
              <AppText variant="heading">day streak</AppText>
            </Row>
            <AppText variant="caption" color="textSecondary">
              {describeStreakStatus(streak, today)}
            </AppText>
          </View>
        </Row>
        <Divider />
        <StatRow
          variant="figureSmall"
          stats={[
            { value: formatNumber(streak.longest), label: 'longest' },
            { value: formatNumber(streak.previous), label: 'previous' },
            {
              value: formatFreezesUsed(streak.freezesUsedThisMonth),
              label: 'freezes used',
              color: 'freeze',
            },
          ]}
        />
        {hasStreak && (
          <Button
            label="Share streak"
            icon="share-outline"
            variant="secondary"
            isCompact
            onPress={openShareCard}
          />
        )}
      </Card>
      {repairableDate && <StreakRepair key={repairableDate} date={repairableDate} />}
      <Note icon="snow">
        {`Freezes cover ${FREEZES_PER_MONTH} missed days a month. On a rest day, the recovery check counts.`}
      </Note>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  headline: { flex: 1 },
});
