import { datesOfMonth, monthOf } from '@demilune/core/dates';
import { activityById, routineById } from '@demilune/core/workouts';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCard } from '@/shared/components/ListRow';
import { Loaded } from '@/shared/components/Loaded';
import { MonthCalendar } from '@/shared/components/MonthCalendar';
import { RowWithAction } from '@/shared/components/RowWithAction';
import { Screen } from '@/shared/components/Screen';
import { SourcesLink } from '@/shared/components/SourcesLink';
import { formatDay } from '@/shared/copy';
import { openSheet, removeWithUndo } from '@/shared/overlays';
import { useRecords, useToday } from '@/storage';
import { ACTIVITY_ICONS } from '../activityIcons';
import { checkInMark } from '../checkInMark';
import { ActivitySheet } from '../components/ActivitySheet';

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
      <SourcesLink topic="exercise" />
    </Screen>
  );
}

function CheckInRow({ record }) {
  const { t } = useTranslation('workouts');
  const { date, profile } = useToday();
  const activity = activityById(record.workoutId);
  const title =
    record.name ?? (activity ?? routineById(record.workoutId))?.title ?? t('checkIns.unknown');
  const facts = [
    formatDay(record.date, date),
    t('minutes', { minutes: record.minutes }),
    !profile.hideNumbers && t('aboutKcal', { kcal: record.estKcal }),
  ];

  const remove = () => removeWithUndo('workoutLogs', record, t('checkIns.removed'));

  return (
    <RowWithAction
      icon={ACTIVITY_ICONS[record.workoutId] ?? Play}
      title={title}
      detail={facts.filter(Boolean).join(' · ')}
      onPress={activity && (() => void openSheet(ActivitySheet, { record }))}
      action={{ icon: Trash, label: t('checkIns.remove', { title }), onPress: remove }}
    />
  );
}
