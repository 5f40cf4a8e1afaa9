import { Pressable } from '@gluestack-ui/themed/build/components/Pressable';
import { useId, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tapFeedback } from '@/services/haptics';
import { showProblem } from '../overlays/toasts';
import { isAccidentalTap } from './doubleTap';

/**
 * The base of everything she can press. It ignores the second half of a double tap, and any press
 * while a promise from `onPress` is pending, unless it is `repeatable`, as a stepper is.
 * If `onPress` fails, she is told why.
 */
export function Touchable({
  onPress,
  label,
  role = 'button',
  disabled,
  repeatable,
  style,
  ...props
}) {
  const id = useId();
  const [pressed, setPressed] = useState(false);
  const pending = useRef(false);

  async function press(event) {
    if (event && isAccidentalTap(event, id, repeatable)) return;
    if (pending.current && !repeatable) return;
    pending.current = true;
    tapFeedback();
    try {
      await onPress();
    } catch (error) {
      showProblem(error);
    }
    pending.current = false;
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      // No style here follows gluestack's states, and keeping them draws each control twice.
      states={null}
      onPress={press}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
