import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useToday } from '@/storage';
import { formatMetric, metricsFor } from '../metrics';

/** The figures of a `week` that she has any for. Four sit two by two. */
export function WeekFigures({ week }) {
  const { t } = useTranslation('progress');
  const metrics = metricsFor(useToday()).filter((metric) => week[metric] > 0);
  return (
    <Row wrap gap="gap" align="flex-start">
      {metrics.map((metric) => (
        <Stack key={metric} accessible style={metrics.length > 3 ? styles.half : styles.third}>
          <Text variant="title">{formatMetric(metric, week[metric])}</Text>
          <Text variant="small" color="secondary">
            {t(`metrics.${metric}.caption`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  third: { flexGrow: 1 },
});
