import { listFirstWeekStats, listWeekDates } from '@kilomile/domain';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { useProfile } from '../../../hooks/useRecords.js';
import { GRADIENTS, RADIUS, SPACING } from '../../../theme/index.js';
import { WeekHeroDay } from './WeekHeroDay.jsx';

/** `firstWeek` is a result of `previewFirstWeek`. */
export function WeekHero({ firstWeek }) {
  const stats = listFirstWeekStats(firstWeek, useProfile());

  return (
    <LinearGradient colors={GRADIENTS.hero} start={[0, 0]} end={[1, 1]} style={styles.card}>
      <Row justify="space-between">
        {stats.map(({ value, label }) => (
          <View key={label} accessible role="group" aria-label={`${value} ${label}`}>
            <AppText variant="figureLarge" color="onPrimary" maxFontSizeMultiplier={1}>
              {value}
            </AppText>
            <AppText variant="caption" color="onPrimarySecondary" maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </View>
        ))}
      </Row>
      <Row gap="xs">
        {listWeekDates(firstWeek.startDate).map((date) => (
          <WeekHeroDay
            key={date}
            date={date}
            sessions={firstWeek.sessions.filter((session) => session.date === date)}
          />
        ))}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
});
