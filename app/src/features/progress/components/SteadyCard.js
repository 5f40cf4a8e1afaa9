import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { useToday } from '@/storage';
import { BudgetOffer } from './BudgetOffer';

/** The intake that holds her weight steady, or what her log still needs to give it. */
export function SteadyCard({ progress }) {
  const { t } = useTranslation('progress');
  const hideNumbers = useToday(({ profile }) => profile.hideNumbers);
  const { steady } = progress;
  return (
    <Card>
      <SectionTitle title={t('steady.title')} />
      {steady.needs ? (
        <StillNeeded {...steady} />
      ) : (
        <Stack>
          {!hideNumbers && (
            <Text variant="display">{`${formatNumber(steady.low)} – ${formatNumber(steady.high)}`}</Text>
          )}
          <Text variant="small" color="secondary">
            {t(hideNumbers ? 'steady.hidden' : 'steady.basis', { count: steady.fullDays })}
          </Text>
        </Stack>
      )}
      <BudgetOffer progress={progress} />
    </Card>
  );
}

function StillNeeded({ needs, has, takes = {} }) {
  const { t } = useTranslation('progress');
  return (
    <>
      <Text color="secondary">{t(`steady.needs.${needs}`)}</Text>
      {Object.entries(takes).map(([name, count]) => (
        <Stack key={name} gap="xs">
          <Row spread>
            <Text variant="smallStrong">{t(`steady.has.${name}`)}</Text>
            <Text variant="small" color="secondary" style={{ flexShrink: 0 }}>
              {t('steady.count', { has: Math.min(has[name], count), takes: count })}
            </Text>
          </Row>
          <ProgressBar
            color="friendly"
            progress={has[name] / count}
            label={t(`steady.has.${name}`)}
          />
        </Stack>
      ))}
    </>
  );
}
