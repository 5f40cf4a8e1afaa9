import { Problem } from '@demilune/core/problems';
import { error as logError } from 'firebase-functions/logger';
import { codeMessage } from './codeMessage.js';
import { addressedInput, issueCode } from './codes.js';
import { refuseIfOff, withCallerLimit } from './guards.js';

export { SIGNED_OUT_RATE as rate } from './guards.js';
export const open = true;
export const maxBytes = 1024;
export const input = addressedInput();

/** Whether the mail server said that there is no such mailbox. Any other failure is on our side. */
const isUnknownMailbox = ({ command, responseCode, response }) =>
  command === 'RCPT TO' &&
  [501, 550, 551, 553].includes(responseCode) &&
  !/5\.7\.|relay/i.test(response);

function explainFailure(error) {
  // Only its codes are logged: the mail server's own words may quote her address.
  const { code, command, responseCode } = error;
  logError('A sign-in code was not sent.', { code, command, responseCode });
  throw new Problem(isUnknownMailbox(error) ? 'codeNotSent' : 'mailOutage');
}

/** Never looks at the accounts, so neither its answer nor its speed can show who has one. */
export async function handle({ input: recipient, caller }, ports) {
  refuseIfOff(recipient.channel, ports);
  const deliver = (code) =>
    ports.signIn.send(recipient, codeMessage(recipient.channel, code)).catch(explainFailure);
  return withCallerLimit('codes', caller, ports, async () => ({
    resendInSeconds: await issueCode(recipient.to, deliver, ports),
  }));
}
