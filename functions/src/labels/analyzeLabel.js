import { judgeLabel } from '@demilune/core/labels';
import { Problem } from '@demilune/core/problems';
import { idField } from '@demilune/core/records';
import { z } from 'zod';
import { spendUse } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';
import { readPhoto } from '../media/readPhoto.js';
import { transcribeLabel } from './transcribeLabel.js';

export const input = aiInput({
  photoKey: idField,
  scanId: idField.optional(),
  // A photo that she adds to a scan may show only the last few words of its list.
  mayBePart: z.boolean().optional(),
});
export const rate = AI_RATE;

const judge = (read) => ({ ...read, ...judgeLabel(read.text, read) });

const shouldRefund = ({ reading, findings }) =>
  reading === 'none' || (reading === 'foreign' && findings.length === 0);

async function readLabel(reader, { photo, mayBePart }, call) {
  const label = await reader.read(
    {
      withModel: async (model, modelCall) => judge(await transcribeLabel(model, photo, modelCall)),
      async withOcr({ deadline }) {
        const { readLabelPhoto } = await import('./ocr/index.js');
        return judge(await readLabelPhoto(photo, { deadline, mayBePart }));
      },
      isUsable: (read) => !shouldRefund(read),
    },
    call,
  );
  if (label.reading !== 'none') return label;
  // A reader that ran out of time has not shown that there is no list.
  throw new Problem(Date.now() < call.deadline ? 'noList' : 'tooSlow');
}

export const handle = (request, ports) =>
  spendUse(request, ports, {
    name: 'label',
    prepare: () => readPhoto(ports.media, request.uid, request.input.photoKey),
    work: (call, photo) => readLabel(ports.labelReader, { ...request.input, photo }, call),
    shouldRefund,
  });
