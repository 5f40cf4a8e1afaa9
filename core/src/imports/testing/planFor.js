import { strToU8, zipSync } from 'fflate';
import { instantOf } from '../../dates/index.js';
import { planImport, questionsOf, readFiles, withAnswer } from '../index.js';

export const IMPORT_TIME = instantOf('2027-01-07T12:00:00Z');

const bytesOf = (content) => (typeof content === 'string' ? strToU8(content) : content);

export const zipOf = (files) =>
  zipSync({
    Export: Object.fromEntries(Object.entries(files).map(([name, it]) => [name, bytesOf(it)])),
  });

/** Texts or bytes by file name, as picked files. */
export const asPicked = (files) =>
  Object.entries(files).map(([name, content]) => {
    const bytes = bytesOf(content);
    const read = async (offset, length) => bytes.slice(offset, offset + length);
    return { name, size: bytes.length, read };
  });

/** The plan for importing `files` into a log that has `held`, and the `questions` that came up. */
export async function planFor(files, { held = {}, now = IMPORT_TIME, ...answers } = {}) {
  const asked = await readFiles(asPicked(files), { now });
  const questions = questionsOf(asked);
  const reading = questions
    .filter(({ topic }) => answers[topic])
    .reduce((so, question) => withAnswer(so, question, answers[question.topic]), asked);
  const plan = await planImport(reading, { now, readHeld: (name) => held[name] ?? [] });
  return { ...plan, questions, reasons: plan.skipped.map(({ reason }) => reason) };
}
