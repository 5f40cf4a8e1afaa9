import { View } from 'react-native';
import { formatLongDate } from '../copy';
import { radius, size, themedStyles, useTheme, withAlpha } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  filled: (ink) => ({ backgroundColor: ink }),
  washed: (ink) => ({ backgroundColor: withAlpha(ink, 0.22) }),
  dashed: (ink) => ({ borderWidth: 1, borderStyle: 'dashed', borderColor: ink }),
};

/**
 * One date of a calendar or strip. `mark` is `{ look: filled | washed | dashed, color, spoken }`,
 * and with `hasNote` gets a small dot at its corner. Given `selected`, it is one choice of several.
 */
export function DayDot({ date, mark, isToday, muted, selected, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const Cell = onPress ? Touchable : View;
  const behaviour = onPress ? { onPress: () => onPress(date) } : { role: 'img', accessible: true };
  const plainInk = muted ? 'secondary' : 'text';
  return (
    <Cell
      aria-label={[formatLongDate(date), mark?.spoken].filter(Boolean).join(', ')}
      style={styles.cell}
      {...behaviour}
      {...(selected !== undefined && { role: 'radio', 'aria-checked': selected })}
    >
      {selected && <View style={styles.selection} />}
      <View style={[styles.dot, mark?.look && LOOKS[mark.look](colors[mark.color])]}>
        <Text
          variant={muted ? 'small' : 'smallStrong'}
          color={mark?.look === 'filled' ? 'onAccent' : plainInk}
          maxFontSizeMultiplier={1.4}
        >
          {Number(date.slice(-2))}
        </Text>
        {mark?.hasNote && <View style={styles.note} />}
      </View>
      {isToday && <View style={styles.today} />}
    </Cell>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: { flex: 1, height: size.touch + 2, alignItems: 'center', justifyContent: 'center' },
  dot: { width: 34, height: 34, alignItems: 'center', justifyContent: 'center', borderRadius: 17 },
  selection: {
    position: 'absolute',
    width: 42,
    height: 42,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.text,
  },
  note: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 11,
    height: 11,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  today: {
    position: 'absolute',
    bottom: 0,
    width: 4,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
}));
