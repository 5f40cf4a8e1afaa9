import { useTranslation } from 'react-i18next';
import { Notice } from '@/shared/components/Notice';
import { Sheet } from '@/shared/components/Sheet';
import { Text } from '@/shared/components/Text';
import { useMembership } from '../hooks/useAllowance';
import { formatResetTime } from '../wording';
import { ManualEntryButton } from './ManualEntryButton';

export function FairUseSheet({ purpose, close }) {
  const { t } = useTranslation('membership');
  const { allowance, now } = useMembership();
  const { limit, resetsAt } = allowance;
  return (
    <Sheet title={t('fairUse.title', { limit })}>
      <Text color="secondary">
        {t('fairUse.body', { limit, when: formatResetTime(resetsAt, now) })}
      </Text>
      <Notice text={t('fairUse.free')} />
      <ManualEntryButton kind="primary" purpose={purpose} onAnswer={close} />
    </Sheet>
  );
}
