import { StyleSheet, View } from 'react-native';
import { space, styleForEach } from '../theme';

/** A column. `gap` names a step of the spacing scale, and `fill` takes the room that is left. */
export function Stack({ gap, align, justify, fill, style, ...props }) {
  const placing = [align && { alignItems: align }, justify && { justifyContent: justify }];
  return <View style={[gaps[gap], fill && styles.fill, style, placing]} {...props} />;
}

/** A row, centred on its cross axis. `spread` pushes its children to the two ends. */
export const Row = ({ gap = 'sm', spread, wrap, style, ...props }) => (
  <Stack
    gap={gap}
    style={[styles.row, spread && styles.spread, wrap && styles.wrap, style]}
    {...props}
  />
);

const gaps = StyleSheet.create(styleForEach(space, 'gap'));

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
