import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';
import { SPACING, useTheme } from '../../../theme/index.js';

const BAR_HEIGHT = 44;

/** Shows the result of `summarizeRunWeek`. A day's bar is amber as far as it was run. */
export function WeekDistance({ week: { value, caption, days } }) {
  const { colors } = useTheme();
  const today = useToday();

  const renderDay = ({ date, letter, barShare, loggedShare }) => (
    <View key={date} style={styles.day}>
      <View style={[styles.bar, { height: barShare * BAR_HEIGHT, backgroundColor: colors.muted }]}>
        <View style={{ height: `${loggedShare * 100}%`, backgroundColor: colors.runFill }} />
      </View>
      <AppText
        variant="micro"
        color={date === today ? 'lift' : 'textSecondary'}
        maxFontSizeMultiplier={1.3}
      >
        {letter}
      </AppText>
    </View>
  );

  return (
    <Row accessible role="group" aria-label={`${value} ${caption} done`} style={styles.week}>
      <View style={styles.total}>
        <AppText variant="figureLarge" maxFontSizeMultiplier={1.15}>
          {value}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
          {caption}
        </AppText>
      </View>
      <Row align="flex-end">{days.map(renderDay)}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  week: { paddingVertical: SPACING.md },
  total: { flex: 1 },
  day: { alignItems: 'center', gap: SPACING.xs },
  bar: { width: 18, minHeight: 3, justifyContent: 'flex-end', borderRadius: 5, overflow: 'hidden' },
});
