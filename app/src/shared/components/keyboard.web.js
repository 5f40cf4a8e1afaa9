// A browser makes room for its own keyboard.
import { ScrollView } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard } from 'react-native';

export const ScrollViewWithFooter = ({ footer, ...props }) => (
  <>
    <ScrollView {...props} />
    {footer}
  </>
);
