import { formatWeekday, getSessionTitle } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, getSessionAppearance } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

const COLORS_BY_KIND = {
  lift: { fill: 'onPrimary', color: 'primary' },
  run: { fill: 'runFill', color: 'onRunFill' },
};
const REST_MARK = { id: 'rest', icon: 'moon', fill: 'onPrimaryOverlay', color: 'onPrimary' };

function createMark(session) {
  return {
    id: session.id,
    icon: getSessionAppearance(session).icon,
    ...COLORS_BY_KIND[session.kind],
  };
}

/** A day with two sessions splits its tile between them. */
export function WeekHeroDay({ date, sessions }) {
  const { colors } = useTheme();
  const weekday = formatWeekday(date);
  const marks = sessions.length > 0 ? sessions.map(createMark) : [REST_MARK];

  return (
    <View
      accessible
      role="group"
      aria-label={`${weekday}, ${sessions.map(getSessionTitle).join(' and ') || 'rest'}`}
      style={styles.day}
    >
      <AppText
        variant="captionStrong"
        color="onPrimarySecondary"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {weekday[0]}
      </AppText>
      <View style={styles.tile}>
        {marks.map(({ id, icon, fill, color }) => (
          <View key={id} style={[styles.mark, { backgroundColor: colors[fill] }]}>
            <Icon name={icon} color={color} size={marks.length > 1 ? 15 : 21} isScalable={false} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, gap: SPACING.xs },
  tile: { height: 42, borderRadius: RADIUS.input, overflow: 'hidden' },
  mark: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
