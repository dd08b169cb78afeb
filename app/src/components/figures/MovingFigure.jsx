import { MUSCLE_LABELS } from '@kilomile/domain';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, SPACING, useTheme } from '../../theme/index.js';
import { Pill } from '../base/Pill.jsx';
import { IconButton } from '../controls/IconButton.jsx';
import { Row } from '../layout/Row.jsx';
import { AnimatedLayer } from './AnimatedLayer.jsx';
import { drawAnimation } from './animationDrawing.js';
import { getFigure } from './poses/index.js';
import { usePlayback } from './usePlayback.js';

const SCENE_HEIGHT = 232;

/** A panel in which a figure repeats `exercise`, under the names of the muscles that it works. */
export function MovingFigure({ exercise }) {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isPaused, setIsPaused] = useState(isMotionReduced);
  const { id, name, primaryMuscles } = exercise;
  const { viewBox, groundPath, layers, pathIndices } = useMemo(
    () => drawAnimation(getFigure(id), primaryMuscles),
    [id, primaryMuscles],
  );
  const canMove = pathIndices.length > 1;
  const pathIndex = usePlayback(pathIndices, canMove && !isPaused);

  return (
    <View style={[styles.panel, { backgroundColor: colors.background }]}>
      <Row align="flex-start">
        <View style={styles.muscles}>
          {primaryMuscles.map((muscle) => (
            <Pill key={muscle} label={MUSCLE_LABELS[muscle]} />
          ))}
        </View>
        {canMove && (
          <IconButton
            icon={isPaused ? 'play' : 'pause'}
            label={isPaused ? 'Play the movement' : 'Pause the movement'}
            fill="input"
            onPress={() => setIsPaused(!isPaused)}
          />
        )}
      </Row>
      <View accessible role="img" aria-label={`A figure showing ${name}`}>
        <Svg width="100%" height={SCENE_HEIGHT} viewBox={viewBox}>
          <Path d={groundPath} fill={colors.figureFrame} fillOpacity={0.6} />
          {layers.map((layer, index) => (
            <AnimatedLayer key={index} layer={layer} pathIndex={pathIndex} />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.md, borderRadius: RADIUS.card },
  muscles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
