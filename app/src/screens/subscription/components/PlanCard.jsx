import { StyleSheet, View } from 'react-native';
import { AppText, Button, Card, ErrorCode, Row, Skeleton } from '../../../components/index.js';
import { useSyncStore } from '../../../stores/AppContext.js';
import { SPACING, useTheme } from '../../../theme/index.js';

const MIN_HEIGHT = 80;
// The card is in a footer that does not scroll.
const MAX_FONT_SCALE = 1.3;

export function PlanCard({ price, errorCode, onRetry }) {
  const { colors } = useTheme();
  const isOnline = useSyncStore((state) => state.isOnline);

  if (errorCode) {
    return (
      <Card style={styles.card}>
        <Row gap="md">
          <View role="alert" style={styles.text}>
            <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodyStrong">
              {isOnline ? 'The price didn’t load' : 'You’re offline'}
            </AppText>
            <ErrorCode code={errorCode} maxFontSizeMultiplier={MAX_FONT_SCALE} />
          </View>
          <Button label="Retry" icon="refresh" variant="secondary" isCompact onPress={onRetry} />
        </Row>
      </Card>
    );
  }
  if (price === null) return <Skeleton />;

  return (
    <Card style={[styles.card, styles.selected, { borderColor: colors.primary }]}>
      <Row gap="md">
        <View style={styles.text}>
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="bodyStrong">
            Kilomile Premium
          </AppText>
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="caption" color="textSecondary">
            Renews monthly. Cancel any time.
          </AppText>
        </View>
        <View accessible role="group" aria-label={`${price} a month`}>
          <AppText maxFontSizeMultiplier={MAX_FONT_SCALE} variant="figure" align="right">
            {price}
          </AppText>
          <AppText
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant="caption"
            color="textSecondary"
            align="right"
          >
            a month
          </AppText>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: MIN_HEIGHT, justifyContent: 'center', paddingVertical: SPACING.sm },
  selected: { borderWidth: 2 },
  text: { flex: 1 },
});
