import { formatDate } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, Icon, Note, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';
import { formatStorageAdvice } from './cookingText.js';

/** A bar that is divided as `batch` should be, and how to store its leftovers. */
export function BatchShares({ batch }) {
  const { colors } = useTheme();

  return (
    <>
      <Row gap="xs" align="flex-start">
        {batch.portions.map(({ meal, percent, needsFreezing }) => (
          <View key={meal.id} accessible style={[styles.share, { flexGrow: percent }]}>
            <View
              style={[
                styles.bar,
                { backgroundColor: colors[needsFreezing ? 'freeze' : 'successFill'] },
              ]}
            />
            <Row gap="xs">
              <AppText variant="figureSmall" maxFontSizeMultiplier={1.3}>{`${percent} %`}</AppText>
              {needsFreezing && <Icon name="snow-outline" size={16} color="freeze" />}
            </Row>
            <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
              {`${formatDate(meal.date, 'ddd')} ${meal.slot}`}
            </AppText>
          </View>
        ))}
      </Row>
      <Note icon="snow-outline">{formatStorageAdvice(batch)}</Note>
    </>
  );
}

const styles = StyleSheet.create({
  share: { flexBasis: 0, minWidth: 72 },
  bar: { height: 8, marginBottom: SPACING.xs, borderRadius: RADIUS.round },
});
