import { once } from 'node:events';
import { join } from 'node:path';
import { execa } from 'execa';
import express from 'express';
import { PORTS } from '../../dev/addresses.js';

const DEV = join(import.meta.dirname, '../../dev');

/** Exports the dev entry as a release-mode web build, and serves it. */
export async function serveExportedApp() {
  await execa('expo', ['export', '--platform', 'web'], { cwd: DEV, preferLocal: true });
  const server = express()
    .use(express.static(join(DEV, 'dist')))
    .listen(PORTS.app, 'localhost');
  await once(server, 'listening');
  return server;
}
