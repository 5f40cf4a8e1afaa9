import { pausePlayback, previousStep, resumePlayback, skipStep } from '@demilune/core/workouts';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { size } from '@/shared/theme';
import { updateWorkout } from '../currentWorkout';

export function PlayerControls({ paused }) {
  const { t } = useTranslation('workouts');
  return (
    <Row gap="gap">
      <IconButton
        icon={SkipBack}
        label={t('player.previous')}
        onPress={() => updateWorkout(previousStep)}
        style={styles.round}
      />
      <Button
        icon={paused ? Play : Pause}
        label={t(paused ? 'player.resume' : 'player.pause')}
        onPress={() => updateWorkout(paused ? resumePlayback : pausePlayback)}
        style={styles.wide}
      />
      <IconButton
        icon={SkipForward}
        label={t('player.skip')}
        onPress={() => updateWorkout(skipStep)}
        style={styles.round}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  round: { width: size.button, height: size.button },
  wide: { flex: 1 },
});
