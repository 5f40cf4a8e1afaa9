import { StyleSheet } from 'react-native';
import { GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler';
import { space } from '../theme';

/** One line of chips that scrolls out past its parent's padding, inside a sheet too. */
export const ChipStrip = ({ style, ...props }) => (
  <GestureHandlerRootView style={[styles.strip, style]}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      {...props}
    />
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
