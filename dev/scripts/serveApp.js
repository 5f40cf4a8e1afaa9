import { join } from 'node:path';
import { execa } from 'execa';
import waitFor from 'p-wait-for';
import { PORTS, SHARED_HOST } from '../addresses.js';
import { ROOT } from './backend.js';
import { tryModel } from './tryModel.js';

const address = `http://localhost:${PORTS.app}`;

const modelNote = tryModel(process.env);

const isServed = () =>
  fetch(address).then(
    ({ ok }) => ok,
    () => false,
  );

// Left to itself, Expo serves the project's source to the whole network.
const reach = SHARED_HOST ? ['--lan', '--dev-client'] : ['--localhost'];

execa('expo', ['start', '--web', ...reach, '--port', String(PORTS.app)], {
  cwd: join(ROOT, 'dev'),
  // One bundle, so that all of the app is built by the time it is said to be ready.
  env: { BROWSER: 'none', EXPO_NO_METRO_LAZY: '1' },
  stdio: 'inherit',
  preferLocal: true,
  reject: false,
}).then(({ exitCode }) => process.exit(exitCode));

await waitFor(isServed, { interval: 500 });

// Metro bundles at the first request, which can take a minute. Ready should mean that it opens at once.
const [, bundle] = (await (await fetch(address)).text()).match(/<script src="([^"]+)"/);
await (await fetch(address + bundle)).arrayBuffer();
console.log(`\nDemilune is ready at ${address} (Ctrl-C stops it).\n${await modelNote}\n`);
