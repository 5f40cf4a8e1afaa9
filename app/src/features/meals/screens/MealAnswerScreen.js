import { addDays, dateOfStamp } from '@demilune/core/dates';
import { draftOf, withPhoto } from '@demilune/core/meals';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { aiRequestById, markPhotoOwned } from '@/features/ai';
import { Loaded } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import { useRecords } from '@/storage';
import { storeDraft, unfinishedWithId } from '../storedDraft';

// She may have moved the meal to another day since she asked.
const DAYS_AROUND = 7;

/**
 * Takes a late answer from Home to the review that offers it: that of the `meal` as saved, of its
 * draft, or of a new draft if she has left that one.
 */
export function MealAnswerScreen({ navigation, route }) {
  const { t } = useTranslation('meals');
  const { meal, requestId } = route.params;
  const date = dateOfStamp(meal.eatenAt);
  const meals = useRecords('meals', {
    from: addDays(date, -DAYS_AROUND),
    to: addDays(date, DAYS_AROUND),
  });
  const saved = meals.records.find(({ id }) => id === meal.id);
  const isLoaded = meals.status === 'ready';

  const openReview = useEffectEvent(() => {
    if (saved) return navigation.replace('EditMeal', { meal: saved });
    let draft = unfinishedWithId(meal.id) ?? draftOf(meal);
    const { photo, ownsPhoto } = aiRequestById(requestId) ?? {};
    if (ownsPhoto && !draft.photoId) {
      draft = withPhoto(draft, photo);
      markPhotoOwned(photo);
    }
    storeDraft(draft);
    return navigation.replace('NewMeal', { draft, fromPhoto: true });
  });
  useEffect(() => {
    if (isLoaded) openReview();
  }, [isLoaded]);

  return (
    <Screen title={t('review.title')}>
      <Loaded from={meals} />
    </Screen>
  );
}
