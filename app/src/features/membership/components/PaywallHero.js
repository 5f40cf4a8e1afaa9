import { SUBSCRIBER_DAILY_USES } from '@demilune/core/allowance';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import plate from '@assets/plates/miso-salmon-broccoli.webp';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { palettes, radius, space, themedStyles, withAlpha } from '@/shared/theme';

// A label is print on paper in either theme.
const paper = palettes.light;
// With any less, the pictures would push Subscribe out of sight.
const HEIGHT_WITH_PICTURES = 720;

const GlowingCard = (props) => <Card glow="accent" gap="sm" {...props} />;

/** What membership gives her: a plate and a label, each with what the app makes of it. */
export function PaywallHero() {
  const { t } = useTranslation('membership');
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const hasRoom = useWindowDimensions().height - top - bottom >= HEIGHT_WITH_PICTURES;
  const Frame = useIsNarrow() ? Stack : GlowingCard;
  const examples = t('paywall.examples', { returnObjects: true });
  return (
    <Frame>
      {hasRoom && (
        <Row aria-hidden gap="none" justify="center" style={styles.examples}>
          <Example caption={examples.meal} color="text" tilt="-5deg">
            <Image source={plate} accessibilityLabel="" style={styles.picture} />
          </Example>
          <Example caption={examples.finding} color="caution" tilt="4deg">
            <View style={[styles.picture, styles.label]}>
              <Text maxFontSizeMultiplier={1} style={styles.print}>
                {examples.listStart}
                <Text maxFontSizeMultiplier={1} style={[styles.print, styles.flagged]}>
                  {examples.flagged}
                </Text>
                {examples.listEnd}
              </Text>
            </View>
          </Example>
        </Row>
      )}
      <Text variant="title" align="center" role="heading" aria-level={2}>
        {t('paywall.headline')}
      </Text>
      <Text variant="small" align="center" color="secondary">
        {t('paywall.offer', { limit: SUBSCRIBER_DAILY_USES })}
      </Text>
    </Frame>
  );
}

function Example({ caption, color, tilt, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.example, { transform: [{ rotate: tilt }] }]}>
      {children}
      <Text
        variant="smallStrong"
        color={color}
        align="center"
        maxFontSizeMultiplier={1}
        style={styles.caption}
      >
        {caption}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  examples: { paddingBottom: space.xs },
  example: {
    padding: space.xs,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  picture: { width: 112, height: 88, borderRadius: radius.sm },
  caption: { fontSize: 12, paddingTop: 2 },
  label: { justifyContent: 'center', padding: space.sm, backgroundColor: paper.card },
  print: { fontSize: 11, lineHeight: 14, color: paper.text },
  flagged: { backgroundColor: withAlpha(palettes.dark.caution, 0.8) },
}));
