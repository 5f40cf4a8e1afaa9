import { CameraView } from 'expo-camera';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { radius, space, themedStyles, useTheme, withAlpha } from '@/shared/theme';

const CORNERS = [
  { top: 0, left: 0 },
  { top: 0, right: 0 },
  { bottom: 0, right: 0 },
  { bottom: 0, left: 0 },
].map((place, turns) => ({ ...place, transform: [{ rotate: `${turns * 90}deg` }] }));

/** The live picture, under a guide frame and a hint. Close-up is for print too small to focus on. */
export function Viewfinder({ camera, hint, busy }) {
  const { t } = useTranslation('camera');
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.finder}>
      {camera.running && <CameraView {...camera.view} style={StyleSheet.absoluteFill} />}
      <View style={styles.guide}>
        {CORNERS.map((corner, turns) => (
          <View key={turns} style={[styles.corner, corner]} />
        ))}
        {busy && <ActivityIndicator aria-hidden size="large" color={colors.onScrim} />}
        {camera.ready && (
          <IconButton
            plain
            icon={camera.zoomed ? ZoomOut : ZoomIn}
            label={t('closeUp')}
            role="switch"
            aria-checked={camera.zoomed}
            color="onScrim"
            onPress={camera.toggleZoom}
            style={styles.closeUp}
          />
        )}
      </View>
      <View style={styles.hint}>
        <Text
          variant="smallStrong"
          color="onScrim"
          align="center"
          maxFontSizeMultiplier={1.5}
          aria-live="polite"
        >
          {busy ? t('preparing') : hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  finder: {
    flexGrow: 1,
    gap: space.md,
    padding: space.lg,
    paddingBottom: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.scrim,
    overflow: 'hidden',
  },
  guide: {
    flexGrow: 1,
    minHeight: 100,
    justifyContent: 'center',
    borderRadius: radius.md,
    // Dims all that is outside the frame, so that its corners show against a white label.
    boxShadow: `0 0 0 400px ${withAlpha(colors.scrim, 0.45)}`,
  },
  closeUp: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    backgroundColor: withAlpha(colors.scrim, 0.6),
  },
  corner: {
    position: 'absolute',
    width: 40,
    height: 40,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radius.md,
    borderColor: colors.onScrim,
  },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    backgroundColor: withAlpha(colors.scrim, 0.72),
  },
}));
