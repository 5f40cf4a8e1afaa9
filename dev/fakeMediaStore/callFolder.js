import { Problem } from '@demilune/core/problems';
import { STAND_INS_URL } from '../addresses.js';

async function post(name, data, getToken) {
  return fetch(`${STAND_INS_URL}/media/${name}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${await getToken()}` },
    body: JSON.stringify(data),
  });
}

/** Asks the stand-in for one photo operation, and fails with the Problems that a function would. */
export async function callFolder(name, data, getToken) {
  const response = await post(name, data, getToken).catch((cause) => {
    throw new Problem('offline', {}, { cause });
  });
  const body = await response.json();
  if (!response.ok) throw new Problem(body.kind, body.details);
  return body;
}
