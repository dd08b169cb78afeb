import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { BatchShares } from './BatchShares.jsx';
import {
  formatCookingWeights,
  formatPortionName,
  formatReheatingAdvice,
  formatStorageAdvice,
} from './cookingText.js';

/** Says what to cook for `batch` and how to divide it, or where the leftover `meal` comes from. */
export function BatchPanel({ meal, batch, style }) {
  const { colors } = useTheme();
  const { items, portions, isLeftover } = batch;
  const portion = portions.find((entry) => entry.meal.id === meal.id);
  return (
    <View style={[styles.panel, { backgroundColor: colors.input }, style]}>
      <Row>
        <Icon name={isLeftover ? 'file-tray-stacked' : 'flame'} size={18} color="success" />
        <AppText variant="bodyStrong" style={styles.title}>
          {isLeftover
            ? `Leftovers from ${formatPortionName(portions[0])}`
            : `Cook ${portions.length} portions`}
        </AppText>
      </Row>
      <AppText variant="caption" color="textSecondary">
        {isLeftover ? formatReheatingAdvice(portion) : `Start with ${formatCookingWeights(items)}.`}
      </AppText>
      {!isLeftover && <BatchShares portions={portions} />}
      {!isLeftover && <Note icon="snow-outline">{formatStorageAdvice(batch)}</Note>}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.input },
  title: { flex: 1 },
});
