import { ownRecipe, RECIPES } from '@demilune/core/recipes';
import { useNavigation } from '@react-navigation/native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { saveMeal } from '@/features/meals';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { Loaded } from '@/shared/components/Loaded';
import { Screen } from '@/shared/components/Screen';
import { openSheet, removeWithUndo, showProblem } from '@/shared/overlays';
import { useRecords } from '@/storage';
import { FavouriteButton } from '../components/FavouriteButton';
import { LogRecipeSheet } from '../components/LogRecipeSheet';
import { RecipeDetails } from '../components/RecipeDetails';

async function logAsMeal(recipe) {
  const meal = await openSheet(LogRecipeSheet, { recipe });
  if (meal) await saveMeal({ ...meal, source: 'recipe' });
}

/** `stored` is her record of the recipe, if it isn't the library's. */
function RecipePage({ recipe, stored = recipe, children }) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  return (
    <Screen
      action={
        <>
          <IconButton
            icon={Pencil}
            label={t(recipe.origin === 'own' ? 'editor.editTitle' : 'editor.copy')}
            onPress={() => navigation.navigate('RecipeEditor', { recipe: stored })}
          />
          <FavouriteButton recipeId={recipe.id} />
        </>
      }
      footer={
        <Button label={t('log.open')} onPress={() => void logAsMeal(recipe).catch(showProblem)} />
      }
    >
      <RecipeDetails recipe={recipe} />
      {children}
    </Screen>
  );
}

function OwnRecipePage({ recipeId, date }) {
  const { t } = useTranslation('recipes');
  const navigation = useNavigation();
  const saved = useRecords('recipes', date && { from: date, to: date });
  const record = saved.records.find(({ id }) => id === recipeId);

  async function remove() {
    navigation.goBack();
    await removeWithUndo('recipes', record, t('recipe.deleted'));
  }

  return record ? (
    <RecipePage recipe={ownRecipe(record)} stored={record}>
      <Button kind="quiet" label={t('recipe.delete')} onPress={remove} />
    </RecipePage>
  ) : (
    <Screen>
      <Loaded from={saved}>
        <EmptyState icon={CookingPot} title={t('recipe.gone.title')} body={t('recipe.gone.body')} />
      </Loaded>
    </Screen>
  );
}

export function RecipeScreen({ route: { params } }) {
  const recipe = RECIPES.find(({ id }) => id === params.recipeId);
  return recipe ? <RecipePage recipe={recipe} /> : <OwnRecipePage {...params} />;
}
