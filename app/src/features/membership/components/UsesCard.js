import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useMembership } from '../hooks/useAllowance';
import { formatResetTime } from '../wording';

export function UsesCard() {
  const { t } = useTranslation('membership');
  const { allowance, now } = useMembership();
  const { used, left, limit, resetsAt } = allowance;
  return (
    <Card gap="sm">
      <SectionTitle title={t('page.today')} />
      <Row align="baseline">
        <Text variant="display">{left}</Text>
        <Text color="secondary">{t('page.left', { limit })}</Text>
      </Row>
      <ProgressBar progress={left / limit} label={t('allowance.member', { left, limit })} />
      <Row spread wrap>
        <Text variant="small" color="secondary">
          {used > limit ? t('page.allUsed') : t('page.used', { used })}
        </Text>
        <Text variant="small" color="secondary">
          {t('page.resets', { when: formatResetTime(resetsAt, now) })}
        </Text>
      </Row>
    </Card>
  );
}
