import { useEffect, useEffectEvent, useRef } from 'react';
import { TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { ROOM_FOR_ERROR } from '../components/keyboard';

function scrollIntoView(field, scroller) {
  const [box, view] = [field, scroller].map((node) => node.getBoundingClientRect());
  // A field taller than the room keeps its top in view.
  const distance = Math.min(box.bottom + ROOM_FOR_ERROR - view.bottom, box.top - view.top);
  if (distance > 0) scroller.scrollTo({ y: scroller.scrollTop + distance });
}

/**
 * A ref for a sheet's scroll view. Once the keyboard is up and `beforeScroll()` is done, it scrolls
 * to the focused field. `KeyboardAwareScrollView` cannot: it measures the field as the keyboard
 * starts to rise, so in a sheet that rises too it would scroll the field out of the top.
 */
export function useScrollToFocusedField(beforeScroll) {
  const scroller = useRef(null);
  const onKeyboardShown = useEffectEvent(async () => {
    const field = TextInput.State.currentlyFocusedInput();
    const isInside = () => field && scroller.current?.contains(field);
    if (isInside()) await beforeScroll();
    if (isInside()) scrollIntoView(field, scroller.current);
  });
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => onKeyboardShown());
    return () => subscription.remove();
  }, []);
  return scroller;
}
