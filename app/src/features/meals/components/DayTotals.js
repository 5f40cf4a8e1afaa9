import { MACROS } from '@demilune/core/meals';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Stack';
import { Figure, Stat } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { gramsEaten } from '../wording';

/** What she ate on a day before she joined, which had no budget to set it against. */
export function DayTotals({ day }) {
  const { eaten } = day;
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  return (
    <Card>
      {showsKcal && eaten.kcal > 0 && (
        <Figure value={formatNumber(eaten.kcal)} unit={t('day.kcalEaten')} />
      )}
      {eaten.kcal > 0 && (
        <Row gap="xs">
          {MACROS.map((macro) => (
            <Stat
              key={macro}
              label={t(`macros.${macro}`)}
              value={gramsEaten(day, macro)}
              unit="g"
            />
          ))}
        </Row>
      )}
      <Text variant="small" color="secondary">
        {t('day.beforeJoining')}
      </Text>
    </Card>
  );
}
