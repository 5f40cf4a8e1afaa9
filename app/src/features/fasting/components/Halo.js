import { useId } from 'react';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { useTheme } from '@/shared/theme';

/** A soft light behind the figure in a ring. */
export function Halo({ size, color }) {
  const ink = useTheme().colors[color];
  const gradient = useId();
  return (
    <Svg aria-hidden width={size} height={size} style={{ position: 'absolute' }}>
      <Defs>
        <RadialGradient id={gradient}>
          <Stop offset="0" stopColor={ink} stopOpacity={0.14} />
          <Stop offset="0.9" stopColor={ink} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={size / 2} cy={size / 2} r={size / 2} fill={`url(#${gradient})`} />
    </Svg>
  );
}
