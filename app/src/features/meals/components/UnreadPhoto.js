import { withPhotoItems } from '@demilune/core/meals';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { closeAiRequest } from '@/features/ai';
import { Card } from '@/shared/components/Card';
import { Photo } from '@/shared/components/Photo';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { problemMessage } from '@/shared/copy';
import { radius, space } from '@/shared/theme';
import { readMealPhoto, useMealReadings } from '../readMealPhoto';
import { FoundFoods } from './FoundFoods';
import { ReadPhotoButton } from './ReadPhotoButton';

/** For a meal with no foods yet: her photo beside why it was not read, or a late answer to it. */
export function UnreadPhoto({ draft, change }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const { request, answers } = useMealReadings(draft);
  const { photoId, photoKey } = draft;

  async function read() {
    const result = await readMealPhoto(draft);
    if (result.outcome !== 'answered' || !navigation.isFocused()) return;
    change((latest) => {
      // If she has begun to type meanwhile, the answer is only offered.
      if (latest !== draft) return latest;
      closeAiRequest(result);
      return withPhotoItems({ ...latest, ...result.photo }, result.answer.items);
    });
  }

  const answered = answers.at(-1);
  if (answered) return <FoundFoods request={answered} draft={draft} change={change} />;
  if (!photoId) return null;

  const state = request?.status === 'late' ? 'camera.stillReading' : 'camera.unread';
  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="gap" align="flex-start">
        <Photo photo={{ photoId, photoKey }} label={t('camera.photo')} style={styles.photo} />
        <Stack fill gap="xs" role="alert">
          <Text variant="smallStrong">
            {request?.problem ? problemMessage(request.problem) : t(state)}
          </Text>
          <Text variant="small" color="secondary">
            {t('camera.kept')}
          </Text>
        </Stack>
      </Row>
      <ReadPhotoButton request={request} onPress={read} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  photo: { width: 72, height: 72, borderRadius: radius.sm },
});
