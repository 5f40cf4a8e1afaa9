import { useTheme, withAlpha } from '../theme';
import { Stack } from './Stack';

/** An icon on a tint of its own colour. */
export function IconTile({ icon: Icon, color = 'accent', size = 44 }) {
  const ink = useTheme().colors[color];
  const tile = {
    width: size,
    height: size,
    borderRadius: size * 0.3,
    backgroundColor: withAlpha(ink),
  };
  return (
    <Stack align="center" justify="center" style={tile}>
      <Icon size={size * 0.48} color={ink} />
    </Stack>
  );
}
