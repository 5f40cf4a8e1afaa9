import { hasContent } from '@demilune/core/meals';
import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Chevron } from '@/shared/components/Chevron';
import { IconButton } from '@/shared/components/IconButton';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { MACRO_COLORS, size, space } from '@/shared/theme';
import { accountValue, useToday } from '@/storage';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { logQuickKcal } from '../logQuickKcal';
import { gramsEaten } from '../wording';
import { Captioned } from './Captioned';
import { DayBudget } from './DayBudget';
import { TodaysMeals } from './TodaysMeals';

const figuresOf = ({ budget, eaten, burnedKcal, remaining }) => ({
  budget,
  eatenKcal: eaten.kcal,
  burnedKcal,
  remaining,
});

// Apart from the card, so that a save redraws the figures and none of the buttons.
function TodaysBudget({ children }) {
  return <DayBudget {...useToday(useShallow(figuresOf))}>{children}</DayBudget>;
}

function TodaysProtein() {
  const { t } = useTranslation('meals');
  const grams = useToday(({ eaten }) => eaten.proteinG);
  const figure = useToday((day) => gramsEaten(day, 'proteinG'));
  const guide = useToday(({ proteinGoalG }) => proteinGoalG);
  const macro = t('macros.proteinG');
  return (
    <Row gap="gap">
      <Captioned caption={macro} value={figure} after={t('log.guide', { guide })} />
      <Stack fill aria-hidden>
        <ProgressBar progress={grams / guide} color={MACRO_COLORS.proteinG} label={macro} />
      </Stack>
    </Row>
  );
}

function FinishMealButton() {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  if (!hasContent(accountValue('mealDraft').use())) return null;
  return (
    <Button
      small
      kind="secondary"
      icon={PencilLine}
      label={t('unfinished.finish')}
      onPress={() => navigation.navigate('NewMeal')}
    />
  );
}

export function CalorieCard() {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  const showsKcal = useShowsKcal();
  return (
    <Card gap="sm" style={styles.card}>
      <TodaysBudget>
        <Row gap="none" style={styles.actions}>
          {showsKcal && (
            <IconButton
              plain
              icon={Zap}
              color="calories"
              label={t('quick.title')}
              onPress={logQuickKcal}
            />
          )}
          <Touchable onPress={() => navigation.navigate('FoodLog')} style={styles.link}>
            <Text variant="small" color="secondary">
              {t('log.title')}
            </Text>
            <Chevron />
          </Touchable>
        </Row>
      </TodaysBudget>
      {showsKcal && <TodaysProtein />}
      <TodaysMeals />
      <FinishMealButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: space.gap },
  // The chevron's blank edge overhangs, so that the row fits beside four digits on a small phone.
  actions: { marginLeft: 'auto', marginRight: -space.xs },
  link: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center' },
});
