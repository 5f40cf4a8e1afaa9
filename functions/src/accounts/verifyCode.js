import { codeField } from '@demilune/core/accounts';
import { addressedInput, redeemCode } from './codes.js';
import { countAgainstCaller, refuseIfOff } from './gates.js';
import { accountOfRecipient } from './users.js';

export { SIGNED_OUT_RATE as rate } from './gates.js';
export const open = true;
export const maxBytes = 1024;
export const input = addressedInput({ code: codeField });

export async function handle({ input: { channel, to, code }, caller }, ports) {
  refuseIfOff(channel, ports);
  await countAgainstCaller('guesses', caller, ports);
  await redeemCode(to, code, ports);
  const uid = await accountOfRecipient({ channel, to }, ports);
  return { token: await ports.auth.createCustomToken(uid) };
}
