export { GestureHandlerRootView as ScrollRoot, ScrollView } from 'react-native-gesture-handler';
