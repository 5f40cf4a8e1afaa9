import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useTranslation } from 'react-i18next';
import { Notice, NoticeButton } from '@/shared/components/Notice';
import { Row } from '@/shared/components/Stack';
import { confirmDiscard } from '@/shared/overlays';
import { dropUnfinished, useLatestUnfinished } from '../unfinishedRecipes';

/** Offers the recipe that she was writing when the app was closed. */
export function UnfinishedRecipe() {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const left = useLatestUnfinished();
  if (!left) return null;

  const title = left.values.title.trim();
  const finish = () => navigation.navigate('RecipeEditor', { unfinishedId: left.id });
  const discard = async () => (await confirmDiscard()) && dropUnfinished(left.id);
  return (
    <Notice
      icon={PencilLine}
      text={t(title ? 'unfinished.named' : 'unfinished.unnamed', { title })}
    >
      <Row wrap>
        <NoticeButton label={t('unfinished.finish')} onPress={finish} />
        <NoticeButton label={t('unfinished.discard')} onPress={discard} />
      </Row>
    </Notice>
  );
}
