import { TEXT_LIMITS } from '@demilune/core/input';
import { judgeLabel } from '@demilune/core/labels';
import { Problem } from '@demilune/core/problems';
import { idField } from '@demilune/core/records';
import { spendUse } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';
import { readPhoto } from '../media/readPhoto.js';

export const input = aiInput({ photoKey: idField });
export const rate = AI_RATE;

function judge(read, deadline) {
  const text = read.text.slice(0, TEXT_LIMITS.labelText);
  const complete = read.complete && text === read.text;
  const judged = judgeLabel(text, { complete });
  // A reader that ran out of time has not shown that there is no list.
  if (judged.reading === 'none') throw new Problem(Date.now() < deadline ? 'noList' : 'tooSlow');
  return { text, complete, ...judged };
}

export const handle = (request, ports) =>
  spendUse(request, ports, {
    name: 'label',
    prepare: () => readPhoto(ports.media, request.uid, request.input.photoKey),
    work: async (use, photo) => judge(await ports.labelReader.read(photo, use), use.deadline),
    isOfNoUse: ({ reading, findings }) => reading === 'foreign' && findings.length === 0,
  });
