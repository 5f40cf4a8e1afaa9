import { addEventListener, configure } from '@react-native-community/netinfo';

export function watchConnection(listener) {
  // By default the library pings a third party. Our own calls tell us what can be reached.
  configure({ reachabilityShouldRun: () => false });
  addEventListener(({ isConnected }) => listener(isConnected !== false));
}
