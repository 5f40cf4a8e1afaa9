import { useState } from 'react';
import { View } from 'react-native';
import { fonts, useTheme } from '../theme';
import { useFieldStyles } from './Field';

const BARE = { flex: 1, minWidth: 0, minHeight: 50, padding: 0, border: 0, background: 'none' };

export function MomentInput({ mode, label, value, onChange }) {
  const frame = useFieldStyles();
  const { colors, scheme } = useTheme();
  // A half-typed date is held here, so that the form only ever sees whole ones.
  const [halfTyped, setHalfTyped] = useState(null);

  function type({ target }) {
    setHalfTyped(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  }

  return (
    <View style={frame.box}>
      <input
        required
        type={mode}
        {...(mode === 'date' && { min: '1900-01-01', max: '9999-12-31' })}
        aria-label={label}
        value={halfTyped ?? value}
        onChange={type}
        onBlur={() => setHalfTyped(null)}
        style={{ ...BARE, font: `16px ${fonts.medium}`, color: colors.text, colorScheme: scheme }}
      />
    </View>
  );
}
