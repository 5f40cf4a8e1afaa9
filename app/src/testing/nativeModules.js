// No phone runs under Jest, so each native module is replaced, by its own mock where it has one.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-widgets', () => require('@/features/widgets/testing/widgetKit'));
NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: async () => {},
}));

// A test leaves no idle moments, so whatever is preloaded has to load on demand too.
globalThis.requestIdleCallback = globalThis.cancelIdleCallback = () => {};

// It takes Node's Buffer to mean that TextDecoder is Node's too, so it loads without, as on a phone.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  library.legacyHookDecode(Uint8Array.of(0));
  globalThis.Buffer = Buffer;
  return library;
});
