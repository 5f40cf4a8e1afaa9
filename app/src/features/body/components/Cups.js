import Svg, { G, Path } from 'react-native-svg';
import { useTheme, withAlpha } from '@/shared/theme';
import { CUP_ML } from '../entries';

const PITCH = 36;
const HEIGHT = 30;

/** A glass from its base up to `level`, 0 to 1. Its sides lean out as it rises. */
const glassTo = (level) =>
  `M${5 - 3 * level} ${28 - 26 * level}L5 28H19L${19 + 3 * level} ${28 - 26 * level}Z`;

/** One glass for each cup of her goal, filled as far as she has drunk. */
export function Cups({ ml, goalMl }) {
  const { colors } = useTheme();
  const fills = Array.from({ length: Math.ceil(goalMl / CUP_ML) }, (_, cup) =>
    Math.min(1, ml / CUP_ML - cup),
  );
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${fills.length * PITCH - 12} ${HEIGHT}`}
      preserveAspectRatio="xMinYMid"
    >
      {fills.map((fill, cup) => (
        <G key={cup} transform={`translate(${cup * PITCH} 0)`}>
          {fill > 0 && <Path d={glassTo(0.72 * fill)} fill={withAlpha(colors.water, 0.5)} />}
          <Path
            d={glassTo(1)}
            fill="none"
            stroke={fill > 0 ? colors.water : colors.faint}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </G>
      ))}
    </Svg>
  );
}
