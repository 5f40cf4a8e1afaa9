import { aScan, LISTS } from '@demilune/app/src/features/labels/testing/scans.js';
import { DAY, stampOf } from '@demilune/core/dates';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import { Router } from 'express';
import { createMember } from './createMember.js';
import { sampleHistory } from './history.js';

const PERSONAS = {
  free: { email: 'free@example.com', days: 3 },
  subscriber: { email: 'subscriber@example.com', days: 60, subscriber: true },
};

const SCANNED = { granola: 'Almond granola', sweets: 'Fruit gums', muesli: 'Hazelnut muesli' };

const sampleScans = (now) =>
  Object.entries(SCANNED).map(([list, name], place) =>
    aScan(stampOf(now - (place + 1) * DAY), LISTS[list], { name }),
  );

export function loginRoutes() {
  const firebase = firebasePorts();
  const loginOf = async (uid) => ({ uid, token: await firebase.auth.createCustomToken(uid) });

  async function accountOf({ email, days, subscriber }) {
    const { users } = await firebase.auth.getUsers([{ email }]);
    const records = sampleHistory({ days, now: firebase.now() });
    if (subscriber) records.scans = sampleScans(firebase.now());
    return users[0]?.uid ?? createMember({ email, records, subscriber }, firebase);
  }

  return Router()
    .post('/', async ({ body }, response) =>
      response.json(await loginOf(await createMember(body, firebase))),
    )
    .post('/:persona', async ({ params }, response) =>
      response.json(await loginOf(await accountOf(PERSONAS[params.persona]))),
    );
}
