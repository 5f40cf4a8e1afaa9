import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed/build/components/Progress';
import { radius, themedStyles, useTheme } from '../theme';

/** `progress` runs from 0 to 1, and `label` is what a screen reader says. */
export function ProgressBar({ progress, label, color = 'accent' }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Progress
      aria-label={label}
      value={progress * 100}
      // gluestack would make it the first tab stop, and give it an attribute that ARIA forbids.
      tabIndex={-1}
      aria-orientation={undefined}
      style={styles.track}
    >
      {progress > 0 && (
        <ProgressFilledTrack style={[styles.done, { backgroundColor: colors[color] }]} />
      )}
    </Progress>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.track },
  done: { minWidth: 8, borderRadius: radius.round },
}));
