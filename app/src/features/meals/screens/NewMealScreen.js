import { isBegun, mealOf } from '@demilune/core/meals';
import Camera from 'lucide-react-native/icons/camera';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Notice } from '@/shared/components/Notice';
import { confirmDiscard } from '@/shared/overlays';
import { MealEditor } from '../components/MealEditor';
import { UnreadPhoto } from '../components/UnreadPhoto';
import { useDraft } from '../hooks/useDraft';
import { discardPhotoOf, draftToWorkOn, freshDraft, keepDraft } from '../keptDraft';
import { saveMeal } from '../saveMeal';

/** A meal not yet logged: the camera's `draft`, the one she left, or one for a `date` and `type`. */
export function NewMealScreen({ navigation, route: { params = {} } }) {
  return <NewMeal key={params.draft?.photoId} navigation={navigation} params={params} />;
}

function NewMeal({ navigation, params }) {
  const { t } = useTranslation('meals');
  const [draft, change] = useDraft(() => params.draft ?? draftToWorkOn(params), keepDraft);
  const [resumedId] = useState(!params.fromPhoto && isBegun(draft) && draft.id);
  const isPhotoUnread = draft.photoId && draft.source !== 'photo' && draft.items.length === 0;

  async function save() {
    await saveMeal(mealOf(draft));
    keepDraft(null);
    if (navigation.isFocused()) navigation.goBack();
  }

  async function startAgain() {
    if (!(await confirmDiscard())) return;
    change(() => freshDraft(params));
    discardPhotoOf(draft);
  }

  return (
    <MealEditor
      draft={draft}
      change={change}
      title={t('review.title')}
      action={
        <IconButton
          icon={Camera}
          label={t(draft.photoId ? 'camera.retake' : 'camera.add')}
          onPress={() => navigation.navigate('MealCamera', { draft })}
        />
      }
      footer={<Button label={t('review.save')} onPress={save} />}
    >
      {resumedId === draft.id && (
        <Notice icon={PencilLine} text={t('unfinished.resumed')}>
          <Button
            small
            kind="secondary"
            label={t('unfinished.discard')}
            onPress={() => void startAgain()}
          />
        </Notice>
      )}
      {isPhotoUnread && <UnreadPhoto draft={draft} change={change} failure={params.failure} />}
    </MealEditor>
  );
}
