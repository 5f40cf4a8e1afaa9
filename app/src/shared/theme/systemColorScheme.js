import { Appearance } from 'react-native';

/** Gives pickers, the share sheet and the system bars her chosen scheme, or with none the phone's. */
export const setSystemColorScheme = (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified');
