import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, useTheme } from '../../../theme/index.js';
import { CARD_SIZE } from '../cardSize.js';
import { ShareCard } from './ShareCard.jsx';

/** Shows the card as large as the free space allows. */
export function ShareCardPreview({ achievement, hasShadow }) {
  const { colors, shadows } = useTheme();
  const [cardWidth, setCardWidth] = useState(0);
  const statsText = achievement.stats.map(({ value, label }) => `${value} ${label}`).join(', ');

  function fitCard(event) {
    const { width, height } = event.nativeEvent.layout;
    setCardWidth(Math.min(width, (height * CARD_SIZE.width) / CARD_SIZE.height));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={`Card preview: ${achievement.title}, ${statsText}`}
      onLayout={fitCard}
      style={styles.area}
    >
      {cardWidth > 0 && (
        <View
          aria-hidden
          style={[styles.frame, { borderColor: colors.border, boxShadow: shadows.floating }]}
        >
          <ShareCard achievement={achievement} hasShadow={hasShadow} width={cardWidth} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card },
});
