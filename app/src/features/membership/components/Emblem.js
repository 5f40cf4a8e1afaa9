import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';
import { palettes } from '@/shared/theme';

// Like the app's icon, it is a night sky in either theme.
const colors = palettes.dark;

const CRATERS = [
  { cx: -38, cy: -42, r: 12 },
  { cx: -60, cy: 8, r: 18 },
  { cx: -29, cy: 51, r: 9 },
];
const STAR = 'M0 -1Q0.14 -0.14 1 0Q0.14 0.14 0 1Q-0.14 0.14 -1 0Q-0.14 -0.14 0 -1Z';

/** The app's half moon, with its ring closed and stars on its dark side. */
export function Emblem({ size }) {
  const [moon, halo] = [useId(), useId()];
  const paint = `url(#${moon})`;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-140 -140 280 280">
      <Defs>
        <LinearGradient id={moon} gradientUnits="userSpaceOnUse" x1="0" y1="-80" x2="-20" y2="90">
          <Stop offset="0" stopColor={colors.accent} />
          <Stop offset="1" stopColor={colors.cycle} />
        </LinearGradient>
        <RadialGradient id={halo}>
          <Stop offset="0.5" stopColor={colors.accent} stopOpacity={0.2} />
          <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle r={140} fill={`url(#${halo})`} />
      <G transform="rotate(-24)">
        <Circle r={93} fill={colors.onAccent} stroke={paint} strokeWidth={14} />
        <Path d="M2 -93A93 93 0 1 0 2 93Z" fill={paint} />
        {CRATERS.map((crater) => (
          <Circle key={crater.r} {...crater} fill={colors.card} opacity={0.22} />
        ))}
      </G>
      <Path d={STAR} transform="translate(32 -32) scale(24)" fill={colors.accent} />
      <Path d={STAR} transform="translate(54 16) scale(14)" fill={colors.cycle} />
    </Svg>
  );
}
