import { warn } from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { isModelFailure } from '../ai/modelFailure.js';

// Of a call's 17 s, this leaves the model about 10.
const OCR_RESERVE_MS = 7000;
// If the model goes silent they all turn to the OCR, and it can finish about this many in time.
const CALLS_PER_INSTANCE = 5;
const READ_NOTHING = 'The model read nothing on a label. If that is usual, it may not see images.';

// The OCR keeps both cores busy and peaks under 1 GB, so an instance runs one at a time.
const oneAtATime = pLimit(1);

/** The label reader port, for any print on a pack: the model if one is set, and else the OCR. */
export const labelReaderFor = (model) => ({
  /** The options of a function that reads with it. */
  runtime: {
    secrets: model.secrets,
    memory: '2GiB',
    cpu: 2,
    concurrency: model.isSet ? CALLS_PER_INSTANCE : 1,
  },

  /**
   * Gives what `withModel(model, call)` read, if that `isUsable`. A model that fails, is slow or
   * sees nothing leaves it to `withOcr(call)`. A call is `{ uid, deadline }`.
   */
  async read({ withModel, withOcr, isUsable }, call) {
    if (model.isSet) {
      try {
        const reading = await withModel(model, {
          ...call,
          deadline: call.deadline - OCR_RESERVE_MS,
        });
        if (isUsable(reading)) return reading;
        warn(READ_NOTHING, { cause: 'readNothing' });
      } catch (error) {
        if (!isModelFailure(error)) throw error;
      }
    }
    return oneAtATime(() => withOcr(call));
  },
});
