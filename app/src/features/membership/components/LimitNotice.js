import { limitReached } from '@demilune/core/membership';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { useMembership } from '../hooks/useAllowance';
import { whenReset } from '../wording';

/** Why the Paywall opened, and when she can go on without paying. */
export function LimitNotice({ purpose, onAnswer }) {
  const { t } = useTranslation('membership');
  const { allowance, now } = useMembership();
  if (!purpose) return null;

  if (!limitReached(allowance, { purpose }))
    return (
      <Notice icon={Sunrise} color="friendly" text={t('paywall.usesBack')}>
        <Button small label={t('paywall.useFree')} onPress={() => onAnswer('granted')} />
      </Notice>
    );

  const key = purpose === 'suggestion' ? 'paywall.suggestionUsed' : 'paywall.usedUp';
  const when = whenReset(allowance.resetsAt, now);
  return <Notice icon={Moon} text={t(key, { limit: allowance.limit, when })} />;
}
