import { StyleSheet } from 'react-native';
import { Stack } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space } from '@/shared/theme';

/** The large line that opens a screen, and a sentence under it. */
export function Heading({ title, body, variant = 'display', align, children }) {
  return (
    <Stack gap="xs" style={styles.heading}>
      <Text variant={variant} align={align} role="heading">
        {title}
      </Text>
      <Text color="secondary" align={align}>
        {body}
      </Text>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({ heading: { paddingBottom: space.gap } });
