import { limitReached } from '@demilune/core/membership';
import Moon from 'lucide-react-native/icons/moon';
import Sunrise from 'lucide-react-native/icons/sunrise';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { Photo } from '@/shared/components/Photo';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { radius, space } from '@/shared/theme';
import { useMembership } from '../hooks/useAllowance';
import { formatResetTime } from '../wording';

/** What she was about to do, with her `photo` if she took one, and when she can go on for free. */
export function LimitNotice({ purpose, photo, canSubscribe, onAnswer }) {
  const { t } = useTranslation('membership');
  const { allowance, now } = useMembership();
  const isNarrow = useIsNarrow();
  if (!purpose) return null;

  if (!limitReached(allowance, { purpose }))
    return (
      <Notice icon={Sunrise} color="friendly" text={t('paywall.usesBack')}>
        <Button small label={t('paywall.useFree')} onPress={() => onAnswer('granted')} />
      </Notice>
    );

  const key = purpose === 'suggestion' ? 'paywall.suggestionUsed' : 'paywall.usedUp';
  const when = formatResetTime(allowance.resetsAt, now);
  const text = t(key, { limit: allowance.limit, when });
  if (!canSubscribe) return <Notice icon={Moon} text={text} />;
  return (
    <ListRow
      icon={photo || isNarrow ? null : Moon}
      leading={photo && <Photo photo={photo} style={styles.photo} />}
      title={t(`paywall.next.${purpose}`)}
      detail={text}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0, paddingHorizontal: space.xs },
  photo: { width: 56, height: 56, borderRadius: radius.sm },
});
