import { useTranslation } from 'react-i18next';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { Captioned } from './Captioned';

const PLENTY = 0.85;

function fullnessOf(share) {
  if (share === 0) return 'none';
  return share < PLENTY ? 'some' : 'plenty';
}

/** What is left of a day's budget, over its bar. Children go beside the figure. */
export function DayBudget({ budget, eatenKcal, burnedKcal, remaining, children }) {
  const { t } = useTranslation('meals');
  const showsKcal = useShowsKcal();
  const share = eatenKcal / (budget + burnedKcal);
  return (
    <>
      <Row spread wrap gap="none">
        {showsKcal ? (
          <Figure value={formatNumber(remaining).replace('-', '−')} unit={t('day.left')} />
        ) : (
          <Text variant="title">{t(`day.inWords.${fullnessOf(share)}`)}</Text>
        )}
        {children}
      </Row>
      <ProgressBar progress={share} color="calories" label={t('day.share')} />
      {showsKcal && (
        <Row spread wrap>
          <Captioned caption={t('day.eaten')} value={formatNumber(eatenKcal)} />
          {burnedKcal > 0 && (
            <Captioned caption={t('day.moved')} value={`+${formatNumber(burnedKcal)}`} />
          )}
          <Captioned caption={t('day.budget')} value={formatNumber(budget)} />
        </Row>
      )}
    </>
  );
}
