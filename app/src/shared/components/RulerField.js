import { readNumber } from '@demilune/core/input';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput } from 'react-native';
import { radius, space, textStyles, themedStyles, useTheme } from '../theme';
import { Card } from './Card';
import { Field, useFieldStyles } from './Field';
import { Ruler } from './Ruler';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/** A number that she can type or set on a ruler. `value` and `onChange` use the typed text. */
export function RulerField({ label, hint, error, value, onChange, onSubmitEditing, ...ruler }) {
  const { t } = useTranslation();
  const frame = useFieldStyles();
  const styles = useStyles();
  const { scheme } = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Field hint={hint} error={error}>
      <Card>
        <Row>
          <Stack fill>
            <Text variant="heading">{label}</Text>
          </Stack>
          <TextInput
            aria-label={label}
            aria-invalid={Boolean(error)}
            inputMode="decimal"
            selectTextOnFocus
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={1.5}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={onSubmitEditing}
            onFocus={() => setFocused(true)}
            onBlur={() => setFocused(false)}
            style={[frame.box, styles.figure, focused && frame.focused, error && frame.invalid]}
          />
          <Text color="secondary" style={styles.unit}>
            {ruler.range.unit}
          </Text>
        </Row>
        <Ruler
          label={t('profileFields.ruler', { label })}
          value={readNumber(value, ruler.range).value}
          onChange={(number) => onChange(String(number))}
          {...ruler}
        />
      </Card>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  figure: {
    ...textStyles.title,
    // A line height moves the text of an input off centre on iOS.
    lineHeight: undefined,
    width: 104,
    paddingHorizontal: space.xs,
    borderRadius: radius.sm,
    textAlign: 'center',
    color: colors.text,
  },
  unit: { minWidth: space.lg },
}));
