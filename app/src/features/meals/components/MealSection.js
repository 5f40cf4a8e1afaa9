import { clockOfStamp } from '@demilune/core/dates';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FoodPicture } from '@/features/plates';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { dotted, kcalOf, namesOf, weightOf } from '../wording';
import { useVerdicts, Verdicts } from './Verdicts';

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
        <MealRow key={meal.id} meal={meal} showsKcal={showsKcal && meals.length > 1} />
      ))}
    </ListCard>
  );
}

function MealRow({ meal, showsKcal }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const [first, ...others] = meal.items;
  return (
    <ListRow
      leading={<FoodPicture meal={meal} size={52} />}
      title={first.name}
      detail={dotted(
        clockOfStamp(meal.eatenAt),
        showsKcal && kcalOf(meal.items),
        others.length > 0 ? t('log.with', { names: namesOf(others) }) : weightOf(meal.items),
      )}
      onPress={() => navigation.navigate('EditMeal', { meal })}
    >
      <Verdicts muted verdicts={useVerdicts(meal.items)} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  add: { marginRight: -space.gap },
});
