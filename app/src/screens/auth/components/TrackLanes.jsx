import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';

const LANE_RADII = [96, 120, 144, 168, 192];
const ACCENT_RADIUS = 168;
const BEND_CENTER = { x: 200, y: 120 };

/** The bend of a running track, in the screen's top right corner. It scales to stay above the text. */
export function TrackLanes() {
  const { colors } = useTheme();

  return (
    <Svg
      width="100%"
      height="31%"
      viewBox="0 0 180 320"
      preserveAspectRatio="xMaxYMin meet"
      style={styles.lanes}
    >
      {LANE_RADII.map((radius) => (
        <Path
          key={radius}
          d={`M${BEND_CENTER.x - radius} 0V${BEND_CENTER.y}a${radius} ${radius} 0 0 0 ${radius} ${radius}`}
          fill="none"
          strokeWidth={2}
          stroke={radius === ACCENT_RADIUS ? colors.runFill : colors.lift}
          strokeOpacity={radius === ACCENT_RADIUS ? 0.9 : 0.25}
        />
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({
  lanes: { position: 'absolute', top: 0, right: 0 },
});
