import { View } from 'react-native';
import { space } from '../theme';

/** A column. `gap` names a step of the spacing scale, and `fill` takes the room that is left. */
export function Stack({ gap, align, justify, fill, style, ...props }) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && { flex: 1 }, style]} {...props} />;
}

/** A row, centred on its cross axis. `spread` pushes its children to the two ends. */
export function Row({ gap = 'sm', align = 'center', spread, wrap, style, ...props }) {
  return (
    <Stack
      gap={gap}
      align={align}
      justify={spread ? 'space-between' : undefined}
      style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]}
      {...props}
    />
  );
}
