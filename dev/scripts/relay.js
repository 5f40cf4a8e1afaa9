import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import { HOST } from '../addresses.js';

/** Passes connections to `{ host, port }` on to a loopback port, for as long as the process lives. */
export async function relay(from, loopbackPort) {
  // A broken connection closes both sides, which is all that either needs to know.
  const forward = (client) => pipeline(client, connect(loopbackPort, HOST), client, () => {});
  const server = createServer(forward).listen(from);
  await once(server, 'listening');
  return server.unref();
}
