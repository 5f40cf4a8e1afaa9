import { datesOfMonth, monthOf } from '@demilune/core/dates';
import { routineById } from '@demilune/core/workouts';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard, ListRow } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { Screen } from '@/shared/components/Screen';
import { formatDay } from '@/shared/copy';
import { removeWithUndo } from '@/shared/overlays';
import { useRecords, useToday } from '@/storage';
import { checkInMark } from '../checkInMark';

export function CheckInsScreen() {
  const { t } = useTranslation('workouts');
  const today = useToday(({ date }) => date);
  const [month, setMonth] = useState(monthOf(today));
  const dates = datesOfMonth(month);
  const logs = useRecords('workoutLogs', { from: dates[0], to: dates.at(-1) });
  return (
    <Screen title={t('lastDays')}>
      <Card>
        <MonthCalendar
          month={month}
          onMonthChange={setMonth}
          today={today}
          markOf={(date) => checkInMark(logs.records, date)}
        />
      </Card>
      <Loaded from={logs}>
        {logs.records.length === 0 ? (
          <EmptyState
            icon={Dumbbell}
            title={t('checkIns.emptyTitle')}
            body={t('checkIns.emptyBody')}
          />
        ) : (
          <ListCard>
            {logs.records.map((record) => <CheckInRow key={record.id} record={record} />).reverse()}
          </ListCard>
        )}
      </Loaded>
    </Screen>
  );
}

function CheckInRow({ record }) {
  const { t } = useTranslation('workouts');
  const { date, profile } = useToday();
  const title = routineById(record.workoutId)?.title ?? t('checkIns.unknown');
  const facts = [
    formatDay(record.date, date),
    t('minutes', { minutes: record.minutes }),
    !profile.hideNumbers && t('aboutKcal', { kcal: record.estKcal }),
  ];

  const remove = () => removeWithUndo('workoutLogs', record, t('checkIns.removed'));

  return (
    <ListRow
      title={title}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        <IconButton plain icon={Trash} label={t('checkIns.remove', { title })} onPress={remove} />
      }
    />
  );
}
