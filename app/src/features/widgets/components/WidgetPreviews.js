import Check from 'lucide-react-native/icons/check';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Ring } from '@/shared/components/Ring';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatCountdown } from '@/shared/copy';
import { useNow } from '@/shared/hooks/useNow';
import { useTheme } from '@/shared/theme';
import { deviceValue } from '@/storage';
import { staticFaceAt } from '../android/staticFace';
import { faceAt, progressOf } from '../faces';

const ICONS = { moon: Moon, check: Check, sun: Sun, sunset: Sunset, leaf: Leaf };
const IS_STATIC = Platform.OS === 'android';

const shownFaceAt = IS_STATIC ? staticFaceAt : faceAt;

const Line = (props) => <Text maxFontSizeMultiplier={1} {...props} />;

function FaceIcon({ face, size }) {
  const { colors } = useTheme();
  const Icon = ICONS[face.symbol];
  return <Icon size={size} color={colors[face.color]} style={styles.icon} />;
}

function SmallWidget({ face, now }) {
  const { t } = useTranslation('widgets');
  const ticks = face.countdown && !IS_STATIC;
  return (
    <Card glow={face.color} gap="xs" style={styles.small}>
      <Row spread align="flex-start" gap="xs" style={styles.name}>
        <Line variant="eyebrow" color={face.color}>
          {face.name}
        </Line>
        <FaceIcon face={face} size={18} />
      </Row>
      <Line variant="title">
        {ticks ? formatCountdown(face.countdown.to - now) : face.headline}
      </Line>
      {(ticks || !face.countdown) && (
        <Line variant="small" color={face.warns ? 'caution' : 'secondary'}>
          {face.caption}
        </Line>
      )}
      {face.countdown && (
        <ProgressBar
          progress={progressOf(face, now)}
          color={face.color}
          label={t('guide.small', { summary: face.summary })}
        />
      )}
    </Card>
  );
}

function WideWidget({ face, now }) {
  const { t } = useTranslation('widgets');
  return (
    <Card glow={face.color}>
      <Row gap="md">
        <Ring
          size={92}
          progress={progressOf(face, now)}
          color={face.color === 'accent' ? undefined : face.color}
          knob={Boolean(face.countdown)}
          label={t('guide.medium', { summary: face.summary })}
        >
          <FaceIcon face={face} size={30} />
        </Ring>
        <Stack fill>
          <Line variant="eyebrow" color={face.color}>
            {face.eyebrow}
          </Line>
          <Line variant="title">{face.headline}</Line>
          <Line variant="small" color={face.warns ? 'caution' : 'secondary'}>
            {face.note}
          </Line>
        </Stack>
      </Row>
    </Card>
  );
}

function nextChange(snapshot, face, now) {
  const turns = (snapshot?.upcoming ?? []).filter(
    ({ at, state }) => at > now && state !== face.state,
  );
  return (turns.find(({ state }) => state === 'closing_soon') ?? turns[0])?.at;
}

/** The widgets as they would show her fast now, and a small one as it will be later on. */
export function WidgetPreviews() {
  const now = useNow();
  const snapshot = deviceValue('widgetSnapshot').use();
  const face = shownFaceAt(snapshot, now);
  const later = nextChange(snapshot, face, now);
  return (
    <>
      <Row gap="gap" align="stretch">
        <SmallWidget face={face} now={now} />
        {later && <SmallWidget face={shownFaceAt(snapshot, later)} now={later} />}
      </Row>
      <WideWidget face={face} now={now} />
    </>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
  name: { flexGrow: 1 },
  small: { flex: 1, maxWidth: '50%', minHeight: 160, paddingHorizontal: 14 },
});
