import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/shared/components/IconButton';

/** Opens the camera for a `draft`, which is of the saved `meal` if one is given. */
export function CameraButton({ draft, meal }) {
  const { t } = useTranslation('meals');
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Camera}
      label={t((draft.photoId ?? draft.photoKey) ? 'camera.retake' : 'camera.add')}
      onPress={() => navigation.navigate('MealCamera', { draft, meal })}
    />
  );
}
