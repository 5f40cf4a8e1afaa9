import { Image, StyleSheet, useWindowDimensions } from 'react-native';
import { Card } from './Card';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MIN_WIDTH_FOR_ART = 330;

/** Opens a page. The picture sits beside the words, so that a field below stays above the keyboard. */
export function IntroCard({ glow, art, title, body }) {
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
