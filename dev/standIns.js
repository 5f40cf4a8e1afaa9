// Every stand-in, as one loopback server. It runs beside the emulators, which set its environment.
import { once } from 'node:events';
import { firebasePorts } from '@demilune/functions/src/platform/firebasePorts.js';
import cors from 'cors';
import express from 'express';
import { HOST, PORTS } from './addresses.js';
import { storeRoutes } from './fakeBilling/routes.js';
import { mediaRoutes } from './fakeMediaStore/routes.js';
import { modelRoutes } from './fakeModel/routes.js';
import { loginRoutes } from './logins/routes.js';
import { signInRoutes } from './signIn/routes.js';
import { switchRoutes } from './switches/routes.js';

const firebase = firebasePorts();
const dataFolder = process.env.DEMILUNE_DATA;

const server = express()
  .use(cors(), express.json({ limit: '32mb' }))
  .use('/model', modelRoutes())
  .use('/media', mediaRoutes({ dataFolder, firebase }))
  .use('/switches', switchRoutes())
  .use('/sign-in', await signInRoutes({ dataFolder }))
  .use('/store', await storeRoutes({ dataFolder }))
  .use('/logins', await loginRoutes({ dataFolder }))
  .listen(PORTS.standIns, HOST);

await once(server, 'listening');
