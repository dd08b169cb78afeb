import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import { AppText } from './AppText.jsx';

/** `stats` is a list of `{ value, label, color }`, shown as large figures side by side. */
export function StatRow({
  stats,
  align = 'center',
  variant = 'figure',
  valueColor = 'text',
  labelColor = 'textSecondary',
}) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label, color = valueColor }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${value} ${label}`}
          style={styles.stat}
        >
          <AppText variant={variant} color={color} align={align} maxFontSizeMultiplier={1.15}>
            {value}
          </AppText>
          <AppText variant="caption" color={labelColor} align={align} maxFontSizeMultiplier={1.4}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  stat: { flex: 1 },
});
