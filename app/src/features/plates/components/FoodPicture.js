import { isOwnItem } from '@demilune/core/meals';
import { isServingOf, MENU } from '@demilune/core/recipes/menu';
import { StyleSheet, View } from 'react-native';
import { Photo } from '@/shared/components/Photo';
import { useRecords } from '@/storage';
import { MealTypeArt } from './MealTypeArt';
import { Plate } from './Plate';

// Bounded, so that a row costs the same however many recipes she has saved.
const RECENT_RECIPES = { latest: 200 };

function OwnRecipePlate({ meal }) {
  const { records } = useRecords('recipes', RECENT_RECIPES);
  const recipe = records.findLast((saved) => isServingOf(meal.items[0], saved));
  return recipe ? <Plate recipe={recipe} /> : <MealTypeArt type={meal.type} />;
}

function MealPicture({ meal }) {
  const { photoId, photoKey, items, source, type } = meal;
  if (photoId || photoKey)
    return <Photo photo={{ photoId, photoKey }} style={StyleSheet.absoluteFill} />;
  const dish = MENU.find((recipe) => isServingOf(items[0], recipe));
  if (dish) return <Plate recipe={dish} />;
  const mayBeOwnRecipe = source === 'recipe' || isOwnItem(items[0]);
  return mayBeOwnRecipe ? <OwnRecipePlate meal={meal} /> : <MealTypeArt type={type} />;
}

/**
 * The picture of a logged `meal` or of a `recipe`: her photo, or else its own plate, or else the
 * time of day. With a `size` it is a rounded square; without one, `style` gives its shape.
 */
export function FoodPicture({ meal, recipe, size, style }) {
  const tile = size && { width: size, height: size, borderRadius: size * 0.28 };
  return (
    <View aria-hidden testID="food-picture" style={[styles.frame, tile, style]}>
      {meal ? <MealPicture meal={meal} /> : <Plate recipe={recipe} />}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden', pointerEvents: 'none' } });
