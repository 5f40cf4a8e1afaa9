import { withPhoto } from '@demilune/core/meals';
import { isProblem } from '@demilune/core/problems';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { usePhotoAnalysis } from '@/features/camera';
import { askToUseAi } from '@/features/membership';
import { problemMessage } from '@/shared/copy';
import { showToast } from '@/shared/overlays';
import { discardPhotoOf, keepDraft } from '../keptDraft';

/** `read(photo)` takes a photo into `draft` and on to the review, whether or not it could be read. */
export function useMealPhoto(draft) {
  const navigation = useNavigation();
  const { analyse, cancel } = usePhotoAnalysis('analyzeMeal');
  const [reading, setReading] = useState(null);
  const data = { note: draft.note };

  async function analysePastLimit(photo) {
    const outcome = await analyse(photo, data);
    // Another phone may have spent her last use without this one knowing.
    if (!isProblem(outcome.problem, 'freeLimit', 'fairUse')) return outcome;
    setReading({ photo, atLimit: true });
    const mayGoOn = (await askToUseAi({ purpose: 'meal' })) === 'granted';
    setReading({ photo });
    return mayGoOn ? analyse({ ...photo, photoKey: outcome.photoKey }, data) : outcome;
  }

  async function read(photo) {
    setReading({ photo });
    // Kept already, in case the phone closes the app while she waits.
    if (!draft.photoId) keepDraft(withPhoto(draft, photo));
    const { photoKey, result, problem, cancelled } = await analysePastLimit(photo);
    if (cancelled) {
      keepDraft(draft);
      setReading(null);
      return;
    }

    const pictured = withPhoto(draft, { ...photo, photoKey }, result?.items);
    keepDraft(pictured);
    discardPhotoOf(draft);
    // With foods already in it, the meal opens on its review, which has no place for a failure.
    if (problem && draft.items.length > 0) showToast(problemMessage(problem));
    const failure = problem && { kind: problem.kind, details: problem.details };
    navigation.popTo('NewMeal', { draft: pictured, failure, fromPhoto: true });
  }

  return { reading, read, cancel };
}
