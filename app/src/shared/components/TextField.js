import { Input, InputField } from '@gluestack-ui/themed/build/components/Input';
import { useState } from 'react';
import { fonts, space, themedStyles, useTheme } from '../theme';
import { Field, useFieldStyles } from './Field';
import { Text } from './Text';

// A phone reads `submitBehavior`, and react-native-web only the older `blurOnSubmit`.
const GROWING = { multiline: true, submitBehavior: 'blurAndSubmit', blurOnSubmit: true };

/**
 * A labelled text input; other props go to the input. `numeric` brings the decimal keypad,
 * `unit` follows the text, and `labelHidden` leaves the label to screen readers. One that `grows`
 * is a single line, submitted by Return, that wraps to show all of a long text.
 */
export const TextField = ({ label, labelHidden, hint, error, style, ...box }) => (
  <Field label={labelHidden ? undefined : label} hint={hint} error={error} style={style}>
    <InputBox label={label} invalid={Boolean(error)} {...box} />
  </Field>
);

function InputBox({
  label,
  invalid,
  icon: Icon,
  unit,
  trailing,
  numeric,
  grows,
  onFocus,
  onBlur,
  ...input
}) {
  const frame = useFieldStyles();
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Input
      isInvalid={invalid}
      style={[frame.box, focused && frame.focused, invalid && frame.invalid]}
    >
      {Icon && <Icon size={19} color={colors.secondary} />}
      <InputField
        aria-label={label}
        inputMode={numeric ? 'decimal' : undefined}
        selectTextOnFocus={numeric}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.secondary}
        onFocus={() => {
          setFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        style={[styles.input, input.multiline && styles.multiline, grows && styles.growing]}
        {...(grows && GROWING)}
        {...input}
      />
      {unit ? <Text color="secondary">{unit}</Text> : null}
      {trailing}
    </Input>
  );
}

const useStyles = themedStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A phone's multiline input grows by itself, and a browser's by `fieldSizing`.
  growing: {
    maxHeight: 160,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 22,
    fieldSizing: 'content',
  },
  multiline: { minHeight: 132, paddingVertical: space.gap, textAlignVertical: 'top' },
}));
