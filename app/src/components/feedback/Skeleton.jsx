import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';
import { Card } from '../layout/Card.jsx';
import { Row } from '../layout/Row.jsx';

const TITLE_WIDTHS = ['58%', '74%', '46%', '66%', '52%', '70%'];
const BAR_HEIGHTS = [52, 84, 68, 104, 76, 120, 92];

/** A pulsing card in the place of one that is loading: up to six rows, and a chart below them. */
export function Skeleton({ rowCount = 1, hasChart = false }) {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.muted };
  const opacity = useSharedValue(0.5);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.25, { duration: 700 }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label="Loading">
      <Animated.View style={[styles.content, opacityStyle]}>
        {TITLE_WIDTHS.slice(0, rowCount).map((width) => (
          <Row key={width} gap="md">
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, { width }, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </Row>
        ))}
        {hasChart && (
          <Row gap="md" align="flex-end">
            {BAR_HEIGHTS.map((height) => (
              <View key={height} style={[styles.bar, { height }, fill]} />
            ))}
          </Row>
        )}
      </Animated.View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  tile: { width: 44, height: 44, borderRadius: RADIUS.input },
  lines: { flex: 1, gap: SPACING.sm },
  title: { height: 14, borderRadius: RADIUS.round },
  subtitle: { width: '34%', height: 10, borderRadius: RADIUS.round },
  bar: { flex: 1, borderRadius: SPACING.sm },
});
