import { memo, useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../../theme/index.js';

/** Tints the screen in `color`, so that a glance tells an effort from a break. */
export const ZoneGlow = memo(function ZoneGlow({ color }) {
  const stopColor = useTheme().colors[color];
  const id = useId();

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
      <Defs>
        <RadialGradient id={id} cx={50} cy={58} r={84} gradientUnits="userSpaceOnUse">
          <Stop offset={0} stopColor={stopColor} stopOpacity={0.42} />
          <Stop offset={0.55} stopColor={stopColor} stopOpacity={0.14} />
          <Stop offset={1} stopColor={stopColor} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={200} fill={`url(#${id})`} />
    </Svg>
  );
});
