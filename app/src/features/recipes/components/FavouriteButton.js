import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';
import { log, useRecords } from '@/storage';

const FullHeart = (props) => <Heart {...props} fill={props.color} />;

export function FavouriteButton({ recipeId }) {
  const { t } = useTranslation('recipes');
  const { records, status } = useRecords('favouriteRecipes');
  // Two phones may each have added one.
  const hearts = records.filter((record) => record.recipeId === recipeId);
  const isFavourite = hearts.length > 0;

  const toggle = () =>
    isFavourite
      ? Promise.all(hearts.map((heart) => log.remove('favouriteRecipes', heart)))
      : log.add('favouriteRecipes', { recipeId });

  return (
    <IconButton
      icon={isFavourite ? FullHeart : Heart}
      color={isFavourite ? 'cycle' : undefined}
      label={t(isFavourite ? 'recipe.unfavourite' : 'recipe.favourite')}
      disabled={status !== 'ready'}
      onPress={toggle}
    />
  );
}
