import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { Row, Stack } from '@/shared/components/Stack';
import { Touchable } from '@/shared/components/Touchable';
import { useIsNarrow } from '@/shared/hooks/useIsNarrow';
import { openSheet } from '@/shared/overlays';
import { size, space, useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { glowOf, ringStateOf } from '../ringState';
import { changedPlanName } from '../wording';
import { FastButton } from './FastButton';
import { FastingRing } from './FastingRing';
import { GentleCard } from './GentleCard';
import { LowDayButton } from './LowDayButton';
import { NextEating } from './NextEating';
import { LateWindowPrompt, MissedStartPrompt } from './RingPrompts';
import { TodaySheet } from './TodaySheet';

export function FastingCard() {
  const navigation = useNavigation();
  const narrow = useIsNarrow();
  const state = useToday(ringStateOf);

  if (state === 'off') return <GentleCard />;
  return (
    <Card glow={glowOf(state)}>
      <Row gap={narrow ? 'gap' : 'md'}>
        <Touchable onPress={() => navigation.navigate('Fasting')}>
          <FastingRing size={narrow ? 128 : 148} />
        </Touchable>
        <Stack fill gap="sm">
          <PlanBadge />
          <NextEating />
          <FastButton small />
        </Stack>
      </Row>
      <LowDayButton />
      <LateWindowPrompt />
      <MissedStartPrompt />
    </Card>
  );
}

/** Today's plan. On a timed one it opens the ways to change the day. */
function PlanBadge() {
  const { t } = useTranslation('fasting');
  const { colors } = useTheme();
  const plan = useToday((today) => today.plan);
  const label = useToday(changedPlanName) ?? t('plan.usual', { plan });
  if (plan === '5:2') return <Badge label={label} style={styles.alone} />;
  return (
    <Touchable
      label={t('day.open', { plan: label })}
      onPress={() => openSheet(TodaySheet)}
      style={styles.opener}
    >
      <Badge label={label} style={styles.beside} />
      <Pencil size={14} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  alone: { alignSelf: 'flex-start' },
  beside: { flexShrink: 1 },
  // A full-size target that does not make the line taller.
  opener: {
    minHeight: size.touch,
    marginVertical: -space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
