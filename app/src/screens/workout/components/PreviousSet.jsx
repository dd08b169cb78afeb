import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';
import { TableButton } from './TableButton.jsx';
import { MAX_TABLE_FONT_SCALE, setTableStyles } from './setTableStyles.js';
import { APPEARANCES_BY_TREND } from './trendAppearance.js';

/** Last time's result as `text` (or null), and how today's compares. A press copies it. */
export const PreviousSet = memo(function PreviousSet({ text, trend, onPress }) {
  const appearance = APPEARANCES_BY_TREND[trend];
  const labelParts = [`Last time ${text ?? 'not done'}`, appearance?.description];

  return (
    <TableButton
      aria-label={labelParts.filter(Boolean).join(', ')}
      accessibilityHint="Fills an unchecked set with these numbers"
      disabled={!text}
      onPress={onPress}
      style={[setTableStyles.previous, styles.button]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        style={styles.text}
      >
        {text ?? '–'}
      </AppText>
      {appearance && <Icon name={appearance.icon} color={appearance.color} size={14} />}
    </TableButton>
  );
});

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
