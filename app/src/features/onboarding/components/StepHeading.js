import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';

const LOOKS = {
  about: { glow: 'accent', art: require('@lobehub/fluent-emoji-3d/assets/1f319.webp') },
  body: { glow: 'friendly', art: require('@lobehub/fluent-emoji-3d/assets/1f331.webp') },
  care: { glow: 'accent', art: require('@lobehub/fluent-emoji-3d/assets/1f49c.webp') },
  goal: { glow: 'caution', art: require('@lobehub/fluent-emoji-3d/assets/1f9ed.webp') },
  activity: { glow: 'water', art: require('@lobehub/fluent-emoji-3d/assets/1f45f.webp') },
  food: { glow: 'friendly', art: require('@lobehub/fluent-emoji-3d/assets/1f957.webp') },
  plan: { glow: 'calories', art: require('@lobehub/fluent-emoji-3d/assets/23f3.webp') },
  cycle: { glow: 'cycle', art: require('@lobehub/fluent-emoji-3d/assets/1f338.webp') },
};

const MIN_WIDTH_FOR_ART = 330;

/** The picture sits beside the question, not over it, so that the answer stays above the keyboard. */
export function StepHeading({ name, title, body }) {
  const { glow, art } = LOOKS[name];
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card glow={glow}>
      <Row gap="gap">
        <Stack fill gap="xs">
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="secondary">{body}</Text>
        </Stack>
        {width / fontScale >= MIN_WIDTH_FOR_ART && (
          <Image aria-hidden source={art} style={styles.art} />
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ art: { width: 84, height: 84 } });
