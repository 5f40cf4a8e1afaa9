import { PROJECT_ID } from '../../../../dev/addresses.js';
import { auth } from '../../testing/index.js';

const DOCUMENTS = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

// A query that names no collection gives every document, at any depth.
async function allDocuments() {
  const response = await fetch(`${DOCUMENTS}:runQuery`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  return (await response.json()).flatMap(({ document }) =>
    document ? [[document.name.split('/documents/')[1], document]] : [],
  );
}

async function allUsers(from) {
  const { users, pageToken } = await auth.listUsers(1000, from);
  return [...users.map((user) => ['Auth', user]), ...(pageToken ? await allUsers(pageToken) : [])];
}

/** Every place in the Firestore and Auth emulators whose path or content holds one of `traces`. */
export async function placesHolding(...traces) {
  return [...(await allDocuments()), ...(await allUsers())]
    .filter(([, content]) => traces.some((trace) => JSON.stringify(content).includes(trace)))
    .map(([place]) => place);
}
