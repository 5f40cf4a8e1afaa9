import { scaleBetween } from '@demilune/core/progress';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';
import { Stack } from '@/shared/components/Stack';
import { formatDay } from '@/shared/copy';
import { useTheme } from '@/shared/theme';
import { formatMetric, METRICS } from '../metrics';
import { axisDate, formatDates } from '../wording';
import { ChartFrame } from './ChartFrame';
import { Readout } from './Readout';

const HEIGHT = 120;
const BAR_FILL = 0.66;

/** One `metric` of core's `habitHistory` as bars. A touch reads one out. */
export function HabitChart({ history: { overall, bars }, metric, today }) {
  const { t } = useTranslation('progress');
  const { colors } = useTheme();
  const [touchedIndex, setTouchedIndex] = useState(null);
  const touched = bars[touchedIndex]?.[metric] > 0 ? bars[touchedIndex] : null;

  function captionOf(bar) {
    const caption = t(`metrics.${metric}.caption`);
    if (!bar) return metric === 'minutes' ? t('habits.aWeek') : t('habits.average', { caption });
    return bar.from === bar.to
      ? `${t(`metrics.${metric}.bar`)} · ${formatDay(bar.from, today)}`
      : `${caption} · ${formatDates(bar)}`;
  }

  const { from, to } = overall;
  const middle = bars[Math.floor(bars.length / 2)].from;
  return (
    <Stack gap="xs">
      <Readout
        value={formatMetric(metric, (touched ?? overall)[metric])}
        caption={captionOf(touched)}
      />
      <ChartFrame
        height={HEIGHT}
        scale={scaleBetween(0, Math.max(...bars.map((bar) => bar[metric])))}
        dates={[from, middle, to].map((date, index) => ({
          share: index / 2,
          text: axisDate(date, { from, today }),
        }))}
        label={t('habits.spoken', {
          name: t(`metrics.${metric}.name`),
          from: formatDay(from, today),
          to: formatDay(to, today),
        })}
        onTouch={(share) => setTouchedIndex(Math.floor(share * bars.length))}
        onScrollAway={() => setTouchedIndex(null)}
      >
        {({ x, y }) =>
          bars.map((bar, index) => {
            const pitch = (x(1) - x(0)) / bars.length;
            return (
              bar[metric] > 0 && (
                <Rect
                  key={bar.from}
                  x={x(0) + pitch * (index + (1 - BAR_FILL) / 2)}
                  y={y(bar[metric])}
                  width={pitch * BAR_FILL}
                  height={y(0) - y(bar[metric])}
                  rx={3}
                  fill={colors[METRICS[metric].color]}
                  opacity={touched && touched !== bar ? 0.45 : 1}
                />
              )
            );
          })
        }
      </ChartFrame>
    </Stack>
  );
}
