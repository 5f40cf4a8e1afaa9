import { radius, size, themedStyles, useTheme } from '../theme';
import { Touchable } from './Touchable';

/** A round button. `label` is what a screen reader says; `plain` drops the disc behind the icon. */
export function IconButton({ icon: Icon, label, plain, color, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={label} style={[styles.target, !plain && styles.disc, style]} {...props}>
      <Icon size={20} color={colors[color ?? (plain ? 'secondary' : 'text')]} />
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disc: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
