import { curveMonotoneX, line as lineThrough } from 'd3-shape';
import { Circle, Path, Polygon, Rect } from 'react-native-svg';
import { useTheme, withAlpha } from '@/shared/theme';
import { useToday } from '@/storage';

const BAND_PADDING = 2;
const MANY_DOTS = 45;

/** What is inside the weight chart's frame. `x` places a date and `y` a weight. */
export function WeightMarks({ chart: { dots, line, outlook, periods, scale }, touched, x, y }) {
  const { colors } = useTheme();
  const gentle = useToday((today) => today.gentle);
  const pointOf = ({ date, kg }) => [x(date), y(kg)];
  const top = y(scale.at(-1));
  return (
    <>
      {periods.map(({ from, to }) => (
        <Rect
          key={from}
          x={x(from) - BAND_PADDING}
          y={top}
          width={x(to) - x(from) + 2 * BAND_PADDING}
          height={y(scale[0]) - top}
          rx={4}
          fill={withAlpha(colors.cycle)}
        />
      ))}
      {outlook && (
        <Polygon
          points={[line.at(-1), ...outlook.kgs.map((kg) => ({ date: outlook.date, kg }))]
            .map(pointOf)
            .join(' ')}
          fill={withAlpha(colors.friendly, 0.22)}
        />
      )}
      {dots.map(({ date, kg }) => (
        <Circle
          key={date}
          cx={x(date)}
          cy={y(kg)}
          r={dots.length > MANY_DOTS ? 1.8 : 2.8}
          fill={colors.faint}
        />
      ))}
      {dots.length > 1 && (
        <Path
          d={lineThrough().curve(curveMonotoneX)(line.map(pointOf))}
          fill="none"
          stroke={gentle ? colors.secondary : colors.friendly}
          strokeWidth={3}
          strokeLinecap="round"
        />
      )}
      {touched && (
        <Circle
          cx={x(touched.date)}
          cy={y(touched.kg)}
          r={5}
          fill={colors.text}
          stroke={colors.card}
          strokeWidth={2}
        />
      )}
    </>
  );
}
