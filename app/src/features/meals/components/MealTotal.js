import { dateOfStamp } from '@demilune/core/dates';
import { isDoubtful, totalsOf } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Row } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { useToday } from '@/storage';
import { useDay } from '../hooks/useDay';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { Captioned } from './Captioned';

/** A draft's calories, and what they leave of its day while they leave anything. */
export function MealTotal({ draft: { id, items, source, eatenAt } }) {
  const { t } = useTranslation('meals');
  const date = dateOfStamp(eatenAt);
  const isToday = useToday((today) => today.date === date);
  const { day } = useDay(date, id);
  if (!useShowsKcal()) return null;

  const { kcal } = totalsOf(items);
  return (
    <Row spread wrap align="baseline">
      <Row gap="xs" align="baseline" accessible aria-live="polite">
        {(source === 'photo' || items.some(isDoubtful)) && (
          <Text variant="small" color="secondary">
            {t('review.about')}
          </Text>
        )}
        <Figure value={formatNumber(kcal)} unit={t('kcal')} />
      </Row>
      {day?.remaining >= kcal && !day.beforeJoining && (
        <Captioned
          caption={t('review.leaves')}
          value={formatNumber(day.remaining - kcal)}
          after={t(isToday ? 'review.today' : 'review.thatDay')}
        />
      )}
    </Row>
  );
}
