// What `firebase emulators:exec` runs: the stand-ins, for as long as the command takes.
import { execa } from 'execa';
import '../standIns.js';

const [program, ...words] = JSON.parse(process.env.DEMILUNE_COMMAND);
const result = await execa(program, words, { stdio: 'inherit', preferLocal: true, reject: false });
if (result.code) console.error(result.shortMessage);
process.exit(result.exitCode ?? 1);
