import { View } from 'react-native';
import { radius, themedStyles, useTheme } from '../theme';

/** `progress` runs from 0 to 1, and `label` is what a screen reader says. */
export function ProgressBar({ progress, label, color = 'accent' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      {progress > 0 && (
        <View style={[styles.done, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.track },
  done: { flex: 1, minWidth: 8, borderRadius: radius.round },
}));
