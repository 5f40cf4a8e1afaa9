import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { ListCard } from '@/shared/components/ListRow';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Ring } from '@/shared/components/Ring';
import { Row, Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { radius } from '@/shared/theme';
import { formatSeconds } from '../formatSeconds';
import { useIsShortScreen } from '../hooks/useIsShortScreen';
import { MoveClip } from './MoveClip';
import { StepRow } from './StepRow';

/** A screen reader announces each move only while the voice is `muted`, or both would speak at once. */
export function CurrentStep({ view, steps, muted }) {
  const { t } = useTranslation('workouts');
  const { step, next, index, secondsLeft, paused } = view;
  const isShort = useIsShortScreen();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <>
      <Stack gap="xs">
        <ProgressBar progress={view.progress} label={t('player.progress')} />
        <Row spread>
          <Text variant="eyebrow">{t('player.place', { step: index + 1, steps })}</Text>
          <Text variant="eyebrow">
            {paused
              ? t('player.paused')
              : t('player.left', { clock: formatSeconds(view.totalSecondsLeft) })}
          </Text>
        </Row>
      </Stack>
      <MoveClip
        key={step.moveId}
        moveId={step.moveId}
        mirrored={step.mirrored}
        paused={paused}
        style={{ width: isShort ? '80%' : '100%', alignSelf: 'center', borderRadius: radius.lg }}
      />
      <Stack gap="sm" justify="center" style={{ flexGrow: 1 }}>
        <Row gap="md">
          <Ring
            size={isShort ? 100 : 144}
            progress={1 - view.stepProgress}
            label={t('player.secondsLeft', { seconds: secondsLeft })}
          >
            <Text variant={isShort ? 'display' : 'hero'} maxFontSizeMultiplier={1}>
              {formatSeconds(secondsLeft)}
            </Text>
          </Ring>
          <Stack fill>
            <Text
              variant={isShort ? 'title' : 'display'}
              role="heading"
              aria-live={muted ? 'polite' : 'off'}
            >
              {step.name}
            </Text>
          </Stack>
        </Row>
        <Text variant={isShort ? 'body' : 'heading'} color="secondary">
          {step.cue}
        </Text>
      </Stack>
      {next && (
        <ListCard>
          <StepRow step={next} detail={t('player.next')} />
        </ListCard>
      )}
    </>
  );
}
