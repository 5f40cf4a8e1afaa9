import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Loaded } from '@/shared/components/Loaded';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { WeekDots } from '@/shared/components/WeekDots';
import { checkInMark } from '../checkInMark';
import { ActivityShortcuts } from './ActivityShortcuts';

export function RecentCheckIns({ dates, logs }) {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <Card gap="sm">
      <SectionTitle
        title={t('lastDays')}
        action={{ label: t('calendarLink'), onPress: () => navigation.navigate('CheckIns') }}
      />
      <Loaded from={logs}>
        <WeekDots
          dates={dates}
          today={dates.at(-1)}
          markOf={(date) => checkInMark(logs.records, date)}
        />
      </Loaded>
      <ActivityShortcuts />
    </Card>
  );
}
