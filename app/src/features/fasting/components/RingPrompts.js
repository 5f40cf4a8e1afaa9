// The two offers that belong right under the ring and its button.
import { clockOf, HOUR, MINUTE } from '@demilune/core/dates';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { useDismissal } from '@/shared/components/Prompt';
import { QueuedPrompt } from '@/shared/components/PromptQueue';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';
import { space, themedStyles } from '@/shared/theme';
import { useToday } from '@/storage';
import { moveWindow, takeDayOff } from '../dayActions';
import { useEarlierStartActions } from '../hooks/useEarlierStartActions';
import { formatWindow } from '../wording';

/** A `Prompt` with no tint of its own. */
function PlainPrompt({ name, occasion, text, actions }) {
  const { t } = useTranslation('fasting');
  const styles = useStyles();
  const { isDismissed, dismiss } = useDismissal(name, occasion);
  if (isDismissed) return null;
  return (
    <QueuedPrompt name={name}>
      <Stack gap="gap">
        <Row>
          <Stack fill>
            <Text variant="small" color="secondary">
              {text}
            </Text>
          </Stack>
          <IconButton
            plain
            icon={X}
            label={t('prompts.noThanks')}
            onPress={dismiss}
            style={styles.dismiss}
          />
        </Row>
        <Row wrap>
          {actions.map((action) => (
            <Chip key={action.label} style={styles.action} {...action} />
          ))}
        </Row>
      </Stack>
    </QueuedPrompt>
  );
}

export function LateWindowPrompt() {
  const { t } = useTranslation('fasting');
  const date = useToday((today) => today.date);
  const window = useToday(({ fasting }) => fasting.lateWindow);
  if (!window) return null;
  const actions = [
    { label: formatWindow(window), onPress: () => moveWindow(date, clockOf(window.opensAt)) },
    { label: t('day.dayOff.today'), onPress: () => takeDayOff(date) },
  ];
  return (
    <PlainPrompt name="lateWindow" occasion={date} text={t('prompts.late')} actions={actions} />
  );
}

const isWaitingForWindow = ({ state, eatsAt, window }) =>
  state === 'window_closed' && eatsAt !== null && window !== null;

export function MissedStartPrompt() {
  const since = useToday(({ fasting }) => (isWaitingForWindow(fasting) ? fasting.startedAt : null));
  return since && <EarlierStartOffer since={since} />;
}

function EarlierStartOffer({ since }) {
  const { t } = useTranslation('fasting');
  const now = useNow(MINUTE);
  const actions = useEarlierStartActions();
  if (now - since < HOUR || actions.length === 0) return null;
  return (
    <PlainPrompt name="missedStart" occasion={since} text={t('prompts.missed')} actions={actions} />
  );
}

const useStyles = themedStyles((colors) => ({
  // A full-size target that does not make the line taller.
  dismiss: { marginVertical: -space.gap, marginRight: -space.gap },
  action: { backgroundColor: colors.track, borderColor: colors.track },
}));
