import { daysBetween } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { formatShortDate } from '@/shared/copy';
import { openPeriodSheet } from '../sheets';

const LISTED = 6;

/** Her latest periods, from core's `spans`. */
export function PeriodList({ spans, today }) {
  const { t } = useTranslation('body');

  function describe({ startDate, endDate, record }) {
    const date = formatShortDate(startDate);
    const isRunning = record.endDate === null ? endDate >= today : endDate > today;
    if (isRunning) return { title: t('period.since', { date }) };
    if (record.endDate === null) return { title: date, value: t('period.noEnd') };
    return {
      title: `${date} – ${formatShortDate(endDate)}`,
      value: t('period.days', { count: daysBetween(startDate, endDate) + 1 }),
    };
  }

  if (spans.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('period.recent')} />
      <ListCard>
        {spans
          .slice(-LISTED)
          .reverse()
          .map((span) => (
            <ListRow
              key={span.record.id}
              {...describe(span)}
              onPress={() => openPeriodSheet({ record: span.record })}
            />
          ))}
      </ListCard>
    </>
  );
}
