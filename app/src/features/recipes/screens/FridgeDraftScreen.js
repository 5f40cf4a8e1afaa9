import { stampOf } from '@demilune/core/dates';
import { ownRecipe, rankByChips } from '@demilune/core/recipes';
import { usePreventRemove } from '@react-navigation/native';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { newId } from '@/services/ids';
import { Button } from '@/shared/components/Button';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Row } from '@/shared/components/Stack';
import { confirm, showToast } from '@/shared/overlays';
import { log } from '@/storage';
import { RecipeDetails } from '../components/RecipeDetails';

const store = (recipe) =>
  log.add('recipes', { ...recipe, origin: 'ai', createdAt: stampOf(Date.now()) });

export function FridgeDraftScreen({ navigation, route }) {
  const { t } = useTranslation('recipes');
  const { recipe, chips } = route.params;
  const [id] = useState(newId);
  const hasDecided = useRef(false);
  const [match] = rankByChips([recipe], chips);
  const unused = chips.filter((chip) => !match?.used.includes(chip));

  // A draft cost her one of the day's uses, so a stray swipe should not lose it.
  usePreventRemove(true, async ({ data }) => {
    const mayLeave =
      hasDecided.current ||
      (await confirm({
        title: t('draft.leave.title'),
        body: t('draft.leave.body'),
        confirmLabel: t('draft.discard'),
        cancelLabel: t('draft.leave.stay'),
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  function discard() {
    hasDecided.current = true;
    navigation.goBack();
  }

  async function save() {
    const { date } = await store({ ...recipe, id });
    hasDecided.current = true;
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
