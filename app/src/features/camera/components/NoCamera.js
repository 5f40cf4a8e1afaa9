import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';

function remedyFor(camera) {
  if (!camera.denied) return { label: 'actions.retry', onPress: camera.restart };
  if (camera.canAskAgain) return { label: 'denied.allow', onPress: camera.ask };
  return { label: 'denied.settings', onPress: () => Linking.openSettings() };
}

/** Takes the viewfinder's place when the camera is refused or will not start. */
export function NoCamera({ camera, purpose, onPick }) {
  const { t } = useTranslation('camera');
  const remedy = remedyFor(camera);
  return (
    <EmptyState
      icon={CameraOff}
      title={t(camera.denied ? 'denied.title' : 'broken.title')}
      body={t(camera.denied ? `denied.${purpose}` : 'broken.body')}
    >
      <Button icon={Images} label={t('library')} onPress={onPick} />
      <Button kind="secondary" label={t(remedy.label)} onPress={remedy.onPress} />
    </EmptyState>
  );
}
