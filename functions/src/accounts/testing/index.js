import { randomInt, randomUUID } from 'node:crypto';
import { digitsOfCode } from '@demilune/core/accounts';
import { STAND_INS_URL } from '../../../../dev/addresses.js';
import { LOOPBACK_SETTINGS } from '../../../../dev/signIn/loopbackSignIn.js';
import { perform } from '../../platform/callable.js';
import { testPorts } from '../../testing/index.js';
import { configuredSignIn } from '../configuredSignIn.js';

export const anAddress = () => `${randomUUID()}@example.com`;
export const aNumber = () => `+4477${randomInt(10_000_000, 100_000_000)}`;

export const uidOf = ({ token }) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid;

export async function mailTo(address) {
  const inbox = await (await fetch(`${STAND_INS_URL}/sign-in/inbox`)).json();
  return inbox.filter(({ to }) => to === address);
}

export const codeMailedTo = async (address) => digitsOfCode((await mailTo(address))[0].text);

/**
 * One caller with production's limits and a clock of her own. Her mail is kept in `sent`, unless
 * `settings` are given: then it goes out by SMTP.
 */
export function aVisitor({ settings, ...overrides } = {}) {
  let time = Date.now();
  const sent = [];
  const signIn = configuredSignIn({ ...LOOPBACK_SETTINGS, ...settings });
  if (!settings) signIn.send = async (recipient, { text }) => sent.push(digitsOfCode(text));
  const ports = testPorts({ signIn, now: () => time, ...overrides });
  const caller = randomUUID();
  return {
    ports,
    sent,
    wait: (ms) => (time += ms),
    call: async (name, data, uid) =>
      perform(await import(`../${name}.js`), { data, uid, caller }, ports),
  };
}
