import { describeLivePace, listLiveStats, listTreadmillSpeeds } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { Card, Divider, StatRow } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { getFigureVariant } from '../../run/runAppearance.js';
import { LivePace } from './LivePace.jsx';

/** What to run by, which is the pace or a treadmill's speed, above the totals. */
export function LiveFigures({ openRun, status, isMeasuring, isCompact }) {
  const variant = isCompact ? 'figureLarge' : 'display';
  const totals = listLiveStats(openRun, status);
  const speeds = listTreadmillSpeeds(openRun, status);
  if (totals.length === 0) return null;

  const target = openRun.usesLocation
    ? isMeasuring && <LivePace pace={describeLivePace(openRun, status)} variant={variant} />
    : speeds.length > 0 && <StatRow stats={speeds} variant={variant} />;

  return (
    <Card style={isCompact && styles.compactCard}>
      {target}
      {target && <Divider />}
      <StatRow stats={totals} variant={isCompact ? 'figure' : getFigureVariant(totals)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  compactCard: { gap: SPACING.sm, paddingVertical: SPACING.sm },
});
