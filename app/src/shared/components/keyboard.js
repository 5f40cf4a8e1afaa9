import { useState } from 'react';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../theme';

export { KeyboardProvider } from 'react-native-keyboard-controller';

export const ROOM_FOR_ERROR = space.xl;

/** Shrinks to the room above the keyboard. */
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;

/** A scroll view that keeps the focused field, and the `footer` under it, above the keyboard. */
export function ScrollViewWithFooter({ footer, ...props }) {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView bottomOffset={footerHeight + ROOM_FOR_ERROR} {...props} />
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer}
      </KeyboardStickyView>
    </>
  );
}
