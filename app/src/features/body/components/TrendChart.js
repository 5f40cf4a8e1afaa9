import { daysBetween } from '@demilune/core/dates';
import { curveMonotoneX, line } from 'd3-shape';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatDay, formatNumber } from '@/shared/copy';
import { useTheme, withAlpha } from '@/shared/theme';

const HEIGHT = 128;
const INSET = 8;
// A narrower scale would draw a few hundred grams as a cliff.
const LEAST_SPAN_KG = 2;

function scalesFor(points, width) {
  const [first, last] = [points[0].date, points.at(-1).date];
  const kgs = points.map(({ kg }) => kg);
  const [low, high] = [Math.min(...kgs), Math.max(...kgs)];
  const share = (date) =>
    first === last ? 0.5 : daysBetween(first, date) / daysBetween(first, last);
  return {
    x: (date) => INSET + (width - 2 * INSET) * Math.min(1, Math.max(0, share(date))),
    y: (kg) =>
      HEIGHT / 2 -
      ((kg - (low + high) / 2) / Math.max(LEAST_SPAN_KG, high - low)) * (HEIGHT - 2 * INSET),
  };
}

/** At least one of core's trend `points`, over the `periods` among them. A touch reads one out. */
export function TrendChart({ points, periods, today }) {
  const { t } = useTranslation('body');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedX, setTouchedX] = useState(Infinity);
  const { x, y } = scalesFor(points, width);
  const [first, last] = [points[0], points.at(-1)];
  const [from, to] = [first, last].map(({ date }) => formatDay(date, today));

  const distanceOf = ({ date }) => Math.abs(x(date) - touchedX);
  const read = points.reduce((nearest, point) =>
    distanceOf(point) <= distanceOf(nearest) ? point : nearest,
  );
  const touch = ({ nativeEvent }) => setTouchedX(nativeEvent.locationX);
  const trendLine = line(
    ({ date }) => x(date),
    ({ trendKg }) => y(trendKg),
  ).curve(curveMonotoneX);
  const shaded = periods.filter(
    ({ startDate, endDate }) => endDate >= first.date && startDate <= last.date,
  );
  // Over years a period is a hairline, and padding it would tint the whole chart pink.
  const padding = shaded.length > 12 ? 0 : 3;

  return (
    <Stack gap="xs">
      <Text variant="small" color="secondary" aria-live="polite">
        <Text variant="heading">{`${formatNumber(read.kg, 1)} kg`}</Text>
        {`  ${formatDay(read.date, today)}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t('trend.spoken', { first: first.kg, last: last.kg, from, to })}
        onLayout={({ nativeEvent }) => setWidth((known) => nativeEvent.layout.width || known)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        style={{ height: HEIGHT, pointerEvents: 'box-only' }}
      >
        {width > 0 && (
          <Svg width={width} height={HEIGHT}>
            {shaded.map(({ startDate, endDate }) => (
              <Rect
                key={startDate}
                x={x(startDate) - padding}
                width={x(endDate) - x(startDate) + 2 * padding}
                height={HEIGHT}
                rx={padding * 2}
                fill={withAlpha(colors.cycle)}
              />
            ))}
            <Line x1={x(read.date)} x2={x(read.date)} y2={HEIGHT} stroke={colors.border} />
            {points.map(({ date, kg }) => (
              <Circle
                key={date}
                cx={x(date)}
                cy={y(kg)}
                r={points.length > 45 ? 1.6 : 2.6}
                fill={colors.faint}
              />
            ))}
            <Path
              d={trendLine(points)}
              fill="none"
              stroke={colors.friendly}
              strokeWidth={3}
              strokeLinecap="round"
            />
            <Circle
              cx={x(read.date)}
              cy={y(read.kg)}
              r={5}
              fill={colors.text}
              stroke={colors.card}
              strokeWidth={2}
            />
          </Svg>
        )}
      </View>
      {first !== last && (
        <Row spread aria-hidden>
          <Text variant="eyebrow">{from}</Text>
          <Text variant="eyebrow">{to}</Text>
        </Row>
      )}
    </Stack>
  );
}
