import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Stop } from 'react-native-svg';
import { useTheme, withAlpha } from '../theme';
import { Stack } from './Stack';

/**
 * A ring filled clockwise to `progress` (0 to 1), around its children. It runs from lavender to
 * pink unless a `color` is named. `label` is its spoken value.
 */
export function Ring({ size, thickness = size / 12, progress, color, knob, label, children }) {
  const { colors } = useTheme();
  const gradient = useId();
  const centre = size / 2;
  const r = centre - thickness / 2;
  const angle = Math.min(1, Math.max(0, progress)) * 2 * Math.PI;
  const band = { cx: centre, cy: centre, r, strokeWidth: thickness, fill: 'none' };
  return (
    <Stack
      accessible
      role="img"
      aria-label={label}
      align="center"
      justify="center"
      style={{ width: size, height: size }}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={gradient} x1="1" y1="1" x2="0" y2="0">
            <Stop offset="0.15" stopColor={colors[color ?? 'accent']} />
            <Stop offset="0.85" stopColor={colors[color ?? 'cycle']} />
          </LinearGradient>
        </Defs>
        <Circle {...band} stroke={withAlpha(colors.secondary, 0.15)} />
        <G transform={`rotate(-90 ${centre} ${centre})`}>
          {angle > 0 && (
            <Circle
              {...band}
              stroke={`url(#${gradient})`}
              strokeLinecap="round"
              strokeDasharray={[angle * r, 2 * Math.PI * r]}
            />
          )}
          {knob && angle > 0 && (
            <Circle
              cx={centre + r * Math.cos(angle)}
              cy={centre + r * Math.sin(angle)}
              r={thickness / 4.5}
              fill={colors.card}
            />
          )}
        </G>
      </Svg>
      {children}
    </Stack>
  );
}
