import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Stack } from '@/shared/components/Stack';
import { Figure } from '@/shared/components/Stat';
import { Text } from '@/shared/components/Text';
import { radius } from '@/shared/theme';
import { useToday } from '@/storage';
import { MoveClip } from './MoveClip';

/** The figure she has been following takes a last stretch, over what she has done. */
export function WorkoutFinish({ minutes, estKcal }) {
  const { t } = useTranslation('workouts');
  const showsKcal = useToday((today) => !today.profile.hideNumbers && !today.gentle);
  const keepsStill = useReducedMotion();
  const ending = minutes > 0 ? 'done' : 'skipped';
  return (
    <>
      <MoveClip moveId="sunReach" paused={keepsStill} style={styles.clip} />
      <Stack gap="md" justify="center" style={styles.words}>
        <Stack gap="xs">
          <Text variant="display" role="heading" align="center">
            {t(`finish.${ending}Title`)}
          </Text>
          <Text color="secondary" align="center">
            {t(`finish.${ending}Body`)}
          </Text>
        </Stack>
        {minutes > 0 && (
          <Stack accessible align="center">
            <Figure variant="hero" color="accent" value={minutes} unit="min" />
            {showsKcal && <Text color="secondary">{t('aboutKcal', { kcal: estKcal })}</Text>}
          </Stack>
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  clip: { width: '100%', borderRadius: radius.lg },
  words: { flexGrow: 1 },
});
