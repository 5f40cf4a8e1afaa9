import { moveTitle } from '@demilune/core/suggestion';
import { activityById, activityOf } from '@demilune/core/workouts';
import { useNavigation } from '@react-navigation/native';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_ICONS, ActivitySheet } from '@/features/workouts';
import { IconTile } from '@/shared/components/IconTile';
import { openSheet } from '@/shared/overlays';
import { TILE_SIZE, Tip } from './Tip';

/** A routine opens its page, and an activity opens ready to log. */
export const ExerciseTip = memo(function ExerciseTip({ tip, ...move }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { workoutId, minutes } = move;
  const isActivity = Boolean(activityById(workoutId));

  function open() {
    if (isActivity) openSheet(ActivitySheet, { activity: activityOf(move) });
    else navigation.navigate('Routine', { routineId: workoutId });
  }

  return (
    <Tip
      testID="exercise-tip"
      tile={
        <IconTile icon={isActivity ? ACTIVITY_ICONS[workoutId] : PersonStanding} size={TILE_SIZE} />
      }
      title={moveTitle(move)}
      facts={t('duration.minutes', { minutes })}
      color="accent"
      tip={tip}
      onPress={open}
    />
  );
});
