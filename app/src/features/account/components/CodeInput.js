import { CODE_RULES, digitsOfCode } from '@demilune/core/accounts';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field, useFieldStyles } from '@/shared/components/Field';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { space, useTheme } from '@/shared/theme';

const PLACES = Array.from({ length: CODE_RULES.digits }, (_, place) => place);

/** One real input laid over a box for each digit, so that paste and autofill work as in any field. */
export function CodeInput({ label, hint, error, value, onChange }) {
  const frame = useFieldStyles();
  const { scheme } = useTheme();
  return (
    <Field hint={hint} error={error}>
      <View style={styles.boxes}>
        <Row aria-hidden>
          {PLACES.map((place) => (
            <View
              key={place}
              style={[frame.box, styles.box, place === value.length && frame.focused]}
            >
              <Text variant="title">{value[place]}</Text>
            </View>
          ))}
        </Row>
        <TextInput
          autoFocus
          aria-label={label}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={scheme}
          value={value}
          onChangeText={(typed) => onChange(digitsOfCode(typed))}
          style={styles.input}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  boxes: { marginBottom: space.xs },
  box: { flex: 1, height: 64, justifyContent: 'center', paddingHorizontal: 0 },
  input: {
    position: 'absolute',
    inset: 0,
    // iOS sends no touches to a view that is any fainter.
    opacity: 0.02,
    color: 'transparent',
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
