import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '@/shared/theme';
import { usePhotoUri } from '@/storage';

/**
 * One of her photos, `{ photoId, photoKey }`, sized by `style`. With no `label` it is decoration.
 * A `whole` one is neither cropped nor downscaled, and a blurred copy fills the room around it.
 */
export function Photo({ photo, label, whole, style, onLoad }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uri = usePhotoUri(photo);
  const spoken = label ? { accessible: true, role: 'img', 'aria-label': label } : {};
  const layer = {
    source: { uri },
    recyclingKey: uri,
    accessibilityLabel: '',
    // A copy in the disk cache would outlive a photo that she deletes.
    cachePolicy: 'memory',
    style: StyleSheet.absoluteFill,
  };
  return (
    <View style={[styles.place, style]} {...spoken}>
      {!uri && <ImageIcon size={20} color={colors.faint} />}
      {uri && (
        <Image
          {...layer}
          {...(whole && { blurRadius: 32, style: [layer.style, styles.backdrop] })}
        />
      )}
      {uri && whole && (
        <Image {...layer} contentFit="contain" allowDownscaling={false} onLoad={onLoad} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  backdrop: { opacity: 0.4 },
}));
