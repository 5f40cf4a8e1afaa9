import { HOUR, MINUTE } from '@demilune/core/dates';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageIcon from 'lucide-react-native/icons/image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import X from 'lucide-react-native/icons/x';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { IconButton } from '@/shared/components/IconButton';
import { ListRow } from '@/shared/components/ListRow';
import { QueuedPrompt } from '@/shared/components/PromptQueue';
import { useNow } from '@/shared/hooks/useNow';
import { confirm } from '@/shared/overlays';
import { space } from '@/shared/theme';
import { discardAiRequest } from '../requestPhotos';
import { useAiRequests } from '../requests';

const ICONS = { answered: Sparkles, late: Hourglass, failed: ImageIcon };

const isOffered = ({ opens, status, ownsPhoto }) =>
  opens && (status === 'answered' || (ownsPhoto && status in ICONS));

/** Offers each answer that she has not used yet, and each photo whose reading was cut short. */
export function AiAnswersCard() {
  const offered = useAiRequests().filter(isOffered);
  const now = useNow(MINUTE);
  if (offered.length === 0) return null;
  const isRecent = offered.some(({ askedAt }) => now - askedAt < HOUR);
  return (
    <QueuedPrompt name={isRecent ? 'aiAnswers' : 'olderAiAnswers'}>
      {offered.map((request) => (
        <Offer key={request.id} request={request} />
      ))}
    </QueuedPrompt>
  );
}

function Offer({ request }) {
  const { t } = useTranslation('ai');
  const navigation = useNavigation();
  const { id, purpose, status, opens } = request;
  const title = t(`offer.titles.${purpose}`);

  async function discard() {
    const words = { title: t('offer.discard.title'), body: t('offer.discard.body') };
    const labels = { confirmLabel: t('offer.discard.yes'), cancelLabel: t('offer.discard.no') };
    if (await confirm({ ...words, ...labels })) discardAiRequest(request);
  }

  return (
    <Card glow="accent" gap="xs" style={styles.card}>
      <ListRow
        icon={ICONS[status]}
        title={title}
        detail={t(`offer.${status}`)}
        trailing={false}
        onPress={() => navigation.navigate(opens.screen, { ...opens.params, requestId: id })}
        style={styles.row}
      />
      <IconButton plain icon={X} label={t('offer.discard.label', { title })} onPress={discard} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.xs,
    paddingRight: space.xs,
  },
  row: { flex: 1 },
});
