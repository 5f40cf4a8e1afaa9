import { lastWeeksMonday, reviewWeek } from '@demilune/core/progress';
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { SectionTitle } from '@/shared/components/SectionTitle';
import { Text } from '@/shared/components/Text';
import { wentWellSentence } from '../wording';
import { WeekFigures } from './WeekFigures';

export function LastWeekCard({ input }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();
  const review = useMemo(() => reviewWeek(input, lastWeeksMonday(input.date)), [input]);
  return (
    <Card>
      <SectionTitle
        title={t('week.last')}
        action={{ label: t('week.earlier'), onPress: () => navigation.navigate('WeekReview') }}
      />
      {review && <WeekFigures week={review} />}
      <Text variant="small" color="secondary">
        {review ? wentWellSentence(review.wentWell) : t('week.empty')}
      </Text>
    </Card>
  );
}
