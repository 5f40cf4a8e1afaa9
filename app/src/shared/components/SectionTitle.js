import { StyleSheet } from 'react-native';
import { size } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Small spaced capitals, with an `action` (`{ label, onPress }`) or any children at the far end. */
export function SectionTitle({ title, action, style, children }) {
  return (
    <Row spread style={style}>
      <Text variant="eyebrow" role="heading" aria-level={2}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" color="accent">
            {action.label}
          </Text>
        </Touchable>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  // A full-size target that does not make the line taller.
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    marginVertical: -14,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
