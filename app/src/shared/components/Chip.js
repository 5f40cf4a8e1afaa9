import { radius, size, space, themedStyles, useTheme } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A pill to press. Given `selected`, true or false, it is a choice rather than an action. */
export function Chip({ label, icon: Icon, selected, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const ink = selected ? 'background' : 'text';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected, style]}
      {...props}
    >
      {Icon && <Icon size={15} color={colors[ink]} />}
      <Text variant="smallStrong" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </Touchable>
  );
}

const WrappingRow = (props) => <Row wrap {...props} />;

/** One choice among `options`, each `{ value, label }`. They wrap, unless laid out `as` a `ChipStrip`. */
export function ChipChoice({ as: Group = WrappingRow, label, options, value, onChange }) {
  return (
    <Group role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Group>
  );
}

const useStyles = themedStyles((colors) => ({
  chip: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.text, borderColor: colors.text },
}));
