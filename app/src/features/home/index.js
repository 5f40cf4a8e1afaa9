export { homeCopy } from './copy';
export { HomeScreen } from './screens/HomeScreen';
