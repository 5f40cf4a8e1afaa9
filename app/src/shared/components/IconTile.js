import { useTheme, wash } from '../theme';
import { Stack } from './Stack';

/** An icon on a wash of its own colour. */
export function IconTile({ icon: Icon, color = 'accent', size = 44 }) {
  const ink = useTheme().colors[color];
  const tile = { width: size, height: size, borderRadius: size * 0.3, backgroundColor: wash(ink) };
  return (
    <Stack align="center" justify="center" style={tile}>
      <Icon size={size * 0.48} color={ink} />
    </Stack>
  );
}
