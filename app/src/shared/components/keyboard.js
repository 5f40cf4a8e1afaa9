import { useEffect, useEffectEvent, useRef } from 'react';
import { TextInput } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardEvents,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { space } from '../theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

const ROOM_FOR_ERROR = space.xl;

/** Shrinks to the room above the keyboard, so that a footer's button stays in view. */
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

export const useKeyboardIsUp = () => useKeyboardState(({ isVisible }) => isVisible);

function uncover(field, scroller) {
  const [box, view] = [field, scroller].map((node) => node.getBoundingClientRect());
  // A field taller than the room keeps its top in view.
  const distance = Math.min(box.bottom + ROOM_FOR_ERROR - view.bottom, box.top - view.top);
  if (distance > 0) scroller.scrollTo({ y: scroller.scrollTop + distance });
}

/**
 * A ref for a scroll view in `AboveKeyboard`, whose shrinking can cut off the field she is typing
 * in. Once the keyboard is up, and any `getReady()` is done, it scrolls that field back into view.
 */
export function useFieldInView(getReady) {
  const scroller = useRef(null);
  const follow = useEffectEvent(async () => {
    const field = TextInput.State.currentlyFocusedInput();
    const isInside = () => field && scroller.current?.contains(field);
    if (isInside()) await getReady?.();
    if (isInside()) uncover(field, scroller.current);
  });
  useEffect(() => {
    const watch = KeyboardEvents.addListener('keyboardDidShow', () => follow());
    return () => watch.remove();
  }, []);
  return scroller;
}
