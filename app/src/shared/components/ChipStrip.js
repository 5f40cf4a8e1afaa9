import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { ScrollRoot, ScrollView } from './nestedScrolling';

/** One line of chips that scrolls out past its parent's padding, inside a sheet too. */
export const ChipStrip = ({ style, ...props }) => (
  <ScrollRoot style={[styles.strip, style]}>
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      {...props}
    />
  </ScrollRoot>
);

const styles = StyleSheet.create({
  strip: { marginHorizontal: -space.md },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
