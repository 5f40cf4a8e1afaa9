import { View } from 'react-native';
import { radius, themedStyles } from '../theme';
import { ListRow } from './ListRow';

/** A setting that is on or off. The whole row is the switch, which makes it easy to hit. */
export function SwitchRow({ value, onChange, ...row }) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={toggle}
      {...row}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 50, padding: 4, borderRadius: radius.round, backgroundColor: colors.track },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onAccent },
}));
