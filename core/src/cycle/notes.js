import { SYMPTOMS } from '../records/index.js';

/**
 * Her `cycleNotes` (oldest first) as a Map from date to `{ date, flow, symptoms, records }`. Two
 * phones can each note one day: then the later flow counts, and the symptoms of both.
 */
export function notesByDate(cycleNotes) {
  const notes = new Map();
  for (const record of cycleNotes) {
    const records = [...(notes.get(record.date)?.records ?? []), record];
    notes.set(record.date, {
      date: record.date,
      flow: records.findLast(({ flow }) => flow)?.flow ?? null,
      symptoms: SYMPTOMS.filter((each) => records.some(({ symptoms }) => symptoms.includes(each))),
      records,
    });
  }
  return notes;
}
