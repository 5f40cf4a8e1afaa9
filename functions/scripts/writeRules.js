import { readFile, writeFile } from 'node:fs/promises';
import { withRecordRules } from '../src/platform/recordRules.js';

const file = new URL('../../firestore.rules', import.meta.url);
await writeFile(file, withRecordRules(await readFile(file, 'utf8')));
