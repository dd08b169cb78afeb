import {
  formatLongDate,
  formatRelativeDay,
  formatWeight,
  formatWeightChange,
} from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Icon, ListRow, Row } from '../../../components/index.js';
import { useToday } from '../../../hooks/useToday.js';

export function WeighInRow({ weighIn: { date, weightKg, changeKg }, weightUnit, onPress }) {
  const today = useToday();
  const weightText = formatWeight(weightKg, weightUnit);

  const figures = (
    <Row gap="md">
      {changeKg !== null && (
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatWeightChange(changeKg, weightUnit)}
        </AppText>
      )}
      <AppText
        variant="figureSmall"
        align="right"
        maxFontSizeMultiplier={1.3}
        style={styles.weight}
      >
        {weightText}
      </AppText>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Row>
  );

  return (
    <ListRow
      aria-label={`${formatLongDate(date)}, ${weightText}`}
      title={formatRelativeDay(date, today)}
      trailing={figures}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  weight: { minWidth: 64 },
});
