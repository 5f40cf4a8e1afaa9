import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { radius, size, space, themedStyles, useTheme } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = { primary: 'onAccent', secondary: 'text', quiet: 'accent' };
// A save on the phone is over sooner than this, and should not flash a spinner.
const SPINNER_AFTER_MS = 250;

/** `kind` is primary, secondary or quiet. It spins by itself while a slow `onPress` is pending. */
export function Button({ label, icon: Icon, kind = 'primary', small, onPress, style, ...props }) {
  const styles = useStyles();
  const ink = useTheme().colors[INK[kind]];
  const [waiting, setWaiting] = useState(false);

  async function press() {
    const timer = setTimeout(() => setWaiting(true), SPINNER_AFTER_MS);
    try {
      await onPress();
    } finally {
      clearTimeout(timer);
      setWaiting(false);
    }
  }

  return (
    <Touchable
      onPress={press}
      style={[styles.button, styles[kind], small && styles.small, style]}
      {...props}
    >
      {waiting ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        Icon && <Icon size={small ? 18 : 20} color={ink} />
      )}
      <Text variant={small ? 'strong' : 'heading'} color={INK[kind]} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  small: { minHeight: size.touch, borderRadius: radius.md, paddingHorizontal: space.gap },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.track },
}));
