import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Segmented } from '@/shared/components/Segmented';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius, themedStyles, withAlpha } from '@/shared/theme';

const PLACES = Platform.select({ android: ['android'], default: ['homeScreen', 'lockScreen'] });

export function AddingSteps() {
  const { t } = useTranslation('widgets');
  const styles = useStyles();
  const [place, setPlace] = useState(PLACES[0]);
  return (
    <Card>
      <SectionTitle title={t('guide.how')} />
      {PLACES.length > 1 && (
        <Segmented
          label={t('guide.how')}
          options={PLACES.map((value) => ({ value, label: t(`guide.places.${value}`) }))}
          value={place}
          onChange={setPlace}
        />
      )}
      {t(`guide.steps.${place}`, { returnObjects: true }).map((step, index) => (
        <Row key={step} gap="gap">
          <Stack align="center" justify="center" style={styles.number}>
            <Text variant="smallStrong" color="accent" maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </Stack>
          <Text>{step}</Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  number: {
    width: 28,
    height: 28,
    borderRadius: radius.round,
    backgroundColor: withAlpha(colors.accent),
  },
}));
