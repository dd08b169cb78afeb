import { convertToPurchase, formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, FoodPicture, Icon, Note, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { BatchShares } from './BatchShares.jsx';
import { formatPortionName, formatReheatingAdvice, formatStorageAdvice } from './cookingText.js';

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
      {items.map(convertToPurchase).map(({ food, grams }) => (
        <Row key={food.id} accessible>
          <FoodPicture foodId={food.id} size={18} />
          <AppText variant="caption" style={styles.fill}>
            {food.name}
          </AppText>
          <AppText variant="captionStrong">{`${formatNumber(grams)} g`}</AppText>
        </Row>
      ))}
      {renderTitle('pie-chart', 'Divide it')}
      <BatchShares portions={portions} />
      <Note icon="snow-outline">{formatStorageAdvice(batch)}</Note>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.input },
  fill: { flex: 1 },
});
