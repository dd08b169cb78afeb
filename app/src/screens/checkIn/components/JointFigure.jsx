import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';

// A front view, mirrored around x = 0. Each joint is `[x, y]` on the figure's left side.
const LIMBS_PATH = 'M-14 27-11 20-6 13H6l5 7 3 7M-7 45-6 36-3 26h6l3 10 1 9';
const TORSO_PATH = 'M0 15v10';
const JOINTS_BY_AREA = {
  shoulder: [6, 13],
  elbow: [11, 20],
  wrist: [14, 27],
  lowerBack: [0, 23],
  hip: [6.5, 26],
  knee: [6, 36],
  ankle: [7, 44],
};

/** A small body with `area` marked. Without an `area`, the whole body is green. */
export function JointFigure({ area }) {
  const { colors } = useTheme();
  const bodyColor = area ? colors.figureFarSide : colors.successFill;
  const [x, y] = JOINTS_BY_AREA[area] ?? [];
  const lineProps = {
    stroke: bodyColor,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
    fill: 'none',
  };
  return (
    <Svg aria-hidden width={34} height={44} viewBox="-19 0 38 49">
      <Circle cy={5} r={4.2} fill={bodyColor} />
      <Path d={LIMBS_PATH} strokeWidth={3.6} {...lineProps} />
      <Path d={TORSO_PATH} strokeWidth={8} {...lineProps} />
      {area && <Circle cx={x} cy={y} r={3.4} fill={colors.danger} />}
      {area && <Circle cx={-x} cy={y} r={3.4} fill={colors.danger} />}
    </Svg>
  );
}
