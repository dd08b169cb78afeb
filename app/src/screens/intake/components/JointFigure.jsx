import { StyleSheet } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { LineDrawing } from '../../../components/index.js';
import { useTheme } from '../../../theme/index.js';

const RUNNER = {
  color: 'lift',
  shapes: [
    { path: 'M71 13a8 8 0 1 0 0 16 8 8 0 0 0 0-16z', isFilled: true },
    { path: 'M66 37L56 66l20 12-5 23 9 2M56 66L45 86l-21-3-3 8' },
    { path: 'M66 37l12 16 15-7M66 37l-20 3-8 14' },
  ],
};

const JOINT_POSITIONS = {
  shoulder: { cx: 66, cy: 37 },
  elbow: { cx: 78, cy: 53 },
  wrist: { cx: 93, cy: 46 },
  lowerBack: { cx: 59.5, cy: 56 },
  hip: { cx: 56, cy: 66 },
  knee: { cx: 76, cy: 78 },
  ankle: { cx: 71, cy: 101 },
};

export function JointFigure({ markedAreas }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={184} height={184} viewBox="0 0 120 120" style={styles.figure}>
      <Circle cx={60} cy={60} r={58} fill={colors.lift} fillOpacity={0.09} />
      <LineDrawing drawing={RUNNER} />
      {Object.entries(JOINT_POSITIONS).map(([area, position]) => (
        <Circle
          key={area}
          {...position}
          r={2.6}
          fill={colors.card}
          stroke={colors.lift}
          strokeWidth={1.4}
        />
      ))}
      {markedAreas.map((area) => (
        <G key={area} fill={colors.danger}>
          <Circle {...JOINT_POSITIONS[area]} r={8} fillOpacity={0.25} />
          <Circle {...JOINT_POSITIONS[area]} r={3.8} />
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  figure: { alignSelf: 'center' },
});
