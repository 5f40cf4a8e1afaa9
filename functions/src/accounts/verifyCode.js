import { codeField } from '@demilune/core/accounts';
import { z } from 'zod';
import { addressedInput, redeemCode } from './codes.js';
import { refuseIfOff, withCallerLimit } from './guards.js';
import { accountOfRecipient } from './users.js';

export { SIGNED_OUT_RATE as rate } from './guards.js';
export const open = true;
export const maxBytes = 1024;
export const input = addressedInput({ code: codeField, attemptId: z.uuid().optional() });

export async function handle({ input: { channel, to, ...attempt }, caller }, ports) {
  refuseIfOff(channel, ports);
  return withCallerLimit('guesses', caller, ports, async () => {
    await redeemCode(to, attempt, ports);
    const uid = await accountOfRecipient({ channel, to }, ports);
    return { token: await ports.auth.createCustomToken(uid) };
  });
}
