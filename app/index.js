import Constants from 'expo-constants';
import { signInProviders } from '@/services/auth/signInProviders';
import { noBilling } from '@/services/billing/noBilling';
import { bugsnagReports } from '@/services/crashReports';
import { functionsMediaStore } from '@/services/media';
import { startApp } from '@/startup/startApp';

const { firebase, googleClientIds, bugsnag } = Constants.expoConfig.extra;

startApp({
  firebase,
  media: functionsMediaStore,
  billing: noBilling,
  signInProviders: signInProviders(googleClientIds),
  crashReports: bugsnagReports(bugsnag),
});
