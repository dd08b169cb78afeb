import { useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GRADIENTS } from '../../../theme/index.js';

export function MedalGlow({ gradient }) {
  const id = useId();
  const [color] = GRADIENTS[gradient];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={id} cx={50} cy={52} r={72} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={color} stopOpacity={0.24} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={200} fill={`url(#${id})`} />
    </Svg>
  );
}
