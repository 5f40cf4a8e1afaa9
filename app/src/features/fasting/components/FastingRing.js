import { clockOf, HOUR, MINUTE } from '@demilune/core/dates';
import Leaf from 'lucide-react-native/icons/leaf';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import { Ring } from '@/shared/components/Ring';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { formatCountdown, formatDuration } from '@/shared/copy';
import { useNow } from '@/shared/hooks/useNow';
import { useTheme } from '@/shared/theme';
import { useToday } from '@/storage';
import { RING_COLORS, ringStateOf } from '../ringState';

const ICONS = { low_day: Leaf, normal_day: Sun, day_off: Sun, fast_ended: Sun };

function faceOf(state, { startedAt, endsAt, targetHours }, { now, large, t }) {
  if (state === 'goal_reached') {
    const figure = formatDuration(targetHours * HOUR);
    return { progress: 1, figure, caption: t('ring.goal_reached'), spoken: figure };
  }
  if (state === 'fast_ended')
    return { progress: 1, caption: t('ring.fast_ended'), spoken: t('ring.fast_ended') };
  const timed = {
    progress: (now - startedAt) / (endsAt - startedAt),
    spoken: t('ring.timeLeft', { duration: formatDuration(Math.max(0, endsAt - now)) }),
  };
  if (state === 'low_day' && large) return { ...timed, caption: timed.spoken };
  if (state in ICONS) return { ...timed, caption: t(`ring.${state}`) };

  const figure = formatCountdown(endsAt - now);
  if (state !== 'fasting')
    return { ...timed, figure, caption: t('ring.until', { clock: clockOf(endsAt) }) };
  const duration = formatDuration(now - startedAt);
  return { ...timed, figure, caption: t(large ? 'ring.soFar' : 'ring.left', { duration }) };
}

/** Her fasting state as a ring. It holds the tick, so that nothing around it redraws each second. */
export function FastingRing({ size, large }) {
  const { t } = useTranslation('fasting');
  const { colors } = useTheme();
  const fasting = useToday((today) => today.fasting);
  const state = useToday(ringStateOf);
  const Icon = ICONS[state];
  // A state can begin between two ticks.
  const now = Math.max(useNow(Icon || !fasting.endsAt ? MINUTE : 1000), fasting.startedAt);
  const { progress, figure, caption, spoken } = faceOf(state, fasting, { now, large, t });
  const color = RING_COLORS[state];
  const name = t(`states.${state}`);
  const fitted = {
    align: 'center',
    maxFontSizeMultiplier: large ? 1.3 : 1,
    style: { maxWidth: size * 0.68 },
  };
  return (
    <Ring
      size={size}
      thickness={large ? 16 : size / 13}
      progress={progress}
      color={color === 'accent' ? undefined : color}
      knob={progress < 1}
      label={`${name}, ${spoken}`}
    >
      <Stack align="center" gap={large ? 'xs' : undefined}>
        <Text variant="eyebrow" color={color} {...fitted}>
          {name}
        </Text>
        {Icon ? (
          <Icon size={size / 4.2} strokeWidth={1.6} color={colors.text} />
        ) : (
          <Text
            variant={large ? 'hero' : 'title'}
            maxFontSizeMultiplier={1}
            style={!large && { fontSize: Math.round(size * 0.15) }}
          >
            {figure}
          </Text>
        )}
        <Text variant="small" color="secondary" {...fitted}>
          {caption}
        </Text>
      </Stack>
    </Ring>
  );
}
