import Wrench from 'lucide-react-native/icons/wrench';
import { View } from 'react-native';
import { signInWithToken } from '@/features/account';
import { Touchable } from '@/shared/components/Touchable';
import { openSheet } from '@/shared/overlays';
import { radius, size, themedStyles, useTheme } from '@/shared/theme';
import { DevPanel } from './DevPanel.js';
import { StandInBanner } from './StandInBanner.js';

// How browser tests sign in as a member whom they have just made.
Object.assign(globalThis, { signInWithToken });

const openPanel = () => openSheet(DevPanel);

/** A slim tab in the screen's margin that opens the dev panel. */
export function DevOverlay() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View testID="dev-overlay" style={styles.overlay}>
      <StandInBanner />
      <Touchable label="Dev panel" onPress={openPanel} style={styles.tab}>
        <Wrench size={11} color={colors.onAccent} />
      </Touchable>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  tab: {
    position: 'absolute',
    top: '45%',
    width: 15,
    height: size.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopRightRadius: radius.xs,
    borderBottomRightRadius: radius.xs,
    backgroundColor: colors.caution,
  },
}));
