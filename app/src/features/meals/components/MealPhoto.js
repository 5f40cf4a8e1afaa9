import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProblemNotice } from '@/shared/components/Notice';
import { Photo } from '@/shared/components/Photo';
import { radius } from '@/shared/theme';
import { readMealPhoto, useMealReadings } from '../readMealPhoto';
import { FoundFoods } from './FoundFoods';
import { ReadPhotoButton } from './ReadPhotoButton';

/** A review's photo, if it has one, with the choice to have it read and what comes of that. */
export function MealPhoto({ draft, change }) {
  const { t } = useTranslation('meals');
  const { request, answers } = useMealReadings(draft);
  const { photoId, photoKey, source, photoUnread } = draft;
  const hasPhoto = Boolean(photoId ?? photoKey);
  const isUnread = hasPhoto && (photoUnread || source !== 'photo') && !request?.answer;
  return (
    <>
      {hasPhoto && (
        <Photo photo={{ photoId, photoKey }} label={t('camera.photo')} style={styles.photo} />
      )}
      {isUnread && !request?.isActive && <ProblemNotice problem={request?.problem} />}
      {isUnread && <ReadPhotoButton request={request} onPress={() => readMealPhoto(draft)} />}
      {answers.map((answered) => (
        <FoundFoods key={answered.id} request={answered} draft={draft} change={change} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 2.2, borderRadius: radius.lg } });
