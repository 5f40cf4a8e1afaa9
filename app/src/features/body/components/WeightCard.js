import { gaugeFraction, gaugeStartKg } from '@demilune/core/body';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { formatNumber } from '@/shared/copy';
import { space } from '@/shared/theme';
import { useToday } from '@/storage';
import { Gauge } from './Gauge';

const WIDEST_GAUGE = 300;

export function WeightCard() {
  const { t } = useTranslation('body');
  const { kg, profile, gentle } = useToday();
  const width = Math.min(WIDEST_GAUGE, useWindowDimensions().width - 4 * space.md);
  if (gentle || profile.targetWeightKg === null) return <LatestWeight />;

  const fraction = gaugeFraction(profile, kg);
  const [start, target] = [gaugeStartKg(profile), profile.targetWeightKg].map((each) =>
    formatNumber(each, 1),
  );
  const caption = (fraction === 1 && 'reached') || (fraction > 0 ? 'along' : 'steady');
  const end = (label, value) => (
    <Text variant="small" color="secondary">
      {label} <Text variant="smallStrong">{value}</Text>
    </Text>
  );
  return (
    <Card gap="sm">
      <Gauge
        width={width}
        fraction={fraction}
        label={t('gauge.spoken', { kg, start, target, percent: Math.round(fraction * 100) })}
      >
        <Figure variant="hero" maxFontSizeMultiplier={1} value={kg.toFixed(1)} unit="kg" />
        <Text variant="small" color="secondary" maxFontSizeMultiplier={1.3}>
          {t(`gauge.${caption}`, { kg: formatNumber(Math.abs(gaugeStartKg(profile) - kg), 1) })}
        </Text>
      </Gauge>
      <Row spread>
        {end(t('gauge.start'), start)}
        {end(t('gauge.target'), target)}
      </Row>
    </Card>
  );
}

function LatestWeight() {
  const { t } = useTranslation('body');
  const { kg, profile, gentle } = useToday();
  const navigation = useNavigation();
  return (
    <Card glow="friendly">
      <Stack>
        <Text variant="eyebrow">{t('gauge.latest')}</Text>
        <Figure variant="hero" value={kg.toFixed(1)} unit="kg" />
      </Stack>
      {gentle ? (
        <Text color="secondary">{t(profile.gentleMode ? 'gauge.gentle' : 'lowWeight.reason')}</Text>
      ) : (
        <Button
          small
          kind="secondary"
          label={t('gauge.setTarget')}
          onPress={() => navigation.navigate('Goals')}
        />
      )}
    </Card>
  );
}
