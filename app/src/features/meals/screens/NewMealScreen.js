import { hasContent, mealOf } from '@demilune/core/meals';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { releasePhoto } from '@/features/ai';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { confirmDiscard } from '@/shared/overlays';
import { useToday } from '@/storage';
import { CameraButton } from '../components/CameraButton';
import { DraftOffer } from '../components/DraftOffer';
import { MealEditor } from '../components/MealEditor';
import { UnreadPhoto } from '../components/UnreadPhoto';
import { useDraft } from '../hooks/useDraft';
import { asOfNow, draftToWorkOn, freshDraft, removeDraft, storeDraft } from '../storedDraft';
import { useMealReadings } from '../readMealPhoto';
import { saveMeal } from '../saveMeal';
import { occasionOf } from '../wording';

/** A meal not yet logged: the camera's `draft`, the one she left, or one for a `date` and `type`. */
export function NewMealScreen({ navigation, route: { params = {} } }) {
  return <NewMeal key={params.visitId} navigation={navigation} params={params} />;
}

function NewMeal({ navigation, params }) {
  const { t } = useTranslation('meals');
  const today = useToday(({ date }) => date);
  const [draft, apply] = useDraft(() => params.draft ?? draftToWorkOn(params), storeDraft);
  const change = (edit) => apply((latest) => edit(asOfNow(latest)));
  const [resumedId] = useState(!params.fromPhoto && hasContent(draft) && draft.id);
  const { declineAnswers } = useMealReadings(draft);
  const isUnread = draft.items.length === 0 && draft.source !== 'photo';

  async function save() {
    await saveMeal(mealOf(draft));
    removeDraft(draft);
    declineAnswers();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function startAgain() {
    if (!(await confirmDiscard())) return;
    removeDraft(draft);
    change(() => freshDraft(params));
    declineAnswers();
    releasePhoto(draft);
  }

  return (
    <MealEditor
      draft={draft}
      change={change}
      title={t('review.title')}
      action={<CameraButton draft={draft} />}
      footer={<Button label={t('review.save')} onPress={save} />}
    >
      {resumedId === draft.id && (
        <Notice
          icon={PencilLine}
          text={t('unfinished.resumed', { occasion: occasionOf(draft, today) })}
        >
          <Button
            small
            kind="secondary"
            label={t('unfinished.discard')}
            onPress={() => void startAgain()}
          />
        </Notice>
      )}
      {!hasContent(draft) && <DraftOffer draft={draft} change={change} />}
      {isUnread && <UnreadPhoto draft={draft} change={change} />}
    </MealEditor>
  );
}
