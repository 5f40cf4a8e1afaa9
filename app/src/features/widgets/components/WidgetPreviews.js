import Check from 'lucide-react-native/icons/check';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunset from 'lucide-react-native/icons/sunset';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { Ring } from '../../../shared/components/Ring';
import { Row, Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { radius, space, themedStyles, useTheme } from '../../../shared/theme';
import { deviceValue } from '../../../storage';
import { formatCountdown } from '../../fasting/wording';
import { faceAt, progressOf } from '../faces';

const ICONS = { moon: Moon, check: Check, sun: Sun, sunset: Sunset, leaf: Leaf };

const Line = (props) => <Text mostGrowth={1} {...props} />;

function FaceIcon({ face, size }) {
  const { colors } = useTheme();
  const Icon = ICONS[face.symbol];
  return <Icon size={size} color={colors[face.color]} />;
}

function SmallWidget({ face, now }) {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  return (
    <Card glow={face.color} gap="xs" style={styles.small}>
      <Row spread fill align="flex-start" gap="xs">
        <Line variant="eyebrow" color={face.color}>
          {face.name}
        </Line>
        <FaceIcon face={face} size={18} />
      </Row>
      <Line variant="title">
        {face.countdown ? formatCountdown(face.countdown.to - now) : face.headline}
      </Line>
      <Line variant="small" color="secondary">
        {face.caption}
      </Line>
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
          size={104}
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
          <Line variant="small" color="secondary">
            {face.note}
          </Line>
        </Stack>
      </Row>
    </Card>
  );
}

function NeighbouringApps() {
  const styles = useStyles();
  const pair = (
    <Row style={styles.pair}>
      <View style={styles.app} />
      <View style={styles.app} />
    </Row>
  );
  return (
    <Stack fill justify="space-evenly">
      {pair}
      {pair}
    </Stack>
  );
}

/** A corner of a home screen, with the widgets as they would show her fast now. */
export function WidgetPreviews() {
  const now = useNow();
  const face = faceAt(deviceValue('widgetSnapshot').use(), now);
  return (
    <>
      <Row gap="xs" align="stretch">
        <SmallWidget face={face} now={now} />
        <NeighbouringApps />
      </Row>
      <WideWidget face={face} now={now} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  small: { width: '50%', minWidth: 156, height: 160 },
  pair: { justifyContent: 'space-evenly', gap: space.none },
  app: { width: 56, height: 56, borderRadius: radius.md, backgroundColor: colors.track },
}));
