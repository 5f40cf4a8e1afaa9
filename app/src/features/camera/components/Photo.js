import { Image } from 'expo-image';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { themedStyles, useTheme } from '../../../shared/theme';
import { usePhotoUri } from '../../../storage';

/** One of her photos, `{ photoId, photoKey }`, sized by `style`. With no `label` it is decoration. */
export function Photo({ photo, label, fit = 'cover', fullSize, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const uri = usePhotoUri(photo);
  const spoken = label ? { accessible: true, role: 'img', 'aria-label': label } : {};
  return (
    <View style={[styles.place, style]} {...spoken}>
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel=""
          contentFit={fit}
          allowDownscaling={!fullSize}
          // A copy in the disk cache would outlive a photo that she deletes.
          cachePolicy="memory"
          recyclingKey={uri}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <ImageIcon size={20} color={colors.faint} />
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
}));
