import { addDays, datesBetween } from '@demilune/core/dates';
import { routineById } from '@demilune/core/workouts';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { useRecords, useToday } from '@/storage';
import { RecentCheckIns } from '../components/RecentCheckIns';
import { RoutineLibrary } from '../components/RoutineLibrary';
import { currentWorkout, pauseWhereLastSeen } from '../currentWorkout';

export function WorkoutsScreen({ navigation }) {
  const { t } = useTranslation('workouts');
  const to = useToday((today) => today.date);
  const from = addDays(to, -6);
  const logs = useRecords('workoutLogs', { from, to });
  const unfinished = routineById(currentWorkout.use()?.routineId);
  const minutes = logs.records.reduce((sum, each) => sum + each.minutes, 0);

  async function resume() {
    await pauseWhereLastSeen();
    navigation.navigate('Player');
  }

  return (
    <Screen tab title={t('title')} eyebrow={minutes > 0 ? t('thisWeek', { minutes }) : t('noKit')}>
      {unfinished && (
        <ListCard>
          <ListRow
            icon={Play}
            title={t('unfinished.title')}
            detail={unfinished.title}
            onPress={resume}
          />
        </ListCard>
      )}
      <RecentCheckIns dates={datesBetween(from, to)} logs={logs} />
      <RoutineLibrary />
    </Screen>
  );
}
