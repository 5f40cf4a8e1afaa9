import { clockOfStamp } from '@demilune/core/dates';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { Photo } from '@/features/camera';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius, space, useTheme, withAlpha } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { dotted, kcalOf, namesOf, weightOf } from '../wording';

// Microsoft's Fluent Emoji (MIT), for a meal that has no photo.
const ART = {
  breakfast: { tint: 'caution', source: require('@lobehub/fluent-emoji-3d/assets/1f963.webp') },
  lunch: { tint: 'friendly', source: require('@lobehub/fluent-emoji-3d/assets/1f957.webp') },
  dinner: { tint: 'accent', source: require('@lobehub/fluent-emoji-3d/assets/1f372.webp') },
  snack: { tint: 'cycle', source: require('@lobehub/fluent-emoji-3d/assets/1f34f.webp') },
};

function Thumbnail({ meal: { photoId, photoKey, type } }) {
  const tint = useTheme().colors[ART[type].tint];
  if (photoId || photoKey) return <Photo photo={{ photoId, photoKey }} style={styles.thumbnail} />;
  return (
    <LinearGradient
      aria-hidden
      colors={[withAlpha(tint, 0.08), withAlpha(tint, 0.28)]}
      style={styles.thumbnail}
    >
      <Image source={ART[type].source} style={styles.art} />
    </LinearGradient>
  );
}

/** The `meals` of one `type` on a `date`, and the way to add another. */
export function MealSection({ date, type, meals }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const showsKcal = useShowsKcal();
  return (
    <ListCard>
      <SectionTitle title={t(`mealTypes.${type}`)}>
        <Row gap="none">
          {showsKcal && meals.length > 0 && (
            <Text variant="smallStrong">{kcalOf(meals.flatMap(({ items }) => items))}</Text>
          )}
          <IconButton
            plain
            icon={Plus}
            color="accent"
            label={t(`log.add.${type}`)}
            onPress={() => navigation.navigate('NewMeal', { date, type })}
            style={styles.add}
          />
        </Row>
      </SectionTitle>
      {meals.map((meal) => (
        <ListRow
          key={meal.id}
          leading={<Thumbnail meal={meal} />}
          title={meal.items[0].name}
          detail={dotted(
            clockOfStamp(meal.eatenAt),
            showsKcal && meals.length > 1 && kcalOf(meal.items),
            meal.items.length > 1
              ? t('log.with', { names: namesOf(meal.items.slice(1)) })
              : weightOf(meal.items),
          )}
          onPress={() => navigation.navigate('EditMeal', { meal })}
        />
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  art: { width: 36, height: 36 },
  add: { marginRight: -space.gap },
});
