import { Router } from 'express';
import { z } from 'zod';
import { SWITCH_POSITIONS } from './positions.js';
import { switchesOf } from './state.js';

const change = z
  .strictObject({ model: z.enum(SWITCH_POSITIONS.model), media: z.enum(SWITCH_POSITIONS.media) })
  .partial();

const describe = (uid) => ({ ...switchesOf(uid), realModel: Boolean(process.env.AI_BASE_URL) });

/** Failure switches are per account, so that browser tests can run side by side. */
export const switchRoutes = () =>
  Router()
    .get('/:uid', ({ params }, response) => response.json(describe(params.uid)))
    .put('/:uid', ({ params, body }, response) => {
      const { data, error } = change.safeParse(body);
      if (error) return response.status(400).json({ error: z.prettifyError(error) });
      Object.assign(switchesOf(params.uid), data);
      response.json(describe(params.uid));
    });
