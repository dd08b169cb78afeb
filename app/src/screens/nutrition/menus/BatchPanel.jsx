import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { BatchShares } from './BatchShares.jsx';
import { formatCookingWeights, formatPortionName, formatReheatingAdvice } from './cookingText.js';

/** Says what to cook for `batch` and how to divide it, or where the leftover `meal` comes from. */
export function BatchPanel({ meal, batch }) {
  const { colors } = useTheme();
  const { items, portions, isLeftover } = batch;
  const panelStyle = [styles.panel, { backgroundColor: colors.input }];

  function renderTitle(icon, title) {
    return (
      <Row>
        <Icon name={icon} size={18} color="success" />
        <AppText variant="bodyStrong" style={styles.fill}>
          {title}
        </AppText>
      </Row>
    );
  }

  if (isLeftover) {
    return (
      <View style={panelStyle}>
        {renderTitle('file-tray-stacked', `Leftovers from ${formatPortionName(portions[0])}`)}
        <AppText variant="caption" color="textSecondary">
          {formatReheatingAdvice(portions.find((portion) => portion.meal.id === meal.id))}
        </AppText>
      </View>
    );
  }
  return (
    <View style={panelStyle}>
      {renderTitle('flame', `Cook ${portions.length} portions`)}
      <AppText variant="caption">{`${formatCookingWeights(items)}.`}</AppText>
      <BatchShares batch={batch} />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.input },
  fill: { flex: 1 },
});
