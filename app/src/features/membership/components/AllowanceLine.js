import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components/Text';
import { useAllowance, useIsScanCovered } from '../hooks/useAllowance';

/**
 * "2 of 3 free AI uses left today", or that the next photo of the scan `scanId` costs none.
 * It takes the props of a Text.
 */
export function AllowanceLine({ scanId, ...props }) {
  const { t } = useTranslation('membership');
  const { subscriber, left, limit } = useAllowance();
  const isCovered = useIsScanCovered(scanId);
  return (
    <Text variant="small" color="secondary" align="center" {...props}>
      {isCovered
        ? t('allowance.covered')
        : t(subscriber ? 'allowance.member' : 'allowance.free', { left, limit })}
    </Text>
  );
}
