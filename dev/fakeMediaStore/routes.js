import { isProblem, Problem } from '@demilune/core/problems';
import * as getPhoto from '@demilune/functions/src/media/getPhoto.js';
import * as putPhoto from '@demilune/functions/src/media/putPhoto.js';
import * as removePhoto from '@demilune/functions/src/media/removePhoto.js';
import { perform } from '@demilune/functions/src/platform/callable.js';
import { Router } from 'express';
import { switchesOf } from '../switches/state.js';
import { folderMedia } from './server.js';

/** The production photo operations, with their limits, over a folder that fails on demand. */
export function mediaRoutes({ dataFolder, firebase }) {
  const ports = { ...firebase, media: folderMedia(dataFolder) };

  async function run(operation, request) {
    const token = request.get('Authorization')?.replace('Bearer ', '') ?? '';
    const { uid } = await firebase.auth.verifyIdToken(token).catch(() => {
      throw new Problem('signedOut');
    });
    const switches = switchesOf(uid);
    if (operation === putPhoto) switches.uploads += 1;
    if (switches.media === 'failing') throw new Problem('serverTrouble');
    return perform(operation, { data: request.body, uid }, ports);
  }

  const routes = Router();
  for (const [name, operation] of Object.entries({ getPhoto, putPhoto, removePhoto })) {
    routes.post(`/${name}`, async (request, response) => {
      try {
        response.json(await run(operation, request));
      } catch (error) {
        if (!isProblem(error)) throw error;
        response.status(400).json({ kind: error.kind, details: error.details });
      }
    });
  }
  return routes;
}
