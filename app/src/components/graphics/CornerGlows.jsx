import { memo, useId } from 'react';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/index.js';

export const CornerGlows = memo(function CornerGlows() {
  const { colors, glowOpacity } = useTheme();
  const id = useId();
  const glows = [
    { id: `${id}top`, cx: 0, cy: 0, radius: 90, color: colors.primary, opacity: glowOpacity },
    {
      id: `${id}bottom`,
      cx: 100,
      cy: 200,
      radius: 70,
      color: colors.fat,
      opacity: glowOpacity / 2,
    },
  ];

  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 200" preserveAspectRatio="none">
      <Defs>
        {glows.map((glow) => (
          <RadialGradient
            key={glow.id}
            id={glow.id}
            cx={glow.cx}
            cy={glow.cy}
            r={glow.radius}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={glow.color} stopOpacity={glow.opacity} />
            <Stop offset={1} stopColor={glow.color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      {glows.map((glow) => (
        <Rect key={glow.id} width={100} height={200} fill={`url(#${glow.id})`} />
      ))}
    </Svg>
  );
});
