export const PROJECT_ID = 'demo-demilune';
export const HOST = '127.0.0.1';

// The three emulators' ports are also in firebase.dev.json, which the Firebase CLI reads.
export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  standIns: 9400,
  smtp: 2525,
};

/** This computer's address on a phone's network, if given. Expo hands the setting to the app too. */
export const SHARED_HOST = process.env.EXPO_PUBLIC_DEV_HOST;

const urlOf = (port) => `http://${SHARED_HOST || HOST}:${port}`;

export const STAND_INS_URL = urlOf(PORTS.standIns);
export const FUNCTIONS_URL = `${urlOf(PORTS.functions)}/${PROJECT_ID}/us-central1`;
export const AUTH_URL = urlOf(PORTS.auth);
