import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/components/Card';
import { DayDot } from '../../../shared/components/DayDot';
import { Loaded } from '../../../shared/components/Loaded';
import { SectionTitle } from '../../../shared/components/SectionTitle';
import { Row } from '../../../shared/components/Stack';
import { checkInMark } from '../checkInMark';

export function RecentCheckIns({ dates, logs }) {
  const { t } = useTranslation('workouts');
  const navigation = useNavigation();
  return (
    <Card gap="xs">
      <SectionTitle
        title={t('lastDays')}
        action={{ label: t('calendarLink'), onPress: () => navigation.navigate('CheckIns') }}
      />
      <Loaded from={logs}>
        <Row gap="none">
          {dates.map((date) => (
            <DayDot
              key={date}
              date={date}
              mark={checkInMark(logs.records, date)}
              isToday={date === dates.at(-1)}
            />
          ))}
        </Row>
      </Loaded>
    </Card>
  );
}
