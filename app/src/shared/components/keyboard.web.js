// A browser makes room for its own keyboard.
export { Fragment as KeyboardProvider } from 'react';
export { View as AboveKeyboard } from 'react-native';

export const useKeyboardIsUp = () => false;

export const useFieldInView = () => null;
