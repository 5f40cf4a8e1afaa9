import { draftOf, editedFields } from '@demilune/core/meals';
import { usePreventRemove } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { newId } from '@/services/ids';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { confirmDiscard, openSheet, removeWithUndo, saveEdit, showToast } from '@/shared/overlays';
import { CameraButton } from '../components/CameraButton';
import { LogAgainSheet } from '../components/LogAgainSheet';
import { MealEditor } from '../components/MealEditor';
import { useCurrentItems } from '../hooks/useCurrentMeals';
import { useDraft } from '../hooks/useDraft';
import { useMealReadings } from '../readMealPhoto';
import { saveMeal } from '../saveMeal';

const asText = (draft) => JSON.stringify(editedFields(draft));

/** A saved `meal`, with the `draft` of her edits if she has taken that to the camera and back. */
export function EditMealScreen({ navigation, route: { params } }) {
  return <EditMeal key={params.visitId} navigation={navigation} params={params} />;
}

function EditMeal({ navigation, params }) {
  const { t } = useTranslation('meals');
  const { meal } = params;
  const [draft, change] = useDraft(() => params.draft ?? draftOf(meal));
  const { declineAnswers } = useMealReadings(draft);
  const [repeatId] = useState(newId);
  const isDone = useRef(false);
  const isEdited = asText(draft) !== asText(draftOf(meal));
  const itemsNow = useCurrentItems(editedFields(draft).items);

  usePreventRemove(isEdited, async ({ data }) => {
    if (isDone.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  function leave() {
    isDone.current = true;
    declineAnswers();
    if (navigation.isFocused()) navigation.goBack();
  }

  async function save() {
    await saveEdit('meals', meal, editedFields(draft));
    showToast(t('updated'));
    leave();
  }

  async function remove() {
    await removeWithUndo('meals', meal, t('deleted'));
    leave();
  }

  async function logAgain() {
    const edits = isEdited ? await openSheet(LogAgainSheet) : 'none';
    if (!edits) return;
    if (edits === 'both') await saveEdit('meals', meal, editedFields(draft));
    await saveMeal({ id: repeatId, items: itemsNow }, { namesFoods: true });
    leave();
  }

  return (
    <MealEditor
      draft={draft}
      change={change}
      title={t('review.editTitle')}
      action={
        <>
          <CameraButton draft={draft} meal={meal} />
          <IconButton icon={Trash} label={t('review.delete')} onPress={remove} />
        </>
      }
      extraChip={{ icon: Repeat, label: t('review.again'), disabled: !itemsNow, onPress: logAgain }}
      footer={<Button label={t('review.saveChanges')} onPress={save} />}
    />
  );
}
