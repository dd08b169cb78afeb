import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';

export function Logo({ size = 40 }) {
  const { colors } = useTheme();

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <G fill="none" strokeWidth={11} strokeLinecap="round" strokeLinejoin="round">
        <Path d="M13 9v46" stroke={colors.logoStem} />
        <Path d="M52 10 30 32l22 22" stroke={colors.runFill} />
      </G>
    </Svg>
  );
}
