import { Children } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '../theme';
import { Card } from './Card';
import { Chevron } from './Chevron';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A title and its `detail`, after an `icon` or any `leading` view and before a `value`.
 * With `onPress` it ends in a chevron, unless `trailing` takes that place. Children go under the detail.
 */
export function ListRow({
  icon,
  color,
  leading,
  title,
  detail,
  value,
  trailing,
  style,
  children,
  ...props
}) {
  const styles = useStyles();
  const Surface = props.onPress ? Touchable : View;
  return (
    <Surface style={[styles.row, style]} {...props}>
      {icon ? <IconTile icon={icon} color={color} size={40} /> : leading}
      <Stack fill>
        <Text variant="strong">{title}</Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
      {value ? (
        <Text color="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing ?? (props.onPress && <Chevron />)}
    </Surface>
  );
}

/** A card of rows with a line between each two. */
export function ListCard({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>
          {row}
        </View>
      ))}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
  card: { gap: 0, paddingVertical: space.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));
