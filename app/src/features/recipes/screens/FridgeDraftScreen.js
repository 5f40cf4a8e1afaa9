import { stampOf } from '@demilune/core/dates';
import { ownRecipe, rankByChips } from '@demilune/core/recipes';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { aiRequestById, closeAiRequest, discardAiRequest } from '@/features/ai';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Row } from '@/shared/components/Stack';
import { showToast, showUndo } from '@/shared/overlays';
import { log } from '@/storage';
import { RecipeDetails } from '../components/RecipeDetails';

const store = (recipe) =>
  log.add('recipes', { ...recipe, origin: 'ai', createdAt: stampOf(Date.now()) });

/** The recipe of an AI request. It stays on the phone until she saves or discards it. */
export function FridgeDraftScreen({ navigation, route }) {
  const { t } = useTranslation('recipes');
  const [request] = useState(() => aiRequestById(route.params.requestId));
  const { id } = request;
  const { recipe } = request.answer;
  const { chips } = request.input;
  const [match] = rankByChips([recipe], chips);
  const unused = chips.filter((chip) => !match?.used.includes(chip));

  function discard() {
    showUndo(t('draft.discarded'), discardAiRequest(request));
    navigation.goBack();
  }

  async function save() {
    const { date } = await store({ ...recipe, id });
    closeAiRequest(request);
    if (navigation.isFocused()) navigation.replace('Recipe', { recipeId: id, date });
    showToast(t('draft.saved'));
  }

  return (
    <Screen
      title={t('draft.title')}
      footer={
        <Row wrap>
          <Button
            kind="secondary"
            label={t('draft.discard')}
            onPress={discard}
            style={styles.discard}
          />
          <Button label={t('draft.save')} onPress={save} style={styles.save} />
        </Row>
      }
    >
      <RecipeDetails recipe={ownRecipe(recipe)}>
        {unused.length > 0 && (
          <Notice icon={Refrigerator} text={t('draft.unused', { chips: unused.join(', ') })} />
        )}
      </RecipeDetails>
    </Screen>
  );
}

const styles = StyleSheet.create({ discard: { flexGrow: 1 }, save: { flexGrow: 3 } });
