import { Problem } from '@demilune/core/problems';
import { error as logError } from 'firebase-functions/logger';
import { codeMessage } from './codeMessage.js';
import { addressedInput, issueCode } from './codes.js';
import { countAgainstCaller, refuseIfOff } from './gates.js';

export { SIGNED_OUT_RATE as rate } from './gates.js';
export const open = true;
export const maxBytes = 1024;
export const input = addressedInput();

/** Never looks at the accounts, so neither its answer nor its speed can show who has one. */
export async function handle({ input: recipient, caller }, ports) {
  refuseIfOff(recipient.channel, ports);
  await countAgainstCaller('codes', caller, ports);

  const deliver = (code) =>
    ports.signIn.send(recipient, codeMessage(recipient.channel, code)).catch((error) => {
      // Only its codes are logged: the mail server's own words may quote her address.
      logError('A sign-in code was not sent.', { code: error.code, reply: error.responseCode });
      throw new Problem('codeNotSent');
    });
  return { resendInSeconds: await issueCode(recipient.to, deliver, ports) };
}
