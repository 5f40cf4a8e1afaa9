import { MINUTE } from '@demilune/core/dates';
import { describePicks } from '@demilune/core/suggestion';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { useNow } from '@/shared/hooks/useNow';
import { useToday } from '@/storage';
import { useSuggestionHabits } from '../hooks/useSuggestionHabits';
import { picksOn, storedSuggestion } from '../storedSuggestion';
import { slotName } from '../wording';
import { ExerciseTip } from './ExerciseTip';
import { MealTip } from './MealTip';
import { ModeChoice } from './ModeChoice';
import { RefreshButton } from './RefreshButton';
import { TipPlaceholder } from './Tip';

function whyNoUsual({ usuals, usualsStatus }) {
  if (usualsStatus === 'failed') return 'unread';
  return usuals.length === 0 ? 'none' : 'noneFits';
}

const Suggestion = memo(function Suggestion({ today, habits }) {
  const { t } = useTranslation('suggestion');
  useNow(MINUTE);
  const picks = picksOn(today.date, habits, storedSuggestion.use());
  const { slot, meal, move } = picks;
  const { mealTip, exerciseTip } = describePicks(picks);
  const awaitsUsuals = slot.mode === 'usuals' && habits.usualsStatus === 'loading';
  const notes = [
    slot.key in habits.modes && t('remembered', { slot: slotName(slot) }),
    ('line' in meal || 'line' in move) && t('byAi'),
    t('notMedicalAdvice'),
  ];

  return (
    <Card>
      <SectionTitle title={t('title')}>
        <RefreshButton habits={habits} />
      </SectionTitle>
      <ModeChoice slotKey={slot.key} label={slotName(slot)} mode={slot.mode} />
      {meal.mode !== slot.mode && !awaitsUsuals && (
        <Text variant="small" color="secondary">
          {t(`usuals.${whyNoUsual(habits)}`)}
        </Text>
      )}
      {awaitsUsuals ? (
        <TipPlaceholder />
      ) : (
        <MealTip mode={meal.mode} dish={meal.dish} tip={mealTip} isForTomorrow={meal.tomorrow} />
      )}
      {habits.workoutsStatus === 'loading' ? (
        <TipPlaceholder />
      ) : (
        <ExerciseTip {...move} tip={exerciseTip} />
      )}
      <Text variant="small" color="secondary">
        {notes.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
});

export function SuggestionCard() {
  // Both are deferred, so that her new total or her fast is drawn before any advice on it.
  const today = useDeferredValue(useToday());
  const habits = useSuggestionHabits(today.date);
  return <Suggestion today={today} habits={habits} />;
}
