import { Image, StyleSheet, View } from 'react-native';
import { CLIPS } from '../clips';

// The clips' own backdrop, which is the same in both themes.
const DUSK = '#43376E';

/** A move's picture at 4:3, since a crop would cut off hands and feet. Children go over it. */
export function MoveStill({ moveId, mirrored, style, children }) {
  return (
    <View aria-hidden style={[styles.frame, mirrored && styles.mirrored, style]}>
      <Image source={CLIPS[moveId].poster} style={styles.picture} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 4 / 3, overflow: 'hidden', backgroundColor: DUSK },
  mirrored: { transform: [{ scaleX: -1 }] },
  picture: { position: 'absolute', width: '100%', height: '100%' },
});
