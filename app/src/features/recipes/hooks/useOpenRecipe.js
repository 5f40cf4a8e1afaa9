import { useNavigation } from '@react-navigation/native';

/** One of her own recipes goes with its date, so that only that day is read to show it. */
export function useOpenRecipe() {
  const navigation = useNavigation();
  return ({ id, date }) => navigation.navigate('Recipe', { recipeId: id, date });
}
