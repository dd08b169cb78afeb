import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DARK_COLORS, GRADIENTS, createTint } from '../../../theme/index.js';
import { CARD_SIZE } from '../cardSize.js';

const LANE_RADII = [52, 74, 96, 118, 140];
const ACCENT_RADIUS = 118;
// Blue for every kind, because an amber tint turns brown on navy.
const TINT_COLORS = [0.34, 0.03, 0].map((opacity) => createTint(DARK_COLORS.primary, opacity));

/** Two bends of a running track: one in the top right corner, and one in the bottom right. */
function createLanePath(radius) {
  const topBend = `M${384 - radius} 0V44a${radius} ${radius} 0 0 0 ${radius} ${radius}`;
  const bottomBend = `M${384 - radius} 690a${radius} ${radius} 0 0 1 ${radius} ${-radius}`;
  return topBend + bottomBend;
}

/** `isVivid` fills the card with `gradient`, which otherwise only colors the lanes. */
export function ShareCardBackdrop({ gradient, isVivid }) {
  const [accent] = GRADIENTS[gradient];

  return (
    <LinearGradient
      colors={isVivid ? GRADIENTS[gradient] : TINT_COLORS}
      start={{ x: 1, y: 0 }}
      end={{ x: 0.2, y: 1 }}
      style={StyleSheet.absoluteFill}
    >
      <Svg {...CARD_SIZE}>
        {LANE_RADII.map((radius) => (
          <Path
            key={radius}
            d={createLanePath(radius)}
            fill="none"
            stroke={isVivid ? DARK_COLORS.onPrimary : accent}
            strokeWidth={2}
            strokeOpacity={radius === ACCENT_RADIUS ? 0.85 : 0.25}
          />
        ))}
      </Svg>
    </LinearGradient>
  );
}
