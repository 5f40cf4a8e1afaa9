import { dishById } from '@demilune/core/recipes/menu';
import { routineById } from '@demilune/core/workouts';
import { useNavigation } from '@react-navigation/native';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FoodPicture } from '@/features/plates';
import { Card } from '@/shared/components/Card';
import { Chevron } from '@/shared/components/Chevron';
import { IconButton } from '@/shared/components/IconButton';
import { IconTile } from '@/shared/components/IconTile';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { size, space, useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { useRefresh } from '../hooks/useRefresh';
import { useSuggestion } from '../hooks/useSuggestion';

function Tip({ tile, title, facts, color, tip, ...props }) {
  return (
    <Touchable style={styles.tip} {...props}>
      {tile}
      <Stack fill>
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="secondary">
          <Text variant="smallStrong" color={color}>
            {facts}
          </Text>
          {` · ${tip}`}
        </Text>
      </Stack>
      <Chevron />
    </Touchable>
  );
}

const MealTip = memo(function MealTip({ dishId, tip }) {
  const { t } = useTranslation('suggestion');
  const navigation = useNavigation();
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  const onPeriod = useToday((today) => today.cycle.phase === 'period');
  const dish = dishById(dishId);
  const dishSize = hideNumbers
    ? t('duration.minutes', { minutes: dish.minutes })
    : t('kcal', { kcal: dish.kcal });
  return (
    <Tip
      testID="meal-tip"
      tile={<FoodPicture recipe={dish} size={44} />}
      title={dish.title}
      facts={onPeriod && dish.hasIron ? t('withIron', { dishSize }) : dishSize}
      color="calories"
      tip={tip}
      onPress={() => navigation.navigate('Recipe', { recipeId: dishId })}
    />
  );
});

const ExerciseTip = memo(function ExerciseTip({ routineId, tip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routine = routineById(routineId);
  return (
    <Tip
      testID="exercise-tip"
      tile={<IconTile icon={PersonStanding} />}
      title={routine.title}
      facts={t('duration.minutes', { minutes: routine.minutes })}
      color="accent"
      tip={tip}
      onPress={() => navigation.navigate('Routine', { routineId })}
    />
  );
});

// Apart from the card, so that a change to her day redraws only the tip that it changes.
const Tips = memo(function Tips({ today }) {
  const { t } = useTranslation('suggestion');
  const { picks, tips, byAi } = useSuggestion(today);
  return (
    <>
      <MealTip dishId={picks.meal.dishId} tip={tips.mealTip} />
      <ExerciseTip routineId={picks.move.routineId} tip={tips.exerciseTip} />
      <Text variant="small" color="secondary">
        {byAi ? `${t('byAi')} ${t('notMedicalAdvice')}` : t('notMedicalAdvice')}
      </Text>
    </>
  );
});

// Deferred, so that her new total or her fast is drawn before any advice on it.
const DeferredTips = () => <Tips today={useDeferredValue(useToday())} />;

export function SuggestionCard() {
  const { t } = useTranslation('suggestion');
  const { colors } = useTheme();
  const { refresh, refreshing } = useRefresh();
  return (
    <Card>
      <SectionTitle title={t('title')}>
        {refreshing ? (
          <ActivityIndicator
            aria-label={t('refreshing')}
            color={colors.accent}
            style={styles.refresh}
          />
        ) : (
          <IconButton
            plain
            icon={RefreshCw}
            label={t('refresh')}
            onPress={refresh}
            style={styles.refresh}
          />
        )}
      </SectionTitle>
      <DeferredTips />
    </Card>
  );
}

const styles = StyleSheet.create({
  // A full-size target that does not make the title's line taller.
  refresh: { width: size.touch, height: size.touch, marginVertical: -14, marginRight: -13 },
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
