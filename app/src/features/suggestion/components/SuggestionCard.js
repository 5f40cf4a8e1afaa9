import { dishById } from '@demilune/core/recipes/menu';
import { routineById } from '@demilune/core/workouts';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Card } from '../../../shared/components/Card';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { Stack } from '../../../shared/components/Stack';
import { Text } from '../../../shared/components/Text';
import { Touchable } from '../../../shared/components/Touchable';
import { size, space, useTheme } from '../../../shared/theme';
import { useToday } from '../../../storage';
import { RecipeTile } from '../../recipes/components/RecipeArt';
import { useSuggestion } from '../hooks/useSuggestion';

function Tip({ tile, title, facts, color, tip, ...props }) {
  const { colors } = useTheme();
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
      <ChevronRight size={18} color={colors.secondary} />
    </Touchable>
  );
}

export function SuggestionCard() {
  const { t } = useTranslation('suggestion');
  const { colors } = useTheme();
  const navigation = useNavigation();
  const hideNumbers = useToday((today) => today.profile.hideNumbers);
  const onPeriod = useToday((today) => today.cycle.phase === 'period');
  const { picks, tips, byAi, refresh, refreshing } = useSuggestion();
  const dish = dishById(picks.meal.dishId);
  const routine = routineById(picks.move.routineId);
  const dishSize = hideNumbers
    ? t('duration.minutes', { minutes: dish.minutes })
    : t('kcal', { kcal: dish.kcal });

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
      <Tip
        testID="meal-tip"
        tile={<RecipeTile art={dish.art} />}
        title={dish.title}
        facts={onPeriod && dish.hasIron ? t('withIron', { dishSize }) : dishSize}
        color="calories"
        tip={tips.mealTip}
        onPress={() => navigation.navigate('Recipe', { recipeId: dish.id })}
      />
      <Tip
        testID="exercise-tip"
        tile={<IconTile icon={PersonStanding} />}
        title={routine.title}
        facts={t('duration.minutes', { minutes: routine.minutes })}
        color="accent"
        tip={tips.exerciseTip}
        onPress={() => navigation.navigate('Routine', { routineId: routine.id })}
      />
      <Text variant="small" color="secondary">
        {byAi ? `${t('byAi')} ${t('notMedicalAdvice')}` : t('notMedicalAdvice')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A full-size target that does not make the title's line taller.
  refresh: { width: size.touch, height: size.touch, marginVertical: -14, marginRight: -13 },
  tip: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
});
