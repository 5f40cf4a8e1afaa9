import { configuredSignIn } from '@demilune/functions/src/accounts/configuredSignIn.js';
import { HOST, PORTS } from '../addresses.js';

export const LOOPBACK_SETTINGS = {
  SMTP_URL: `smtp://${HOST}:${PORTS.smtp}`,
  SIGN_IN_KEY: 'a key that guards only the emulators',
  MAIL_FROM: 'Demilune <hello@demilune.test>',
  SMS_ADDRESS: '{number}@sms.demilune.test',
  PASSKEY_DOMAIN: 'localhost',
};

/** Production's sign-in port, pointed at the loopback mail server. */
export const loopbackSignIn = () => ({
  ...configuredSignIn(LOOPBACK_SETTINGS),
  secrets: [],
  // On the emulator every browser and every test is the same caller.
  hourlyLimitsByCaller: { codes: 10_000, guesses: 10_000, challenges: 10_000 },
  relyingParty: { id: 'localhost', origins: [`http://localhost:${PORTS.app}`] },
});
