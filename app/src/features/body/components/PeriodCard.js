import { addDays, datesBetween } from '@demilune/core/dates';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { WeekDots } from '@/shared/components/WeekDots';
import { useToday } from '@/storage';
import { useCycleMarks } from '../hooks/useCycleMarks';
import { predictionSentence } from '../wording';

export function PeriodCard() {
  const { t } = useTranslation('body');
  const navigation = useNavigation();
  const { date, cycle } = useToday();
  const dates = datesBetween(addDays(date, -3), addDays(date, 3));
  return (
    <Card gap="sm">
      <SectionTitle
        title={t('period.title')}
        action={{ label: t('period.calendar'), onPress: () => navigation.navigate('Periods') }}
      />
      <WeekDots dates={dates} today={date} markOf={useCycleMarks(dates).markOf} />
      <Text variant="small" color="secondary">
        {cycle.timing ? predictionSentence({ date, cycle }) : t('period.nothing')}
      </Text>
    </Card>
  );
}
