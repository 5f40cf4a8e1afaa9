import { clockOfStamp } from '@demilune/core/dates';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FoodPicture } from '@/features/plates';
import { ChipStrip } from '@/shared/components/ChipStrip';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { space } from '@/shared/theme';
import { useRecords, useToday } from '@/storage';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { dotted, kcalOf, namesOf } from '../wording';

/** What she has eaten today, latest first, in one line that scrolls. */
export function TodaysMeals() {
  const { t } = useTranslation('meals');
  const date = useToday((today) => today.date);
  // Her new total is drawn first.
  const records = useDeferredValue(useRecords('meals', { from: date, to: date }).records);
  if (records.length === 0) return null;
  return (
    <ChipStrip role="group" aria-label={t('day.meals')} style={styles.strip}>
      {records.map((meal) => <Meal key={meal.id} meal={meal} />).reverse()}
    </ChipStrip>
  );
}

const Meal = memo(function Meal({ meal }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const showsKcal = useShowsKcal();
  const detail = dotted(clockOfStamp(meal.eatenAt), showsKcal && kcalOf(meal.items));
  return (
    <Touchable
      label={t('day.openMeal', { names: namesOf(meal.items), detail })}
      onPress={() => navigation.navigate('EditMeal', { meal })}
      style={styles.meal}
    >
      <FoodPicture meal={meal} size={48} />
      <Stack style={styles.words}>
        <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {meal.items[0].name}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {detail}
        </Text>
      </Stack>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  strip: { marginTop: space.xs },
  meal: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingRight: space.sm },
  words: { maxWidth: 150 },
});
