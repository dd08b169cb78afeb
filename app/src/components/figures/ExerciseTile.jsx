import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { RADIUS, createTint, useTheme } from '../../theme/index.js';
import { getLayerPaint } from './layerPaint.js';
import { getFigure } from './poses/index.js';
import { drawTile } from './tileDrawing.js';

const drawingsByExercise = new WeakMap();

function getDrawing(exercise) {
  if (!drawingsByExercise.has(exercise)) {
    drawingsByExercise.set(exercise, drawTile(getFigure(exercise.id), exercise.primaryMuscles));
  }
  return drawingsByExercise.get(exercise);
}

export const ExerciseTile = memo(function ExerciseTile({ exercise, size = 48 }) {
  const { colors } = useTheme();
  const { viewBox, layers } = getDrawing(exercise);

  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: createTint(colors.lift) }]}>
      <Svg width={size} height={size} viewBox={viewBox}>
        {layers.map((layer, index) => (
          <Path key={index} d={layer.path} {...getLayerPaint(layer, colors)} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.input, overflow: 'hidden' },
});
