import { addDays } from '@demilune/core/dates';
import { lastWeeksMonday } from '@demilune/core/progress';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BarChart } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Loaded } from '@/shared/components/Loaded';
import { PagerHeader } from '@/shared/components/PagerHeader';
import { Screen } from '@/shared/components/Screen';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatLongDate, weekdayInitial } from '@/shared/copy';
import { useToday } from '@/storage';
import { WeekFigures } from '../components/WeekFigures';
import { useWeekReview } from '../hooks/useWeekReview';
import { formatMetric, METRICS, metricsFor } from '../metrics';
import { formatDates, wentWellSentence } from '../wording';

export function WeekReviewScreen() {
  const { t } = useTranslation('progress');
  const latest = lastWeeksMonday(useToday(({ date }) => date));
  const [monday, setMonday] = useState(latest);
  const { review, ...read } = useWeekReview(monday);
  return (
    <Screen title={t('week.title')}>
      <PagerHeader
        previousLabel={t('week.previous')}
        nextLabel={t('week.next')}
        isLast={monday >= latest}
        onTurn={(weeks) => setMonday(addDays(monday, 7 * weeks))}
      >
        <Text variant="heading" align="center" aria-live="polite">
          {formatDates({ from: monday, to: addDays(monday, 6) })}
        </Text>
      </PagerHeader>
      <Loaded from={read}>
        {review ? (
          <Review review={review} />
        ) : (
          <EmptyState
            icon={CalendarCheck}
            color="friendly"
            title={t('week.emptyTitle')}
            body={t('week.empty')}
          />
        )}
      </Loaded>
    </Screen>
  );
}

function Review({ review }) {
  const { t } = useTranslation('progress');
  const metrics = metricsFor(useToday());
  const firstWithFigure = (week) => metrics.find((metric) => week[metric] > 0);
  const charted = firstWithFigure(review);
  return (
    <>
      <Card glow="friendly" gap="xs">
        <SectionTitle title={t('week.wentWell')} />
        <Text variant="title">{wentWellSentence(review.wentWell)}</Text>
      </Card>
      {charted && (
        <>
          <Card>
            <WeekFigures week={review} />
            {review.fullDays > 0 && (
              <Text variant="small" color="secondary">
                {t('week.fullDays', { count: review.fullDays })}
              </Text>
            )}
          </Card>
          <DayByDay days={review.days} metric={charted} />
        </>
      )}
      {firstWithFigure(review.before) && (
        <Card>
          <SectionTitle title={t('week.before')} />
          <WeekFigures week={review.before} />
        </Card>
      )}
    </>
  );
}

function DayByDay({ days, metric }) {
  const { t } = useTranslation('progress');
  const bars = days.map(({ from: date, [metric]: value }) => ({
    key: date,
    label: weekdayInitial(date),
    value: value ?? 0,
    spoken: `${formatLongDate(date)}, ${value ? formatMetric(metric, value) : t('week.noFigure')}`,
  }));
  return (
    <Card>
      <SectionTitle title={t('week.byDay', { name: t(`metrics.${metric}.name`) })} />
      <BarChart bars={bars} color={METRICS[metric].color} />
    </Card>
  );
}
