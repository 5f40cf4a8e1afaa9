import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { googleProvider } from '@/services/auth/googleProvider';
import { noBilling } from '@/services/billing/noBilling';
import { bugsnagReports } from '@/services/crashReports';
import { functionsMediaStore } from '@/services/media';
import { startApp } from '@/startup/startApp';

const { firebase, googleClientIds, bugsnag } = Constants.expoConfig.extra;

startApp({
  firebase,
  media: functionsMediaStore,
  billing: noBilling,
  signInProvider: googleProvider({ clientId: googleClientIds[Platform.OS] }),
  crashReports: bugsnagReports(bugsnag),
});
