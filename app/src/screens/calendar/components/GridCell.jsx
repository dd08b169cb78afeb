import { formatWeekday, getSessionTitle } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, PressableScale, getSessionAppearance } from '../../../components/index.js';
import { useOpenSession } from '../../../hooks/useOpenSession.js';
import { SIZES, SPACING, createTint, useTheme } from '../../../theme/index.js';
import { STATUS_APPEARANCES } from '../statusAppearances.js';

const COLORS_BY_KIND = {
  lift: { fill: 'primary', content: 'onPrimary' },
  run: { fill: 'runFill', content: 'onRunFill' },
};
const HIT_SLOP = { left: SPACING.sm, right: SPACING.sm };

function getCellAppearance({ session, status }) {
  const { fill, content } = COLORS_BY_KIND[session.kind];
  const { icon, color } = getSessionAppearance(session);
  if (status === 'done') return { icon, color: content, fill, border: fill };
  if (['skipped', 'missed', 'madeUp'].includes(status))
    return { ...STATUS_APPEARANCES[status], fill: 'transparent', border: 'muted' };
  return { icon, color, fill: 'transparent', border: fill };
}

/** The lifts or the runs of one day: filled when done, outlined while still to do. */
export function GridCell({ entries }) {
  const { colors } = useTheme();
  const openSession = useOpenSession();
  if (entries.length === 0) {
    const backgroundColor = createTint(colors.input, 0.6);
    return <View style={[styles.cell, { backgroundColor, borderColor: colors.transparent }]} />;
  }

  const countedEntries = entries.filter(
    ({ status }) => status !== 'skipped' && status !== 'madeUp',
  );
  const openEntry = countedEntries.find(({ status }) => status !== 'done');
  const { session, status } = openEntry ?? countedEntries[0] ?? entries[0];
  const { icon, color, fill, border } = getCellAppearance({ session, status });

  return (
    <PressableScale
      aria-label={`${formatWeekday(session.date)}: ${getSessionTitle(session)}, ${STATUS_APPEARANCES[status].label}`}
      hitSlop={HIT_SLOP}
      onPress={() => openSession(session)}
      style={[styles.cell, { backgroundColor: colors[fill], borderColor: colors[border] }]}
    >
      <Icon name={icon} color={color} size={17} />
      {countedEntries.length > 1 && (
        <AppText variant="micro" color={color} maxFontSizeMultiplier={1}>
          {`×${countedEntries.length}`}
        </AppText>
      )}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 2,
  },
});
