import { hasContent } from '@demilune/core/meals';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiProvider } from '@/features/ai';
import { PhotoCapture, PhotoProgress } from '@/features/camera';
import { useAllowance } from '@/features/membership';
import { NoteField } from '../components/NoteField';
import { UnsavedMeal } from '../components/UnsavedMeal';
import { useMealCamera } from '../hooks/useMealCamera';
import { draftToWorkOn, freshDraft } from '../storedDraft';

/**
 * Photographs a new meal, or the `draft` that a review sent here, with its `meal` if that is saved.
 * A meal that has its foods already only gains the photo, and reading that is left to her.
 */
export function MealCameraScreen({ route: { params = {} } }) {
  const { t } = useTranslation('meals');
  const [draft, setDraft] = useState(() => params.draft ?? draftToWorkOn());
  const { isReading, request, attach, read, typeInstead } = useMealCamera(draft, params.meal);
  const hasNoModel = useAiProvider() === null;
  const { left } = useAllowance();
  const hasFoods = Boolean(params.meal) || draft.items.length > 0;
  const attachOnly = hasFoods || hasNoModel || (Boolean(params.draft) && left === 0);

  if (!params.draft && hasContent(draft))
    return <UnsavedMeal draft={draft} onDiscarded={() => setDraft(freshDraft())} />;
  if (isReading)
    return (
      <PhotoProgress
        request={request}
        message={t('camera.reading')}
        manualLabel={t('camera.manual')}
      />
    );
  return (
    <PhotoCapture
      purpose="meal"
      attachOnly={attachOnly}
      title={t(attachOnly ? 'camera.add' : 'camera.title')}
      hint={t('camera.hint')}
      manualLabel={hasFoods ? undefined : t('camera.manual')}
      onManual={typeInstead}
      onPhoto={attachOnly ? attach : read}
    >
      {!hasFoods && (
        <NoteField
          placeholder={t('camera.notePrompt')}
          value={draft.note}
          onChange={(note) => setDraft({ ...draft, note })}
        />
      )}
    </PhotoCapture>
  );
}
