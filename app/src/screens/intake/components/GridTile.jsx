import { StyleSheet, View } from 'react-native';
import { AppText, CheckMark, IconTile, RadioCard, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

export function GridTile({ icon, color, title, subtitle, isSelected, onPress }) {
  return (
    <RadioCard isSelected={isSelected} onPress={onPress} style={styles.tile}>
      <Row justify="space-between" align="flex-start">
        <IconTile icon={icon} color={color} />
        <CheckMark isChecked={isSelected} />
      </Row>
      <View>
        <AppText variant="bodyStrong" maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {subtitle}
          </AppText>
        )}
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm, padding: SPACING.md },
});
