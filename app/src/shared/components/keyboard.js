import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Shrinks to the room above the keyboard, so that a field and its button both stay in view. */
export const AboveKeyboard = (props) => <KeyboardAvoidingView behavior="padding" {...props} />;
