import { formatNumber } from '@kilomile/domain';
import { StyleSheet, View } from 'react-native';
import { AppText, ProgressBar, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function MacroBar({ label, color, amountG, targetG }) {
  return (
    <View style={styles.macro}>
      <Row justify="space-between" isWrapping gap="xs">
        <AppText variant="caption" color="textSecondary">
          {label}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          <AppText variant="captionStrong">{formatNumber(amountG)}</AppText>
          {` / ${formatNumber(targetG)} g`}
        </AppText>
      </Row>
      <ProgressBar label={label} progress={amountG / targetG} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  macro: { gap: SPACING.xs },
});
