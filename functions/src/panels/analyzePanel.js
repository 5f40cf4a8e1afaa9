import { readPanel } from '@demilune/core/panels';
import { Problem } from '@demilune/core/problems';
import { idField } from '@demilune/core/records';
import { spendUse } from '../ai/pipeline.js';
import { AI_RATE, aiInput } from '../ai/request.js';
import { readPhoto } from '../media/readPhoto.js';
import { transcribePanel } from './transcribePanel.js';

export const input = aiInput({ photoKey: idField, scanId: idField.optional() });
export const rate = AI_RATE;

async function findPanel(reader, photo, call) {
  const found = await reader.read(
    {
      withModel: async (model, modelCall) =>
        readPanel([await transcribePanel(model, photo, modelCall)]),
      async withOcr({ deadline }) {
        const { readPanelPhoto } = await import('./ocr/index.js');
        return readPanelPhoto(photo, { deadline });
      },
      isUsable: Boolean,
    },
    call,
  );
  // A reader that ran out of time has not shown that there is no panel.
  if (!found) throw new Problem(Date.now() < call.deadline ? 'noPanel' : 'tooSlow');
  const { source: _, ...panel } = found;
  return panel;
}

export const handle = (request, ports) =>
  spendUse(request, ports, {
    name: 'panel',
    prepare: () => readPhoto(ports.media, request.uid, request.input.photoKey),
    work: (call, photo) => findPanel(ports.labelReader, photo, call),
  });
