// The app as it runs in development: the same code, on the emulators and the stand-ins.
import { connectAuthEmulator } from 'firebase/auth';
import { startApp } from '@/startup/startApp';
import { AUTH_URL, FUNCTIONS_URL, PROJECT_ID } from './addresses.js';
import { fakeBilling } from './fakeBilling/index.js';
import { fakeMediaStore } from './fakeMediaStore/app.js';
import { DevOverlay } from './panel/DevOverlay.js';
import { loopbackProvider } from './signIn/loopbackProvider.js';

startApp(
  {
    firebase: {
      options: { projectId: PROJECT_ID, apiKey: 'emulator' },
      functionsUrl: FUNCTIONS_URL,
      prepareAuth: (auth) => connectAuthEmulator(auth, AUTH_URL, { disableWarnings: true }),
    },
    media: fakeMediaStore,
    billing: fakeBilling,
    signInProviders: [loopbackProvider],
    crashReports: { report: (error) => console.error(error) },
  },
  { Overlay: DevOverlay },
);
