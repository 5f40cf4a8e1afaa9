import { MINUTE } from '@demilune/core/dates';
import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';
import { useAllowance } from '../hooks/useAllowance';

/**
 * "2 of 3 free AI uses left today", or that the next photo of the scan `scanId` costs none.
 * It takes the props of a Text.
 */
export function AllowanceLine({ scanId, ...props }) {
  const { t } = useTranslation('membership');
  const { subscriber, left, limit, coveredScans } = useAllowance();
  const now = useNow(MINUTE);
  const isCovered = coveredScans.some(({ id, until }) => id === scanId && now + MINUTE < until);
  return (
    <Text variant="small" color="secondary" align="center" {...props}>
      {isCovered
        ? t('allowance.covered')
        : t(subscriber ? 'allowance.member' : 'allowance.free', { left, limit })}
    </Text>
  );
}
