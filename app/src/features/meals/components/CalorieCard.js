import { isBegun } from '@demilune/core/meals';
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
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { size, space } from '@/shared/theme';
import { accountValue, useToday } from '@/storage';
import { useShowsKcal } from '../hooks/useShowsKcal';
import { logQuickKcal } from '../logQuickKcal';
import { DayBudget } from './DayBudget';
import { TodaysMeals } from './TodaysMeals';

const figuresOf = ({ budget, eaten, burnedKcal, remaining, proteinGoalG }) => ({
  budget,
  eatenKcal: eaten.kcal,
  burnedKcal,
  remaining,
  proteinG: Math.round(eaten.proteinG),
  proteinGoalG,
});

// Apart from the card, so that a save redraws the figures and none of the buttons.
function TodaysBudget({ children }) {
  return <DayBudget {...useToday(useShallow(figuresOf))}>{children}</DayBudget>;
}

function FinishMealButton() {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  if (!isBegun(accountValue('mealDraft').use())) return null;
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
