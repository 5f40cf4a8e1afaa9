import { useNavigation } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import Fish from 'lucide-react-native/icons/fish';
import Plus from 'lucide-react-native/icons/plus';
import Salad from 'lucide-react-native/icons/salad';
import Sandwich from 'lucide-react-native/icons/sandwich';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Soup from 'lucide-react-native/icons/soup';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useShowsKcal } from '@/features/meals';
import { FoodPicture } from '@/features/plates';
import { IconButton } from '@/shared/components/IconButton';
import { IconTile } from '@/shared/components/IconTile';
import { openSheet } from '@/shared/overlays';
import { useToday } from '@/storage';
import { logDish } from '../logDish';
import { dishFacts } from '../wording';
import { DishSheet } from './DishSheet';
import { TILE_SIZE, Tip } from './Tip';

function PlaceTile({ place }) {
  const icons = {
    cafe: Coffee,
    deli: Sandwich,
    saladBar: Salad,
    sushi: Fish,
    noodleBar: Soup,
    takeaway: ShoppingBag,
    shop: ShoppingBasket,
  };
  return <IconTile icon={icons[place]} color="calories" size={TILE_SIZE} />;
}

function DishTile({ mode, dish }) {
  if (mode === 'cooking') return <FoodPicture recipe={dish} size={TILE_SIZE} />;
  if (mode === 'buying') return <PlaceTile place={dish.place} />;
  const meal = dish.lastMeal ?? { items: dish.items, type: dish.mealType };
  return <FoodPicture meal={meal} size={TILE_SIZE} />;
}

export const MealTip = memo(function MealTip({ mode, dish, tip, isForTomorrow }) {
  const { t } = useTranslation('suggestion');
  const navigation = useNavigation();
  const onPeriod = useToday((today) => today.cycle.phase === 'period');
  const facts = dishFacts(dish, useShowsKcal());

  function open() {
    if (mode === 'cooking') navigation.navigate('Recipe', { recipeId: dish.id });
    else openSheet(DishSheet, { mode, dish });
  }

  return (
    <Tip
      testID="meal-tip"
      tile={<DishTile mode={mode} dish={dish} />}
      title={dish.title}
      facts={onPeriod && dish.hasIron ? t('withIron', { facts }) : facts}
      color="calories"
      tip={tip}
      onPress={open}
      action={
        mode === 'usuals' &&
        !isForTomorrow && (
          <IconButton
            icon={Plus}
            label={t('log', { title: dish.title })}
            onPress={() => logDish(dish)}
          />
        )
      }
    />
  );
});
