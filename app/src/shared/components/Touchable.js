import { Pressable } from '@gluestack-ui/themed/build/components/Pressable';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { tapFeedback } from '@/services/haptics';
import { showProblem } from '../overlays/toasts';

/**
 * The base of everything she can press. While a promise from `onPress` is pending, further presses
 * are ignored, so a double tap saves once; if it fails, she is told why.
 */
export function Touchable({ onPress, label, role = 'button', disabled, style, ...props }) {
  const [held, setHeld] = useState(false);
  const pending = useRef(false);

  async function press() {
    if (pending.current) return;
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
      onPressIn={() => setHeld(true)}
      onPressOut={() => setHeld(false)}
      style={[style, held && styles.held, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ held: { opacity: 0.7 }, disabled: { opacity: 0.45 } });
