import { STAND_INS_URL } from './addresses.js';

/** One JSON request to the stand-ins' server, from the dev panel or a browser test. */
export async function callStandIns(method, path, body) {
  const response = await fetch(STAND_INS_URL + path, {
    method,
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
  return response.json();
}
