import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon, PressableScale, Row } from '../../../components/index.js';
import { RADIUS, SPACING, useTheme } from '../../../theme/index.js';

/** Opens `routeName`. `segments` are the `{ color, flex }` parts of the bar below `figure`. */
export function FigureTile({ routeName, title, figure, caption, segments }) {
  const navigation = useNavigation();
  const { colors } = useTheme();

  return (
    <PressableScale
      aria-label={title}
      accessibilityHint={`${figure} ${caption}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.fill}
    >
      <Card style={styles.card}>
        <Row gap="xs">
          <AppText variant="captionStrong" maxFontSizeMultiplier={1.5} style={styles.fill}>
            {title}
          </AppText>
          <Icon name="chevron-forward" size={16} color="textSecondary" />
        </Row>
        <View>
          <AppText variant="figureLarge" maxFontSizeMultiplier={1.2}>
            {figure}
          </AppText>
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
            {caption}
          </AppText>
          <Row style={styles.bar}>
            {segments.map(({ color, flex }) => (
              <View
                key={color}
                style={[styles.segment, { flex, backgroundColor: colors[color] }]}
              />
            ))}
          </Row>
        </View>
      </Card>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.xs },
  bar: { gap: 3, marginTop: SPACING.md },
  segment: { height: 6, borderRadius: RADIUS.round },
});
