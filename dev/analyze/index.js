// Tries the app's analysis from a shell: one JSON object a line in, one a line out.
import { createInterface } from 'node:readline';

const MODES = [
  'meal-text',
  'meal-photo',
  'meal-reply',
  'label-text',
  'label-photo',
  'panel-photo',
  'day',
  'suggestion',
  'progress',
  'import',
];

const [mode] = process.argv.slice(2);
if (!MODES.includes(mode)) {
  console.error(`Usage: npm run -s analyze -- ${MODES.join('|')} < inputs.jsonl`);
  process.exit(2);
}

const { analyze } = await import(`./${mode}.js`);

async function answer(line) {
  try {
    return await analyze(JSON.parse(line));
  } catch (error) {
    const issues = error.issues?.map(
      ({ path, message }) => `${path.join('.') || 'input'}: ${message}`,
    );
    return { error: issues?.join('; ') ?? error.message };
  }
}

for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  if (line.trim()) console.log(JSON.stringify(await answer(line.trim())));
}
