import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { releasePhoto } from '@/features/ai';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';
import { removeDraft } from '../storedDraft';
import { namesOf } from '../wording';

/** Blocks a new meal until she has finished or discarded the `draft` that she left. */
export function UnsavedMeal({ draft, onDiscarded }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();

  function discard() {
    removeDraft(draft);
    releasePhoto(draft);
    onDiscarded();
  }

  return (
    <Screen title={t('camera.title')}>
      <EmptyState
        icon={PencilLine}
        color="calories"
        title={t('unfinished.title')}
        body={namesOf(draft.items) || t('unfinished.photo')}
      >
        <Button label={t('unfinished.finish')} onPress={() => navigation.replace('NewMeal')} />
        <Button kind="secondary" label={t('unfinished.discard')} onPress={discard} />
      </EmptyState>
    </Screen>
  );
}
