import { ports } from './ports';

let services;

function connect({ options, functionsUrl, prepareAuth }) {
  const { initializeApp } = require('firebase/app');
  const { initializeAuth } = require('firebase/auth');
  const { getFunctions } = require('firebase/functions');
  const { persistence } = require('./authPersistence');

  const app = initializeApp(options);
  const auth = initializeAuth(app, { persistence });
  prepareAuth?.(auth);
  return { auth, functions: getFunctions(app, functionsUrl) };
}

/** Gives `{ auth, functions }`. Firebase loads at first use, which keeps it off the path to Home. */
export async function loadFirebase() {
  services ??= connect(ports.firebase);
  await services.auth.authStateReady();
  return services;
}
