import { withPhoto } from '@demilune/core/meals';
import { isProblem, Problem } from '@demilune/core/problems';
import { useNavigation } from '@react-navigation/native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Photo } from '@/features/camera';
import { askToUseAi, callAi } from '@/features/membership';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { problemMessage } from '@/shared/copy';
import { showProblem } from '@/shared/overlays';
import { radius, space } from '@/shared/theme';
import { uploadPhoto } from '@/storage';

/** Her photo beside the reason it was not read, with another try where one could help. */
export function UnreadPhoto({ draft: { photoId, photoKey, note }, change, failure }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const [problem, setProblem] = useState(failure && new Problem(failure.kind, failure.details));

  // Not through usePhotoAnalysis, which would take the photo away if she left meanwhile.
  async function readAgain() {
    if ((await askToUseAi({ purpose: 'meal' })) !== 'granted') return;
    const photo = { photoId, photoKey };
    let seen;
    try {
      photo.photoKey ??= await uploadPhoto(photoId);
      const request = { photoKey: photo.photoKey, note, requestId: photoId };
      seen = (await callAi('analyzeMeal', request)).items;
    } catch (error) {
      setProblem(error);
      if (navigation.isFocused()) showProblem(error);
    }
    if (!navigation.isFocused()) return;
    change((draft) => (draft.photoId === photoId ? withPhoto(draft, photo, seen) : draft));
  }

  return (
    <Card gap="sm" style={styles.card}>
      <Row gap="gap" align="flex-start">
        <Photo photo={{ photoId, photoKey }} label={t('camera.photo')} style={styles.photo} />
        <Stack fill gap="xs" role="alert">
          <Text variant="smallStrong">
            {problem ? problemMessage(problem) : t('camera.unread')}
          </Text>
          <Text variant="small" color="secondary">
            {t('camera.kept')}
          </Text>
        </Stack>
      </Row>
      {!isProblem(problem, 'noFood', 'aiUnavailable') && (
        <Button
          small
          kind="secondary"
          icon={RotateCw}
          label={t('actions.retry')}
          onPress={readAgain}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.gap },
  photo: { width: 72, height: 72, borderRadius: radius.sm },
});
