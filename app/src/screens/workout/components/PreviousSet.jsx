import { formatShortSet } from '@kilomile/domain';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row } from '../../../components/index.js';
import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles.js';
import { APPEARANCES_BY_TREND } from './trendAppearance.js';

/** Last time's result for the set of `row`, and how today's compares. */
export function PreviousSet({ row, exercise, weightUnit }) {
  const text = row.previousSet && formatShortSet(row.previousSet, { exercise, weightUnit });
  const trend = APPEARANCES_BY_TREND[row.trend];
  const labelParts = [`Last time ${text ?? 'not done'}`, trend?.description];

  return (
    <Row
      accessible
      role="group"
      aria-label={labelParts.filter(Boolean).join(', ')}
      gap="xs"
      style={setTableStyles.previous}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.text}
      >
        {text ?? '–'}
      </AppText>
      {trend && <Icon name={trend.icon} color={trend.color} size={13} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
});
