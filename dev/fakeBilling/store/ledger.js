import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { exportJWK, generateKeyPair } from 'jose';

async function newLedger() {
  const { privateKey } = await generateKeyPair('ES256', { extractable: true });
  return { key: await exportJWK(privateKey), phones: {}, shoppers: {} };
}

/** The store's signing key and its sales, held in memory and saved so that they outlast a restart. */
export async function openLedger(dataFolder) {
  const file = join(dataFolder, 'store.json');
  const held = existsSync(file) ? JSON.parse(readFileSync(file)) : await newLedger();
  function save() {
    mkdirSync(dataFolder, { recursive: true });
    writeFileSync(`${file}.new`, JSON.stringify(held));
    renameSync(`${file}.new`, file);
  }
  save();
  return { ...held, save };
}
