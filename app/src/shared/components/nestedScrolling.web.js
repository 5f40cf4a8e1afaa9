// A browser scrolls inside a sheet with no help from the gesture library.
export { View as ScrollRoot, ScrollView } from 'react-native';
