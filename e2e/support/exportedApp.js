import { once } from 'node:events';
import { join } from 'node:path';
import { execa } from 'execa';
import express from 'express';

const DEV = join(import.meta.dirname, '../../dev');

/** Exports the dev entry as a release-mode web build, and serves it. */
export async function serveExportedApp(port) {
  await execa('expo', ['export', '--platform', 'web'], { cwd: DEV, preferLocal: true });
  const server = express()
    .use(express.static(join(DEV, 'dist')))
    .listen(port, 'localhost');
  await once(server, 'listening');
  return server;
}
