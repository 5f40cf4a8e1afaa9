import { isProblem, Problem } from '@demilune/core/problems';
import { Router, urlencoded } from 'express';
import { z } from 'zod';
import { FUNCTIONS_URL } from '../addresses.js';
import { STORE_EVENTS, STORE_SWITCHES } from './controls.js';
import { managePage } from './store/managePage.js';
import { openStore } from './store/openStore.js';

const positions = z
  .strictObject({
    purchase: z.enum(STORE_SWITCHES.purchase),
    shop: z.enum(STORE_SWITCHES.shop),
    events: z.enum(STORE_SWITCHES.events),
    shopper: z.string().min(1),
  })
  .partial();
const firing = z.object({ event: z.enum(Object.keys(STORE_EVENTS)) });

function read(schema, body) {
  const { data, error } = schema.safeParse(body);
  if (error) throw new Problem('badRequest');
  return data;
}

async function notify(body) {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(`${FUNCTIONS_URL}/storeEvents`, { method: 'POST', headers, body });
  if (!response.ok) throw new Error(`storeEvents answered ${await response.text()}`);
}

const json = (answer) => async (request, response) => {
  try {
    response.json((await answer(request.params, request.body)) ?? {});
  } catch (error) {
    if (!isProblem(error)) throw error;
    response.status(400).json({ kind: error.kind });
  }
};

export async function storeRoutes({ dataFolder }) {
  const { publicKey, phoneOf, subscription, acknowledge } = await openStore({ dataFolder, notify });

  const describe = ({ uid }) => phoneOf(uid).describe();
  const bill = ({ uid, call }, { plan }) => phoneOf(uid).billing[call](plan);
  function set({ uid }, body) {
    phoneOf(uid).set(read(positions, body));
    return describe({ uid });
  }
  async function fire({ uid }, body) {
    const sent = await phoneOf(uid).fire(read(firing, body).event);
    return { ...describe({ uid }), sent };
  }
  const giveKey = () => publicKey;
  const lookUp = ({ id }) => subscription(id);
  const settle = ({ id }) => acknowledge(id);

  return Router()
    .get('/key', json(giveKey))
    .get('/subscriptions/:id', json(lookUp))
    .post('/subscriptions/:id/acknowledge', json(settle))
    .get('/phones/:uid', json(describe))
    .put('/phones/:uid', json(set))
    .post('/phones/:uid/events', json(fire))
    .post('/phones/:uid/billing/:call', json(bill))
    .get('/phones/:uid/manage', ({ params }, response) =>
      response.send(managePage(describe(params).subscription)),
    )
    .post('/phones/:uid/manage', urlencoded(), async ({ params, body, originalUrl }, response) => {
      await fire(params, body);
      response.redirect(303, originalUrl);
    });
}
