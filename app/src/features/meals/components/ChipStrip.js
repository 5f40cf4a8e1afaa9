import { StyleSheet } from 'react-native';
import { GestureHandlerRootView, ScrollView } from 'react-native-gesture-handler';
import { space } from '../../../shared/theme';

/** One line of chips that scrolls out to the screen's edges, inside a sheet too. */
export const ChipStrip = ({ children }) => (
  <GestureHandlerRootView style={styles.strip}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
