import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { googleProvider } from './src/services/auth/googleProvider';
import { noBilling } from './src/services/billing/noBilling';
import { bugsnagReports } from './src/services/crashReports';
import { functionsMediaStore } from './src/services/media';
import { startApp } from './src/startApp';

const { firebase, googleClientIds, bugsnag } = Constants.expoConfig.extra;

startApp({
  firebase,
  media: functionsMediaStore,
  billing: noBilling,
  signInProvider: googleProvider({ clientId: googleClientIds[Platform.OS] }),
  crashReports: bugsnagReports(bugsnag),
});
