import { PLATES } from '@assets/plates/index.generated';
import { stampOf } from '@demilune/core/dates';
import { mealItemOf, RECIPES } from '@demilune/core/recipes';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Use } from 'react-native-svg';
import { saveMeal } from '@/features/meals';
import { navigationRef } from '@/shared/navigationRef';
import { log } from '@/storage';
import { renderApp } from '@/testing/renderApp';
import { FoodPicture } from './components/FoodPicture';
import { MealTypeArt } from './components/MealTypeArt';

const CURRY = RECIPES.find(({ id }) => id === 'chickpea-curry');
const HER_CURRY = {
  origin: 'ai',
  title: CURRY.title,
  mealType: 'dinner',
  minutes: 20,
  kcal: 400,
  proteinG: 45,
  carbsG: 30,
  fatG: 10,
  ingredients: [
    { name: 'Chicken', grams: 150 },
    { name: 'Chickpeas', grams: 120 },
  ],
  steps: ['Simmer.'],
};

const pictureOf = (type) =>
  within(
    screen.UNSAFE_getAllByType(FoodPicture).findLast(({ props }) => props.meal?.type === type),
  );

it('shows each logged meal its own plate, or no food at all', async () => {
  await renderApp();
  await act(async () => {
    await log.add('recipes', { ...HER_CURRY, createdAt: stampOf(Date.now()) });
    const half = mealItemOf(CURRY, 0.5);
    await saveMeal({ type: 'lunch', source: 'recipe', items: [half] });
    await saveMeal({ type: 'dinner', source: 'recipe', items: [mealItemOf(HER_CURRY)] });
    await saveMeal({ type: 'snack', source: 'text', items: [{ ...half, name: 'Chips' }] });
    navigationRef.navigate('FoodLog');
  });

  await waitFor(() =>
    expect(pictureOf('dinner').UNSAFE_getAllByType(Use).length).toBeGreaterThan(5),
  );
  expect(pictureOf('lunch').UNSAFE_getByType(Image).props.source).toBe(PLATES[CURRY.id]());
  expect(pictureOf('snack').UNSAFE_getByType(MealTypeArt).props.type).toBe('snack');
});
