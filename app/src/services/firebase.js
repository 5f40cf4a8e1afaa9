import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { persistence } from './authPersistence';
import { ports } from './ports';

let services;

function connect({ options, functionsUrl, prepareAuth }) {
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
