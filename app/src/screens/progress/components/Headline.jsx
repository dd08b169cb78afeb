import { StyleSheet, View } from 'react-native';
import { AppText, Row } from '../../../components/index.js';
import { SPACING } from '../../../theme/index.js';

/** `children` are a chart's large figures. `trailing` sits opposite them, and `caption` below. */
export function Headline({ caption, trailing, children }) {
  return (
    <View style={styles.headline}>
      <Row isWrapping justify="space-between">
        <Row isWrapping gap="xl" style={styles.figures}>
          {children}
        </Row>
        {trailing}
      </Row>
      <AppText variant="caption" color="textSecondary">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: SPACING.xs },
  figures: { flexShrink: 1 },
});
