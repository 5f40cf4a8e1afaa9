import Flashlight from 'lucide-react-native/icons/flashlight';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Row } from '@/shared/components/Stack';
import { Touchable } from '@/shared/components/Touchable';
import { radius, size, space, themedStyles } from '@/shared/theme';

export function CameraControls({ camera, busy, onShoot, onPick }) {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  return (
    <Row justify="space-evenly">
      <IconButton
        icon={Images}
        label={t('library')}
        disabled={busy}
        onPress={onPick}
        style={styles.side}
      />
      <Touchable
        label={t('takePhoto')}
        disabled={busy || !camera.ready}
        onPress={onShoot}
        style={styles.shutter}
      >
        <View style={styles.release} />
      </Touchable>
      <IconButton
        icon={Flashlight}
        label={t('torch')}
        role="switch"
        aria-checked={camera.torch}
        color={camera.torch ? 'onAccent' : 'text'}
        disabled={!camera.ready}
        onPress={camera.toggleTorch}
        style={[styles.side, camera.torch && styles.lit]}
      />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  side: { width: size.button, height: size.button },
  lit: { backgroundColor: colors.accent, borderColor: colors.accent },
  shutter: {
    width: 78,
    height: 78,
    padding: space.xs,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.text,
  },
  release: { flex: 1, borderRadius: radius.round, backgroundColor: colors.accent },
}));
