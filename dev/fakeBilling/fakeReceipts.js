import { Problem } from '@demilune/core/problems';
import { jwtVerify } from 'jose/jwt/verify';
import { askStore } from './askStore.js';

/** The claims of what `readSigned` gives, if the test store signed it for that `audience`. */
async function checked(audience, readSigned) {
  const key = await askStore('GET', '/key');
  try {
    return (await jwtVerify(readSigned(), key, { audience, algorithms: ['ES256'] })).payload;
  } catch (cause) {
    throw new Problem('receiptInvalid', {}, { cause });
  }
}

const pathOf = async (receipt) => `/subscriptions/${(await checked('receipt', () => receipt)).sub}`;

/** The server's receipt port on the test store. */
export const fakeReceipts = () => ({
  secrets: [],
  verify: async (receipt) => askStore('GET', await pathOf(receipt)),
  acknowledge: async (receipt) => askStore('POST', `${await pathOf(receipt)}/acknowledge`),
  readEvent: async ({ body }) =>
    (await checked('event', () => JSON.parse(body).signedPayload)).subscription,
});
