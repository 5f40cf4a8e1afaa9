import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space, useTheme } from '@/shared/theme';
import { VERDICT_LOOKS } from '../looks';
import { verdictOf } from '../scans';

export function VerdictCard({ judged, children }) {
  const { t } = useTranslation('labels');
  const verdict = verdictOf(judged);
  const look = VERDICT_LOOKS[verdict];
  return (
    <Card>
      <Halo color={look.color} />
      <Stack gap="sm" align="center" style={styles.verdict}>
        <IconTile {...look} size={56} />
        <Text variant="title" role="heading" aria-level={2} align="center" style={styles.title}>
          {t(`verdicts.${verdict}`)}
        </Text>
        {judged.reading !== 'complete' && <Badge label={t(`readings.${judged.reading}`)} />}
        <Text color="secondary" align="center">
          {judged.summary}
        </Text>
      </Stack>
      {children}
    </Card>
  );
}

function Halo({ color }) {
  const light = useTheme().colors[color];
  const id = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height={170}>
        <Defs>
          <RadialGradient id={id} cx="50%" cy="0%" fx="50%" fy="0%" r="70%">
            <Stop offset={0} stopColor={light} stopOpacity={0.2} />
            <Stop offset={1} stopColor={light} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  verdict: { padding: space.xs },
  title: { marginTop: space.xs },
});
