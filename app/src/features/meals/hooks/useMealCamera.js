import { withNoteAsText, withPhoto, withPhotoItems } from '@demilune/core/meals';
import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { closeAiRequest, releasePhoto } from '@/features/ai';
import { newId } from '@/services/ids';
import { showToast } from '@/shared/overlays';
import { log } from '@/storage';
import { asOfNow, storeDraft } from '../storedDraft';
import { readMealPhoto, useMealReadings } from '../readMealPhoto';

/** The ways from the camera to the review of `draft`, which is of the saved `meal` if one is given. */
export function useMealCamera(draft, meal) {
  const navigation = useNavigation();
  const [taken, setTaken] = useState(null);
  const { request } = useMealReadings({ id: draft.id, ...taken });

  function review(next, params) {
    const screen = meal ? 'EditMeal' : 'NewMeal';
    navigation.popTo(screen, { ...params, draft: withNoteAsText(next), visitId: newId() });
  }

  function reviewWithPhoto(next) {
    storeDraft(withNoteAsText(next));
    releasePhoto(draft);
    review(next, { fromPhoto: true });
  }

  async function attach(photo) {
    if (!meal) return reviewWithPhoto(withPhoto(asOfNow(draft), photo));
    const fields = { ...photo, photoKey: undefined };
    await log.update('meals', meal, fields).catch((error) => {
      releasePhoto(photo);
      throw error;
    });
    showToast(t('meals:camera.attached'));
    return review(withPhoto(draft, photo), { meal: { ...meal, ...fields } });
  }

  async function read(photo) {
    setTaken(photo);
    const begun = withPhoto(asOfNow(draft), photo);
    // Kept already, in case the phone closes the app while she waits.
    storeDraft(withNoteAsText(begun));
    const result = await readMealPhoto(begun);
    const pictured = withPhoto(begun, result.photo);
    if (result.outcome === 'cancelled') {
      storeDraft(draft);
      releasePhoto(result.photo);
      setTaken(null);
    } else if (result.outcome === 'answered') {
      reviewWithPhoto(withPhotoItems(pictured, result.answer.items));
      closeAiRequest(result);
    } else reviewWithPhoto(pictured);
  }

  return { isReading: Boolean(taken), request, attach, read, typeInstead: () => review(draft) };
}
