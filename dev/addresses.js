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

export const STAND_INS_URL = `http://${HOST}:${PORTS.standIns}`;
export const FUNCTIONS_URL = `http://${HOST}:${PORTS.functions}/${PROJECT_ID}/us-central1`;
export const AUTH_URL = `http://${HOST}:${PORTS.auth}`;
