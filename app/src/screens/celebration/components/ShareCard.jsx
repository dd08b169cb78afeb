import { StyleSheet, View } from 'react-native';
import { DARK_COLORS, SPACING } from '../../../theme/index.js';
import { ACHIEVEMENT_APPEARANCES } from '../achievementAppearances.js';
import { CARD_SIZE } from '../cardSize.js';
import { ShadowPanel } from './ShadowPanel.jsx';
import { ShareCardBackdrop } from './ShareCardBackdrop.jsx';
import { ShareCardContent } from './ShareCardContent.jsx';

/** The 9:16 story picture of `achievement`. It looks the same in both themes. */
export function ShareCard({ ref, achievement, hasShadow, width }) {
  const scale = width / CARD_SIZE.width;
  const content = <ShareCardContent achievement={achievement} />;

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[styles.frame, { width, height: CARD_SIZE.height * scale }]}
    >
      <View style={[CARD_SIZE, { transform: [{ scale }] }]}>
        <ShareCardBackdrop
          gradient={ACHIEVEMENT_APPEARANCES[achievement.kind].gradient}
          isVivid={hasShadow}
        />
        {hasShadow ? (
          <View style={styles.panelArea}>
            <ShadowPanel>{content}</ShadowPanel>
          </View>
        ) : (
          <View style={styles.plainArea}>{content}</View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
  panelArea: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.xxl },
  // Story apps draw their own controls over the top and the bottom of the picture.
  plainArea: {
    flex: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xxxl,
    paddingVertical: 68,
  },
});
