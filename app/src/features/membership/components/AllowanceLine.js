import { useTranslation } from 'react-i18next';
import { Text } from '@/shared/components/Text';
import { useAllowance } from '../hooks/useAllowance';

/** "2 of 3 free AI uses left today". It takes the props of a Text. */
export function AllowanceLine(props) {
  const { t } = useTranslation('membership');
  const { subscriber, left, limit } = useAllowance();
  return (
    <Text variant="small" color="secondary" align="center" {...props}>
      {t(subscriber ? 'allowance.member' : 'allowance.free', { left, limit })}
    </Text>
  );
}
