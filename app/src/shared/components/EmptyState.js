import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text } from './Text';

/** Fills a place that has nothing to show. Its children are the buttons for what to do next. */
export function EmptyState({ icon, color, title, body, children }) {
  return (
    <Stack gap="md" align="center" justify="center" style={styles.container}>
      <IconTile icon={icon} color={color} size={64} />
      <Stack gap="xs">
        <Text variant="title" align="center" role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="secondary" align="center">
          {body}
        </Text>
      </Stack>
      {children && (
        <Stack gap="sm" style={styles.actions}>
          {children}
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingVertical: space.xl, paddingHorizontal: space.md },
  actions: { alignSelf: 'stretch', marginTop: space.sm },
});
