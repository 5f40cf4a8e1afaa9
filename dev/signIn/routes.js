import { Router } from 'express';
import { openInbox } from './inbox.js';
import { providerRoutes } from './provider.js';

export async function signInRoutes() {
  const messages = await openInbox();
  return Router()
    .get('/inbox', (request, response) => response.json(messages))
    .use('/provider', providerRoutes());
}
