import { isBegun } from '@demilune/core/meals';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoCapture, PhotoProgress } from '@/features/camera';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { NoteField } from '../components/NoteField';
import { useMealPhoto } from '../hooks/useMealPhoto';
import { discardPhotoOf, draftToWorkOn, freshDraft, keepDraft } from '../keptDraft';
import { namesOf } from '../wording';

/** Photographs a new meal, or the `draft` that the review sent here for a new photo. */
export function MealCameraScreen({ navigation, route: { params } }) {
  const { t } = useTranslation('meals');
  const [draft, setDraft] = useState(() => params?.draft ?? draftToWorkOn());
  const { reading, read, cancel } = useMealPhoto(draft);

  function startAgain() {
    keepDraft(null);
    discardPhotoOf(draft);
    setDraft(freshDraft());
  }

  const typeInstead = () =>
    params?.draft
      ? navigation.goBack()
      : navigation.replace('NewMeal', { draft: { ...draft, text: draft.note || draft.text } });

  if (!params?.draft && isBegun(draft)) {
    return (
      <Screen title={t('camera.title')}>
        <EmptyState
          icon={PencilLine}
          color="calories"
          title={t('unfinished.title')}
          body={namesOf(draft.items) || t('unfinished.photo')}
        >
          <Button label={t('unfinished.finish')} onPress={() => navigation.replace('NewMeal')} />
          <Button kind="secondary" label={t('unfinished.discard')} onPress={startAgain} />
        </EmptyState>
      </Screen>
    );
  }
  // The progress screen takes over the back button, which the Paywall on top of it would need.
  if (reading?.atLimit) return <Screen bare />;
  if (reading) {
    return <PhotoProgress photo={reading.photo} message={t('camera.reading')} onCancel={cancel} />;
  }
  return (
    <PhotoCapture
      purpose="meal"
      title={t('camera.title')}
      hint={t('camera.hint')}
      manualLabel={t('camera.manual')}
      onManual={typeInstead}
      onPhoto={read}
    >
      <NoteField
        placeholder={t('camera.notePrompt')}
        value={draft.note}
        onChange={(note) => setDraft({ ...draft, note })}
      />
    </PhotoCapture>
  );
}
