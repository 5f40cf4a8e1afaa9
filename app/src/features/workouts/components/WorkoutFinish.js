import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Card } from '@/shared/components/Card';
import { Ring } from '@/shared/components/Ring';
import { Stack } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { radius } from '@/shared/theme';
import { useToday } from '@/storage';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { MoveClip } from './MoveClip';

/** The end of a workout: a closing clip over her totals. */
export function WorkoutFinish({ minutes, estKcal }) {
  const { t } = useTranslation('workouts');
  const showsKcal = useToday((today) => !today.profile.hideNumbers && !today.gentle);
  const reduceMotion = useReducedMotion();
  const isShort = useIsShortScreen();
  const ending = minutes > 0 ? 'done' : 'skipped';
  return (
    <>
      <MoveClip
        moveId="sunReach"
        paused={reduceMotion}
        style={[styles.clip, isShort && styles.smallClip]}
      />
      <Card glow="accent" style={styles.summary}>
        {minutes > 0 && (
          <Ring size={isShort ? 88 : 168} progress={1} label={t('minutes', { minutes })}>
            <Figure
              variant={isShort ? 'title' : 'hero'}
              value={minutes}
              unit="min"
              maxFontSizeMultiplier={1}
            />
          </Ring>
        )}
        <Stack gap="xs">
          <Text variant={isShort ? 'title' : 'display'} role="heading" align="center">
            {t(`finish.${ending}Title`)}
          </Text>
          <Text color="secondary" align="center">
            {t(`finish.${ending}Body`)}
          </Text>
          {showsKcal && estKcal > 0 && minutes > 0 && (
            <Text variant="smallStrong" color="calories" align="center">
              {t('aboutKcal', { kcal: estKcal })}
            </Text>
          )}
        </Stack>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  clip: { width: '100%', borderRadius: radius.lg },
  smallClip: { width: '76%', alignSelf: 'center' },
  summary: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
});
