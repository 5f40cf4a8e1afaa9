// The two offers that belong right under the ring and its button.
import { clockOf } from '@demilune/core/dates';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/shared/components/Chip';
import { DismissButton, useDismissal } from '@/shared/components/Prompt';
import { QueuedPrompt } from '@/shared/components/PromptQueue';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { themedStyles } from '@/shared/theme';
import { useToday } from '@/storage';
import { earlierStartActions } from '../actions';
import { moveWindow, takeDayOff } from '../dayActions';
import { useMissedTaps } from '../hooks/useMissedTaps';
import { formatWindow } from '../wording';

/** A `Prompt` with no tint of its own. */
function PlainPrompt({ name, occasion, text, actions }) {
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
          <DismissButton onPress={dismiss} />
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

export function LateWindowPrompt({ as: Frame = PlainPrompt }) {
  const { t } = useTranslation('fasting');
  const date = useToday((today) => today.date);
  const window = useToday(({ fasting }) => fasting.lateWindow);
  if (!window) return null;
  const actions = [
    { label: formatWindow(window), onPress: () => moveWindow(date, clockOf(window.opensAt)) },
    { label: t('day.dayOff.today'), onPress: () => takeDayOff(date) },
  ];
  return (
    <Frame
      icon={Sunset}
      name="lateWindow"
      occasion={date}
      text={t('prompts.late')}
      actions={actions}
    />
  );
}

// In two parts, so that yesterday's meals are read only while the window is closed.
export function MissedStartPrompt() {
  const { state, startedAt } = useToday(({ fasting }) => fasting);
  return state === 'window_closed' && <EarlierStartOffer since={startedAt} />;
}

function EarlierStartOffer({ since }) {
  const { t } = useTranslation('fasting');
  const missed = useMissedTaps();
  if (!missed.isStartMissed) return null;
  const actions = earlierStartActions(missed);
  return (
    <PlainPrompt name="missedStart" occasion={since} text={t('prompts.missed')} actions={actions} />
  );
}

const useStyles = themedStyles((colors) => ({
  action: { backgroundColor: colors.track, borderColor: colors.track },
}));
