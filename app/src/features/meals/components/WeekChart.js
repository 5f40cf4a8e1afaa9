import { useTranslation } from 'react-i18next';
import { BarChart } from '@/shared/components/BarChart';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { formatLongDate, formatShortDate, weekdayInitial } from '@/shared/copy';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { Captioned } from './Captioned';

/** Core's `kcalByDay` as bars, with the `shown` date picked out against its `budget`. */
export function WeekChart({ days, average, shown, budget, today }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const [from, to] = [days[0].date, days.at(-1).date];

  function spoken(kcal) {
    if (kcal === 0) return t('log.nothing');
    return showsKcal ? t('kcalFigure', { kcal }) : t('log.hasMeals');
  }

  return (
    <Card>
      <SectionTitle
        title={to === today ? t('log.lastWeek') : [from, to].map(formatShortDate).join(' – ')}
      >
        {showsKcal && average !== null && (
          <Captioned caption={t('log.average')} value={t('kcalFigure', { kcal: average })} />
        )}
      </SectionTitle>
      {average === null ? (
        <Text variant="small" color="secondary">
          {t('log.noWeek')}
        </Text>
      ) : (
        <BarChart
          color="calories"
          goal={showsKcal ? budget : 0}
          bars={days.map(({ date, kcal }) => ({
            key: date,
            label: weekdayInitial(date),
            value: kcal,
            spoken: `${formatLongDate(date)}: ${spoken(kcal)}`,
            dimmed: date !== shown,
          }))}
        />
      )}
    </Card>
  );
}
